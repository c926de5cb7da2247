import { z } from 'zod';

import { DATE_ORDERS, sheetFieldSchema, sheetMappingSchema } from './mapping';

/** Rows that hold nothing to import. */
const SKIP_CAUSES = ['heading', 'total', 'draft', 'cancelled', 'not-receivable', 'duplicate', 'no-contact'] as const;

/** Rows that the user has to correct, since the figures lack them. */
const REJECTION_CAUSES = [
  'value-missing',
  'value-too-long',
  'date-invalid',
  'date-in-future',
  'amount-invalid',
  'currency-invalid',
  'contact-invalid',
  'balance-exceeds-amount',
  'balance-unknown',
  'cells-shifted',
  'row-conflict',
  'line-rejected',
  'customer-synced',
  'customer-unknown',
  'account-too-large',
] as const;

export const omittedRowSchema = z.object({
  /** As a spreadsheet program numbers it. Null when all of a customer's records are left out. */
  rowNumber: z.int().nullable(),
  cause: z.enum([...SKIP_CAUSES, ...REJECTION_CAUSES]),
  /** The start of the row, or the customer's name. */
  excerpt: z.string(),
  /** The header and the text of the cell at fault; empty when the cause is not one cell. */
  column: z.string(),
  value: z.string(),
});
export type OmittedRow = z.infer<typeof omittedRowSchema>;
export type OmissionCause = OmittedRow['cause'];

export function isRejectedRow({ cause }: OmittedRow): boolean {
  return REJECTION_CAUSES.some((rejectionCause) => rejectionCause === cause);
}

const sheetQuestionSchema = z.discriminatedUnion('topic', [
  /** `emptyHeader` names the column that would give `field`, had it any value. */
  z.object({ topic: z.literal('column'), field: sheetFieldSchema, emptyHeader: z.string().nullable() }),
  z.object({ topic: z.literal('dateOrder'), example: z.string(), dates: z.record(z.enum(DATE_ORDERS), z.string()) }),
  z.object({ topic: z.literal('decimalMark'), example: z.string() }),
]);
export type SheetQuestion = z.infer<typeof sheetQuestionSchema>;

export const sheetLayoutSchema = z.object({
  columns: z.array(z.object({ header: z.string(), example: z.string() })),
  mapping: sheetMappingSchema,
  /** A sheet gives no records until its question is answered in the mapping. */
  question: sheetQuestionSchema.nullable(),
});
export type SheetLayout = z.infer<typeof sheetLayoutSchema>;
