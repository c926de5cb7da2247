import { describe, expect, it } from 'vitest';

import { MemorySource } from '@/demo/memory-source';
import { buildAccount, buildContext, buildCustomer, buildInvoice, buildPayment } from '@/test/support/builders';
import { buildStatement } from '@/test/support/statement-builders';

import { createInvoiceEntry, createPaymentEntry } from '../bookkeeping/record-entries';
import type { PromiseStatus } from '../entities/payment-promise';
import { getDocumentPath } from '../storage/paths';
import { getPromiseOffer } from './promise-offer';
import { readStatementLedger } from './statement-ledger';

const dispute = { reason: 'Short delivery', date: '2027-01-02' };
const exportInvoice = buildInvoice({ id: 'EXP-1', currency: 'USD', amount: 10_00, bookedAmountBase: 850_00 });

describe('getDues', () => {
  it('counts an invoice due today in the balance only', () => {
    const { dues } = buildStatement({ invoices: [buildInvoice({ date: '2027-01-08' })] });

    expect([dues.balance, dues.overdue]).toEqual([{ INR: 1000_00 }, {}]);
  });

  it('keeps a disputed invoice in the balance and out of the overdue amount', () => {
    const { dues } = buildStatement({
      invoices: [buildInvoice(), buildInvoice({ id: 'INV-2', amount: 300_00, dispute })],
    });

    expect(dues).toMatchObject({ balance: { INR: 1300_00 }, disputed: { INR: 300_00 }, overdue: { INR: 1000_00 } });
  });

  it('deducts unallocated money from the overdue amount', () => {
    const payments = [buildPayment({ amount: 400_00, matchMode: 'Manual' })];

    const { dues } = buildStatement({ invoices: [buildInvoice()], payments });

    expect(dues).toMatchObject({ credit: { INR: -400_00 }, balance: { INR: 600_00 }, overdue: { INR: 600_00 } });
  });

  it('asks nothing of a customer who is in credit', () => {
    const payments = [buildPayment({ amount: 1500_00, matchMode: 'Manual' })];

    const { dues } = buildStatement({ invoices: [buildInvoice()], payments });

    expect([dues.balance, dues.overdue]).toEqual([{ INR: -500_00 }, {}]);
  });

  it.each([
    [700_00, 700_00],
    [1200_00, 1000_00],
  ])('shows the books’ closing balance of %i and asks for %i', (closingBalance, expectedOverdue) => {
    const customer = buildCustomer({ source: 'Sync', closingBalance });

    const { dues } = buildStatement({ customer, invoices: [buildInvoice()] });

    expect([dues.balance, dues.overdue]).toEqual([{ INR: closingBalance }, { INR: expectedOverdue }]);
  });

  it('states a converted invoice in its own currency', () => {
    const { dues } = buildStatement({ invoices: [buildInvoice(), exportInvoice] });

    expect(dues.balance).toEqual({ INR: 1000_00, USD: 10_00 });
  });

  it.each([
    ['in its own currency', { currency: 'USD', amount: 10_00, bookedAmountBase: 850_00 }, {}],
    ['in the base currency', { amount: 340_00 }, { USD: 6_00 }],
  ])('deducts from a converted invoice an unallocated payment %s', (_description, fields, expected) => {
    const payments = [buildPayment({ ...fields, matchMode: 'Manual' })];

    expect(buildStatement({ invoices: [exportInvoice], payments }).dues.overdue).toEqual(expected);
  });

  it('deducts unallocated money once over several currencies', () => {
    const invoices = [buildInvoice(), exportInvoice, { ...exportInvoice, id: 'EXP-2', currency: 'EUR' }];
    const payments = [buildPayment({ amount: 1340_00, matchMode: 'Manual' })];

    expect(buildStatement({ invoices, payments }).dues.overdue).toEqual({ USD: 6_00, EUR: 10_00 });
  });

  it('asks nothing for a converted invoice when the books show no balance', () => {
    const customer = buildCustomer({ source: 'Sync', closingBalance: 0 });

    expect(buildStatement({ customer, invoices: [exportInvoice] }).dues.overdue).toEqual({});
  });

  it('does not count an unconverted invoice again as a difference from the books', () => {
    const customer = buildCustomer({ source: 'Sync', closingBalance: 850_00 });
    const invoices = [{ ...exportInvoice, bookedAmountBase: null }];

    expect(buildStatement({ customer, invoices }).dues.balance).toEqual({ USD: 10_00 });
  });

  it('shows no balance once an imported closing balance has been paid', () => {
    const customer = buildCustomer({ origin: 'Import', closingBalance: 1000_00 });

    const { dues } = buildStatement({ customer, invoices: [buildInvoice()], payments: [buildPayment()] });

    expect(dues.balance).toEqual({});
  });

  it('asks for no more than an imported closing balance', () => {
    const customer = buildCustomer({ origin: 'Import', closingBalance: 700_00 });

    expect(buildStatement({ customer, invoices: [buildInvoice()] }).dues.overdue).toEqual({ INR: 700_00 });
  });
});

describe('getPromiseOffer', () => {
  function getOfferAfter(promiseStatus: PromiseStatus, date: string) {
    const statement = buildStatement({ invoices: [buildInvoice()] });
    const promise = {
      noteId: 'note',
      createdDate: '2027-01-01',
      date,
      amount: 1_00,
      currency: 'INR',
      baselineAmount: 0,
      paidAmount: 0,
    };
    return getPromiseOffer({ ...statement, customer: { ...statement.customer, promise, promiseStatus } });
  }

  it('offers nothing when every overdue invoice is disputed', () => {
    expect(getPromiseOffer(buildStatement({ invoices: [buildInvoice({ dispute })] }))).toBeNull();
  });

  it('offers the overdue amount after a kept promise', () => {
    expect(getOfferAfter('Kept', '2027-01-10')).toEqual({ amount: 1000_00, currency: 'INR' });
  });

  it.each([
    ['Open', '2027-01-08'],
    ['Open', '2027-01-07'],
    ['Cancelled', '2027-01-10'],
    ['Missed', '2027-01-05'],
    ['PaidLate', '2027-01-05'],
  ] as const)('offers nothing after a promise that is %s for %s', (promiseStatus, date) => {
    expect(getOfferAfter(promiseStatus, date)).toBeNull();
  });
});

describe('readStatementLedger', () => {
  function readLedger(startDate: string) {
    const draft = {
      invoices: [buildInvoice(), buildInvoice({ id: 'INV-2', date: '2027-01-02', amount: 500_00 })],
      payments: [buildPayment({ amount: 300_00 })],
    };
    const { invoices, payments } = buildAccount(draft);
    const entries = [
      ...invoices.map((invoice) => createInvoiceEntry(invoice, buildContext())),
      ...payments.map((payment) => createPaymentEntry(payment, buildContext())),
    ];
    const reader = new MemorySource();
    reader.setDocuments(entries.map((entry) => [getDocumentPath('company', 'ledgerEntries', entry.id), entry]));
    return readStatementLedger(reader, buildStatement(draft), startDate);
  }

  it('brings earlier entries forward and runs to the current balance', async () => {
    expect(await readLedger('2027-01-01')).toMatchObject({
      openingBalances: { INR: 1000_00 },
      lines: [{ balances: { INR: 1500_00 } }, { balances: { INR: 1200_00 } }],
    });
  });

  it('brings the whole balance forward when the period has no entry', async () => {
    expect(await readLedger('2027-01-06')).toEqual({ openingBalances: { INR: 1200_00 }, lines: [] });
  });
});
