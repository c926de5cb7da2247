import { z } from 'zod';

/** Reads a field's digits. Any other text becomes NaN, which the schema that follows refuses in its own words. */
export const typedIntegerSchema = z.string().transform((text) => (/^\d+$/.test(text.trim()) ? Number(text) : NaN));
