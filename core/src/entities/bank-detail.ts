import { z } from 'zod';

import { createRequiredTextSchema } from './fields';

/** Up to an IBAN's 34 characters. Spaces and hyphens are dropped. */
export const accountNumberSchema = z
  .string('required')
  .transform((text) => text.replace(/[\s-]/g, '').toUpperCase())
  .pipe(z.string().regex(/^[A-Z\d]{6,34}$/, 'account-number-invalid'));

/** What members can read. The encrypted number lies in a document that only the server reads. */
export const bankDetailSchema = z.object({
  accountName: createRequiredTextSchema(100),
  lastFourDigits: z.string(),
  bankCode: z
    .string('required')
    .trim()
    .toUpperCase()
    .regex(/^[A-Z\d][A-Z\d -]{2,19}$/, 'bank-code-invalid'),
  note: z.string().trim().max(200, 'too-long').nullable(),
});
export type BankDetail = z.infer<typeof bankDetailSchema>;
