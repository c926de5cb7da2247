import { addDays, splitIntoBatches, type SyncRecords } from '@chukta/core';
import { range } from 'es-toolkit';

import { buildSyncCustomer, buildSyncInvoice, buildSyncPayment, buildSyncRecords } from './sync-builders';
import type { TestCompany } from './test-company';

export const LONGEST_NAME = 'क'.repeat(200);

/** The largest account's record number 20,000. It moves every allocation. */
export const BACKDATED_PAYMENT = buildSyncPayment({ externalRef: 'backdated', date: '2024-02-01', amount: 350 });

/** Builds invoices of ₹100, all due on 1 Dec 2026. */
export function buildInvoices(invoiceCount: number) {
  return range(invoiceCount).map((index) =>
    buildSyncInvoice({ number: `INV-${index}`, date: addDays('2024-01-01', Math.floor(index / 20)), amount: 100 }),
  );
}

/** Builds a customer with 10,000 invoices and 9,999 payments, each of which spans two invoices. */
export function buildLargestAccount(): Partial<SyncRecords> {
  const payments = range(9999).map((index) => buildSyncPayment({ externalRef: `p${index}`, amount: 99 }));
  return { customers: [buildSyncCustomer()], invoices: buildInvoices(10_000), payments };
}

/** Sends `records` in as many batches as they need. Throws when the server rejects one of them. */
export async function syncRecords(company: TestCompany, records: Partial<SyncRecords>) {
  for (const batch of splitIntoBatches(buildSyncRecords(records))) {
    const { rejected } = await company.ingestBatch(batch);
    if (rejected.length > 0) throw new Error(`ingestBatch rejected ${JSON.stringify(rejected[0])}`);
  }
}
