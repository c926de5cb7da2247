import {
  createEmptySyncRecords,
  type SyncCustomer,
  type SyncDeletion,
  type SyncInvoice,
  type SyncLedgerEntry,
  type SyncPayment,
  type SyncRecords,
} from '@chukta/core';

export function buildSyncRecords(records: Partial<SyncRecords<SyncDeletion>> = {}): SyncRecords<SyncDeletion> {
  return { ...createEmptySyncRecords(), ...records };
}

export function buildSyncCustomer(fields: Partial<SyncCustomer> = {}): SyncCustomer {
  return { externalRef: 'c1', name: 'Kaveri Hardware', ...fields };
}

/** The invoice's `externalRef` defaults to its number. */
export function buildSyncInvoice(fields: Partial<SyncInvoice> = {}): SyncInvoice {
  const { number = 'INV-1' } = fields;
  return {
    externalRef: number,
    customerRef: 'c1',
    number,
    date: '2026-11-01',
    dueDate: '2026-12-01',
    amount: 5000,
    ...fields,
  };
}

export function buildSyncPayment(fields: Partial<SyncPayment> = {}): SyncPayment {
  return { externalRef: 'p1', customerRef: 'c1', date: '2026-12-20', amount: 5000, ...fields };
}

export function buildSyncLedgerEntry(fields: Partial<SyncLedgerEntry> = {}): SyncLedgerEntry {
  return {
    externalRef: 'l1',
    customerRef: 'c1',
    date: '2026-11-01',
    voucherType: 'Sales',
    debit: 5000,
    credit: 0,
    ...fields,
  };
}
