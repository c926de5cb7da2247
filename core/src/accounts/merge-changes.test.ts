import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { buildAccount, buildAllocation, buildCustomer, buildInvoice, buildPayment } from '@/test/support/builders';

import type { AccountChange } from './account-changes';
import { mergeAccountChanges } from './merge-changes';

function buildInvoiceChange(fields: Parameters<typeof buildInvoice>[0]): AccountChange {
  const record = buildInvoice(fields);
  return { collection: 'invoices', id: record.id, record };
}

describe('mergeAccountChanges', () => {
  it('moves an invoice to the customer that its change names', () => {
    const accounts = [
      buildAccount({ invoices: [buildInvoice()] }),
      buildAccount({ customer: buildCustomer({ id: 'other' }) }),
    ];

    const { drafts } = mergeAccountChanges(accounts, [buildInvoiceChange({ customerId: 'other' })]);

    expect(drafts.map(({ invoices }) => invoices.length)).toEqual([0, 1]);
  });

  it('keeps a pause when the books send the customer again', () => {
    const account = buildAccount({ customer: buildCustomer({ automationPaused: true }) });

    const { drafts } = mergeAccountChanges(
      [account],
      [{ collection: 'customers', id: 'customer', record: buildCustomer() }],
    );

    expect(drafts).toMatchObject([{ customer: { automationPaused: true } }]);
  });

  it('rejects an invoice of an unknown customer', () => {
    expect(mergeAccountChanges([], [buildInvoiceChange({})]).rejected).toMatchObject([
      { reason: 'customer-not-found' },
    ]);
  });

  it('rejects a customer’s record number 20,001', () => {
    const changes = range(20_001).map((index) => buildInvoiceChange({ id: `INV-${index}` }));

    const { rejected } = mergeAccountChanges([buildAccount()], changes);

    expect(rejected).toMatchObject([{ change: { id: 'INV-20000' }, reason: 'account-too-large' }]);
  });

  it.each([
    ['drops', '2027-01-06', 0],
    ['keeps', '2027-01-05', 1],
  ])('%s the locked allocation of a payment of 2027-01-05 that arrives dated %s', (_outcome, date, expectedCount) => {
    const account = buildAccount({
      invoices: [buildInvoice()],
      payments: [buildPayment()],
      allocations: [buildAllocation({ method: 'Auto', isLocked: true })],
    });

    const { drafts } = mergeAccountChanges(
      [account],
      [{ collection: 'payments', id: 'payment', record: buildPayment({ date }) }],
    );

    expect(drafts[0]?.allocations).toHaveLength(expectedCount);
  });
});
