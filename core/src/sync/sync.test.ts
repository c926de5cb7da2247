import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import {
  buildSyncCustomer,
  buildSyncInvoice,
  buildSyncLedgerEntry,
  buildSyncRecords,
} from '@/test/support/sync-builders';

import { countSyncRecords } from './records';
import { splitIntoBatches } from './split-batches';
import { toAccountChanges } from './to-account-changes';
import { validateSyncRecords } from './validate-records';

describe('validateSyncRecords', () => {
  it.each([
    [{ amount: -1 }, 'amount: amount-negative'],
    [{ amount: 10.005 }, 'amount: amount-too-precise'],
    [{ amount: '5000' }, 'amount: amount-invalid'],
    [{ amount: 1e12 }, 'amount: amount-too-large'],
    [{ date: '2026-02-30' }, 'date: date-invalid'],
    [{ number: ' ' }, 'number: required'],
  ])('rejects an invoice with %o', (fields, reason) => {
    const { rejected } = validateSyncRecords({
      ...buildSyncRecords(),
      invoices: [{ ...buildSyncInvoice(), ...fields }],
    });

    expect(rejected).toEqual([{ collection: 'invoices', externalRef: 'INV-1', reason }]);
  });

  it('keeps the valid record beside one that is not an object', () => {
    const { records } = validateSyncRecords({ ...buildSyncRecords(), invoices: [null, buildSyncInvoice()] });

    expect(records.invoices).toEqual([buildSyncInvoice()]);
  });
});

describe('toAccountChanges', () => {
  const context = {
    companyId: 'company',
    baseCurrency: 'INR',
    source: 'Sync',
    origin: 'Live',
    createId: String,
  } as const;

  it('converts decimals to hundredths without a floating-point error', () => {
    const changes = toAccountChanges(buildSyncRecords({ invoices: [buildSyncInvoice({ amount: 1.15 })] }), context);

    expect(changes).toMatchObject([{ record: { amount: 115 } }]);
  });

  it('leaves out an invalid contact and keeps its customer', () => {
    const contacts = [
      { kind: 'Mobile', value: '98765' },
      { kind: 'Email', value: 'Accounts@Example.com' },
    ];

    const changes = toAccountChanges(buildSyncRecords({ customers: [buildSyncCustomer({ contacts })] }), context);

    expect(changes).toMatchObject([{ syncedContacts: [{ value: 'accounts@example.com' }] }]);
  });
});

describe('splitIntoBatches', () => {
  function buildInvoices(customerRef: string, count: number) {
    return range(count).map((index) => buildSyncInvoice({ number: `${customerRef}-${index}`, customerRef }));
  }

  it('keeps each customer with its records', () => {
    const customers = ['a', 'b'].map((externalRef) => buildSyncCustomer({ externalRef }));
    const invoices = [...buildInvoices('a', 1200), ...buildInvoices('b', 1200)];

    expect(splitIntoBatches(buildSyncRecords({ customers, invoices })).map(countSyncRecords)).toEqual([1201, 1201]);
  });

  it('splits a customer that exceeds one batch', () => {
    const records = buildSyncRecords({ customers: [buildSyncCustomer()], invoices: buildInvoices('c1', 2500) });

    expect(splitIntoBatches(records).map(countSyncRecords)).toEqual([2000, 501]);
  });

  it('stays under 5 MB with long narrations', () => {
    const ledger = range(2000).map((index) =>
      buildSyncLedgerEntry({ externalRef: `l${index}`, narration: 'क'.repeat(1000) }),
    );

    const byteCounts = splitIntoBatches(buildSyncRecords({ ledger })).map((batch) =>
      Buffer.byteLength(JSON.stringify(batch)),
    );

    expect(Math.max(...byteCounts)).toBeLessThan(5_000_000);
  });
});
