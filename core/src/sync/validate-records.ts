import { z } from 'zod';

import { describeValidationError } from '../errors';
import type { RejectedRecord } from './message';
import {
  externalRefSchema,
  syncDeletionSchema,
  syncRecordSchemas,
  type SyncCollection,
  type SyncDeletion,
  type SyncRecords,
} from './records';

const recordHeaderSchema = z
  .object({ externalRef: externalRefSchema.nullable().catch(null), deleted: z.boolean().catch(false).optional() })
  .catch({ externalRef: null });

export interface ValidatedRecords {
  records: SyncRecords<SyncDeletion>;
  rejected: RejectedRecord[];
}

/** Separates a message's valid records from its invalid ones. */
export function validateSyncRecords(input: Record<SyncCollection, unknown[]>): ValidatedRecords {
  const rejected: RejectedRecord[] = [];

  function validateCollection<T>(collection: SyncCollection, schema: z.ZodType<T>): (T | SyncDeletion)[] {
    return input[collection].flatMap((value) => {
      const { externalRef, deleted } = recordHeaderSchema.parse(value);
      const result = deleted ? syncDeletionSchema.safeParse(value) : schema.safeParse(value);
      if (result.success) return [result.data];
      rejected.push({ collection, externalRef, reason: describeValidationError(result.error) });
      return [];
    });
  }

  const records = {
    customers: validateCollection('customers', syncRecordSchemas.customers),
    invoices: validateCollection('invoices', syncRecordSchemas.invoices),
    payments: validateCollection('payments', syncRecordSchemas.payments),
    ledger: validateCollection('ledger', syncRecordSchemas.ledger),
  };
  return { records, rejected };
}
