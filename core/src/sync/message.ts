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
  /** True until a sync's last batch. */
  hasMore: z.boolean().default(false),
  /** File when the records were read from an export and not from the running accounting software. */
  origin: z.enum(['Live', 'File']).default('Live'),
  customers: unvalidatedRecordsSchema,
  invoices: unvalidatedRecordsSchema,
  payments: unvalidatedRecordsSchema,
  ledger: unvalidatedRecordsSchema,
});
export type SyncMessage = z.infer<typeof syncMessageSchema>;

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
