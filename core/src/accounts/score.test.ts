import { describe, expect, it } from 'vitest';

import { buildAccount, buildInvoice, buildPayment } from '@/test/support/builders';

import { addDays } from '../dates/calendar-date';
import { getProjectedWeeks } from './projection';
import { getGrade, getProbabilityToPay } from './score';

/** Builds sales with 30 days of credit, each paid the given number of days after its due date. */
function buildHistory(daysLate: number[], openInvoices: ReturnType<typeof buildInvoice>[] = []) {
  const invoices = daysLate.map((_days, index) =>
    buildInvoice({ id: `S-${index}`, date: '2026-03-01', dueDate: '2026-03-31' }),
  );
  const payments = daysLate.map((days, index) =>
    buildPayment({ id: `R-${index}`, date: addDays('2026-03-31', days), reference: `S-${index}` }),
  );
  return buildAccount({ invoices: [...invoices, ...openInvoices], payments });
}

describe('the score', () => {
  it.each([
    [80, 'A'],
    [79, 'B'],
    [60, 'B'],
    [59, 'C'],
    [40, 'C'],
    [39, 'D'],
  ])('grades a probability of %i as %s', (probability, grade) => {
    expect(getGrade(probability)).toBe(grade);
  });

  it.each([
    [24, 0.46, 46],
    [-10, 0.5, 80],
    [90, 1, 0],
  ])('gives %i days late with a 90+ share of %f a probability of %i', (avgDaysLate, over90Share, expected) => {
    expect(getProbabilityToPay(avgDaysLate, over90Share)).toBe(expected);
  });

  it('has no grade with 2 paid invoices', () => {
    expect(buildHistory([10, 20]).score).toMatchObject({ grade: null, avgDaysLate: 0 });
  });

  it('averages 3 paid invoices', () => {
    expect(buildHistory([10, 20, 30]).score).toMatchObject({
      avgDaysLate: 20,
      avgDaysToPay: 50,
      probabilityToPay: 70,
      grade: 'B',
    });
  });

  it('names the date on which an open invoice passes 90 days', () => {
    expect(buildAccount({ invoices: [buildInvoice({ dueDate: '2027-01-01' })] }).score.rescoreDate).toBe('2027-04-02');
  });
});

describe('payment history', () => {
  const bounce = buildInvoice({ id: 'bounce', kind: 'Reversal', number: 'INV-1', date: '2026-12-12' });
  const bouncedReceipt = buildPayment({ id: 'bounced', date: '2026-12-10' });

  it('leaves out a sale settled wholly by a credit note', () => {
    const account = buildAccount({ invoices: [buildInvoice()], payments: [buildPayment({ kind: 'CreditNote' })] });

    expect(account.score.paidInvoiceCount).toBe(0);
  });

  it('leaves out a sale due before its own date', () => {
    const account = buildAccount({ invoices: [buildInvoice({ dueDate: '2026-11-01' })], payments: [buildPayment()] });

    expect(account.score.paidInvoiceCount).toBe(0);
  });

  it('leaves out a sale whose cheque bounced', () => {
    const account = buildAccount({ invoices: [buildInvoice(), bounce], payments: [bouncedReceipt] });

    expect(account.score.paidInvoiceCount).toBe(0);
  });

  it('counts a bounced sale as paid when its reversal is', () => {
    const account = buildAccount({ invoices: [buildInvoice(), bounce], payments: [bouncedReceipt, buildPayment()] });

    expect(account.score.avgDaysToPay).toBe(35);
  });
});

describe('the projection', () => {
  const openInvoice = buildInvoice({ dueDate: '2027-01-20' });

  it('expects an invoice late by the customer’s average, weighted by the probability', () => {
    expect(buildHistory([20, 20, 20], [openInvoice]).customer.totals.projectedByDate).toEqual({ '2027-02-09': 700_00 });
  });

  it('expects an early payer’s invoice before its due date', () => {
    expect(buildHistory([-5, -5, -5], [openInvoice]).customer.totals.projectedByDate).toEqual({
      '2027-01-15': 1000_00,
    });
  });

  it('counts a past date in the first week, as its late part', () => {
    const [firstWeek] = getProjectedWeeks({ '2026-12-01': 300, '2027-01-14': 200, '2027-01-15': 50 }, '2027-01-08');

    expect(firstWeek).toEqual({ startDate: '2027-01-08', amount: 500, lateAmount: 300 });
  });

  it('ends after 90 days', () => {
    expect(getProjectedWeeks({ '2027-04-07': 100, '2027-04-08': 900 }, '2027-01-08').at(-1)?.amount).toBe(100);
  });
});
