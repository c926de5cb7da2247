import { describe, expect, it } from 'vitest';

import { buildAccount, buildInvoice, buildPayment } from '@/test/support/builders';
import { applyNote, buildNote, buildPromiseNote } from '@/test/support/chase-builders';

import { getPromiseStatus, hasEverMissedPromise } from './promises';

const invoices = [buildInvoice({ amount: 5000_00 })];
const promised = applyNote(buildAccount({ invoices }), buildPromiseNote('2027-01-06'));
const kept = buildAccount({ ...promised, payments: [buildPayment()] });

describe('a promise of ₹1,000 by 6 Jan', () => {
  it.each([
    ['2027-01-06', 'Open'],
    ['2027-01-07', 'Missed'],
  ])('without a payment on %s is %s', (today, expectedStatus) => {
    expect(getPromiseStatus(promised.customer, today)).toBe(expectedStatus);
  });

  it.each([
    ['the amount on the date', [buildPayment({ date: '2027-01-06' })], 'Kept'],
    ['the amount a day late', [buildPayment({ date: '2027-01-07' })], 'PaidLate'],
    ['a part', [buildPayment({ amount: 999_99 })], 'Open'],
    [
      'a receipt and deducted tax',
      [buildPayment({ amount: 980_00 }), buildPayment({ id: 'tax', kind: 'Adjustment', amount: 20_00 })],
      'Kept',
    ],
    ['a payment backdated by two days', [buildPayment({ date: '2027-01-02' })], 'Kept'],
    ['a payment of last month', [buildPayment({ date: '2026-12-10' })], 'Open'],
  ])('after %s arrives has the expected status', (_description, payments, expectedStatus) => {
    expect(buildAccount({ ...promised, payments }).customer.promiseStatus).toBe(expectedStatus);
  });

  it('is not kept by a payment that was stored before it', () => {
    const account = buildAccount({ invoices, payments: [buildPayment({ date: '2027-01-04' })] });

    expect(buildAccount(applyNote(account, buildPromiseNote('2027-01-06'))).customer.promiseStatus).toBe('Open');
  });

  it('goes from Missed to Kept when a punctual payment is entered late', () => {
    const customer = { ...promised.customer, promiseStatus: 'Missed' as const };

    expect(buildAccount({ invoices, customer, payments: [buildPayment()] }).customer.promiseStatus).toBe('Kept');
  });

  it('reopens when the cheque bounces', () => {
    const reversal = buildInvoice({ id: 'bounce', kind: 'Reversal', date: '2027-01-07' });

    expect(buildAccount({ ...kept, invoices: [...invoices, reversal] }).customer.promiseStatus).toBe('Open');
  });

  it('stays settled when a new invoice follows a voided one', () => {
    const voided = buildAccount({ ...promised, invoices: [buildInvoice({ isVoid: true })] });

    expect(buildAccount({ ...voided, invoices: [buildInvoice({ id: 'INV-2' })] }).customer.promiseStatus).toBe('Kept');
  });

  it('is remembered as missed after a later promise replaces it', () => {
    const { customer } = applyNote(promised, { ...buildPromiseNote('2027-01-20'), createdAt: buildNote().createdAt });

    expect(hasEverMissedPromise(customer, '2027-01-08')).toBe(true);
  });
});
