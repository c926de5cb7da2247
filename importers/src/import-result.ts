import type { SyncRecords } from '@chukta/core';

export interface InputFile {
  name: string;
  bytes: Uint8Array;
}

export interface ImportResult {
  /**
   * All records of each source that was read, such as a voucher, by a key that is the same in every export.
   * They replace that source's earlier records, so a source without records ends them.
   */
  recordsBySource: Map<string, SyncRecords>;
  /** What was left out or assumed, in the user's words. */
  notes: string[];
}

export function concatRecords(parts: SyncRecords[]): SyncRecords {
  return {
    customers: parts.flatMap(({ customers }) => customers),
    invoices: parts.flatMap(({ invoices }) => invoices),
    payments: parts.flatMap(({ payments }) => payments),
    ledger: parts.flatMap(({ ledger }) => ledger),
  };
}
