import { z } from 'zod';

/** ISO 639-1 codes. */
export const LANGUAGES = ['en', 'hi'] as const;

export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;
