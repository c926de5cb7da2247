import { z } from 'zod';

import { calendarDateSchema } from '../dates/calendar-date';
import { createRequiredTextSchema, nameSchema } from '../entities/fields';
import { invoiceKindSchema, invoiceNumberSchema } from '../entities/invoice';
import { paymentKindSchema, paymentReferenceSchema } from '../entities/payment';
import { currencySchema, MAX_AMOUNT, toDecimal } from '../money/amounts';

export const MAX_NARRATION_LENGTH = 1000;

export const externalRefSchema = z.string('required').min(1, 'required').max(500, 'too-long');

const signedDecimalSchema = z
  .number('amount-invalid')
  .refine((decimal) => Math.abs(decimal) <= toDecimal(MAX_AMOUNT), 'amount-too-large')
  .refine((decimal) => Number(decimal.toFixed(2)) === decimal, 'amount-too-precise');
const decimalSchema = signedDecimalSchema.min(0, 'amount-negative');

const moneyFields = {
  amount: decimalSchema,
  currency: currencySchema.nullish(),
  amountBase: decimalSchema.nullish(),
};

export const syncDeletionSchema = z.object({ externalRef: externalRefSchema, deleted: z.literal(true) });

export const syncRecordSchemas = {
  customers: z.object({
    externalRef: externalRefSchema,
    name: nameSchema,
    /** Each is checked against `contactAddressSchema` later, so that an invalid one does not reject its customer. */
    contacts: z.array(z.unknown()).nullish(),
    closingBalance: signedDecimalSchema.nullish(),
    booksId: externalRefSchema.nullish(),
  }),
  invoices: z.object({
    externalRef: externalRefSchema,
    customerRef: externalRefSchema,
    number: invoiceNumberSchema,
    date: calendarDateSchema,
    dueDate: calendarDateSchema.nullish(),
    ...moneyFields,
    kind: invoiceKindSchema.nullish(),
    /** What was unpaid on `date`, for books that do not send every payment. */
    statedBalance: z.object({ amount: decimalSchema, date: calendarDateSchema }).nullish(),
    /** Only Void has an effect; the other statuses follow from the payments. */
    status: z.enum(['Open', 'PartPaid', 'Paid', 'Void']).nullish(),
  }),
  payments: z.object({
    externalRef: externalRefSchema,
    customerRef: externalRefSchema,
    date: calendarDateSchema,
    ...moneyFields,
    kind: paymentKindSchema.nullish(),
    /** The part that the books have applied to no invoice. It matters only beside a `statedBalance`. */
    unusedAmount: decimalSchema.nullish(),
    reference: paymentReferenceSchema.nullish(),
    invoiceRefs: z
      .array(z.object({ number: invoiceNumberSchema, amount: decimalSchema.nullish() }))
      .max(1000, 'too-long')
      .nullish(),
  }),
  ledger: z.object({
    externalRef: externalRefSchema,
    customerRef: externalRefSchema.nullish(),
    date: calendarDateSchema,
    voucherType: createRequiredTextSchema(100),
    debit: decimalSchema,
    credit: decimalSchema,
    narration: z.string().max(MAX_NARRATION_LENGTH, 'too-long').nullish(),
  }),
};

export type SyncDeletion = z.infer<typeof syncDeletionSchema>;
export type SyncCustomer = z.infer<typeof syncRecordSchemas.customers>;
export type SyncInvoice = z.infer<typeof syncRecordSchemas.invoices>;
export type SyncPayment = z.infer<typeof syncRecordSchemas.payments>;
export type SyncLedgerEntry = z.infer<typeof syncRecordSchemas.ledger>;

export const SYNC_COLLECTIONS = ['customers', 'invoices', 'payments', 'ledger'] as const;
export type SyncCollection = (typeof SYNC_COLLECTIONS)[number];

/** Records as the sync message carries them, with decimal amounts. `SyncRecords<SyncDeletion>` allows deletions. */
export interface SyncRecords<Deletion = never> {
  customers: (SyncCustomer | Deletion)[];
  invoices: (SyncInvoice | Deletion)[];
  payments: (SyncPayment | Deletion)[];
  ledger: (SyncLedgerEntry | Deletion)[];
}

export function createEmptySyncRecords<Deletion = never>(): SyncRecords<Deletion> {
  return { customers: [], invoices: [], payments: [], ledger: [] };
}

export function countSyncRecords(records: Record<SyncCollection, unknown[]>): number {
  return SYNC_COLLECTIONS.reduce((count, collection) => count + records[collection].length, 0);
}
