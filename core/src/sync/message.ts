import { clamp } from 'es-toolkit';
import { z } from 'zod';

import { idSchema } from '../entities/fields';
import { SYNC_COLLECTIONS } from './records';

export const MAX_BATCH_RECORD_COUNT = 2000;
export const MAX_BATCH_BYTE_COUNT = 5_000_000;

// Records are validated one by one, so that an invalid record does not reject its batch.
const unvalidatedRecordsSchema = z.array(z.unknown()).default([]);

export const syncMessageSchema = z.object({
  companyId: idSchema,
  batchId: z.string().min(1).max(200),
  sentAt: z.iso.datetime({ offset: true }),
  /** When the books were read, by the clock of `sentAt`, for a batch that waited before it could be sent. */
  readAt: z.iso.datetime({ offset: true }).optional(),
  /** True until a sync's last batch. */
  hasMore: z.boolean().default(false),
  /** File when the records were read from an export and not from the running accounting software. */
  origin: z.enum(['Live', 'File']).default('Live'),
  /** True deletes each stored invoice, payment and ledger entry of the batch's `customers` that the batch lacks. */
  replacesAccounts: z.boolean().optional(),
  customers: unvalidatedRecordsSchema,
  invoices: unvalidatedRecordsSchema,
  payments: unvalidatedRecordsSchema,
  ledger: unvalidatedRecordsSchema,
});
export type SyncMessage = z.infer<typeof syncMessageSchema>;

/** Returns when the books were read, by the clock of `now`. Only the sender's delay is used, so its clock may be wrong. */
export function getReadTime({ sentAt, readAt = sentAt }: SyncMessage, now: Date): Date {
  return new Date(now.getTime() - clamp(Date.parse(sentAt) - Date.parse(readAt), 0, now.getTime()));
}

export const rejectedRecordSchema = z.object({
  collection: z.enum(SYNC_COLLECTIONS),
  /** Null when the record has no usable `externalRef`. */
  externalRef: z.string().nullable(),
  /** `<field>: <cause>`, such as `amount: amount-negative`. */
  reason: z.string(),
});
export type RejectedRecord = z.infer<typeof rejectedRecordSchema>;

export const syncResultSchema = z.object({
  duplicate: z.boolean(),
  acceptedCount: z.int(),
  rejected: z.array(rejectedRecordSchema),
});
export type SyncResult = z.infer<typeof syncResultSchema>;
