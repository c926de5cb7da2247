import { z } from 'zod';

/** The version of the Firestore documents' format. Each company and each user records its own. */
export const STORAGE_FORMAT_VERSION = 1;

/** An ID becomes a segment of a document path, so it must not hold a slash. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/, 'id-invalid');

export function createRequiredTextSchema(maxLength: number): z.ZodString {
  return z.string('required').trim().min(1, 'required').max(maxLength, 'too-long');
}

export const nameSchema = createRequiredTextSchema(200);
