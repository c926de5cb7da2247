import assert from 'node:assert/strict';

import {
  addTotals,
  createEmptyTotals,
  mergeAccountChanges,
  reconcileAccount,
  toAccountChanges,
  validateSyncRecords,
  type SyncRecords,
} from '@chukta/core';

import { buildContext } from '../support/builders';

export interface SampleCheck {
  /** The name of the sample's file or directory. */
  sample: string;
  description: string;
  /** Throws when the sample at `samplePath` gives a wrong result. */
  verifySample: (samplePath: string) => void | Promise<void>;
}

/** Applies `records` to an empty company as the server does, and fails when one is rejected. */
export function reconcileRecords(records: SyncRecords) {
  const context = buildContext();
  const validated = validateSyncRecords(records);
  const changes = toAccountChanges(validated.records, { ...context, source: 'Sync', origin: 'File', createId: String });
  const merged = mergeAccountChanges([], changes);
  assert.deepEqual([...validated.rejected, ...merged.rejected], []);

  const accounts = merged.drafts.map((draft) => reconcileAccount(draft, context));
  return {
    customers: accounts.map(({ customer }) => customer),
    contacts: accounts.flatMap(({ contacts }) => contacts),
    invoices: accounts.flatMap(({ invoices }) => invoices),
    totals: accounts.map(({ customer }) => customer.totals).reduce(addTotals, createEmptyTotals()),
  };
}
