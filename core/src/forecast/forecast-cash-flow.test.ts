import { range, sum } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { addDays } from '../dates/calendar-date';
import { forecastCashFlow, type ForecastInvoice } from './forecast-cash-flow';
import { fitCompanyHazard } from './hazard';
import { getLikelyRange } from './likely-range';

/** A Friday. */
const TODAY = '2027-01-08';

/** Builds an invoice of ₹1,000 with 30 days of credit. The offsets are days from `TODAY`. */
function buildInvoice(dueOffset: number, paidOffset: number | null = null, customerId = 'customer'): ForecastInvoice {
  return {
    customerId,
    date: addDays(TODAY, dueOffset - 30),
    dueDate: addDays(TODAY, dueOffset),
    paidDate: paidOffset === null ? null : addDays(TODAY, paidOffset),
    amountBase: 1000_00,
    balanceBase: paidOffset === null ? 1000_00 : 0,
  };
}

function buildHistory(daysLate: number, customerId = 'customer') {
  return range(-240, -40, 5).map((dueOffset) => buildInvoice(dueOffset, dueOffset + daysLate, customerId));
}

function getPeakDate(invoices: ForecastInvoice[]) {
  const { dailyAmounts } = forecastCashFlow(invoices, TODAY);
  return addDays(TODAY, dailyAmounts.indexOf(Math.max(...dailyAmounts)) + 1);
}

describe('with too little history', () => {
  it('returns 91 empty days for no invoices', () => {
    expect(forecastCashFlow([], TODAY).dailyAmounts).toEqual(new Array(91).fill(0));
  });

  it('expects an invoice on its due date, and an overdue one tomorrow', () => {
    const { dailyAmounts } = forecastCashFlow([buildInvoice(-10), buildInvoice(3)], TODAY);

    expect(dailyAmounts.slice(0, 4)).toEqual([1000_00, 0, 1000_00, 0]);
  });

  it.each([
    [19, -30, 'dueDates'],
    [20, -29, 'dueDates'],
    [20, -30, 'history'],
  ])('with %i invoices paid on day %i, uses %s', (invoiceCount, paidOffset, expected) => {
    const invoices = range(invoiceCount).map(() => buildInvoice(-40, paidOffset));

    expect(forecastCashFlow(invoices, TODAY).method).toBe(expected);
  });
});

describe('with history', () => {
  it("follows the customer's own delay, not the company's", () => {
    const history = [...buildHistory(0, 'prompt'), ...buildHistory(12, 'slow')];

    expect(getPeakDate([...history, buildInvoice(5, null, 'slow')])).toMatch(/^2027-01-2[3-7]$/);
  });

  it("follows the customer's payment weekday", () => {
    const paidOnFridays = range(-240, -40, 2).map((dueOffset) => buildInvoice(dueOffset, 7 * Math.ceil(dueOffset / 7)));

    expect(getPeakDate([...paidOnFridays, buildInvoice(11)])).toBe('2027-01-22');
  });

  it('expects almost nothing from old debts of a kind that nobody has paid', () => {
    const badDebts = range(-700, -400, 30).map((dueOffset) => buildInvoice(dueOffset, null, 'defaulter'));

    const { dailyAmounts } = forecastCashFlow([...buildHistory(0), ...badDebts], TODAY);

    expect(sum(dailyAmounts)).toBeLessThan(100_00);
  });

  it.each([
    ['paid more than 365 days ago', buildInvoice(-420, -365)],
    ['issued after today', buildInvoice(31)],
    ['without an exchange rate', { ...buildInvoice(5), amountBase: null, balanceBase: null }],
  ])('ignores an invoice %s', (_name, ignoredInvoice) => {
    const invoices = [...buildHistory(3), buildInvoice(5)];

    expect(forecastCashFlow([...invoices, ignoredInvoice], TODAY)).toEqual(forecastCashFlow(invoices, TODAY));
  });

  it('never expects a negative amount, or more than the open balance', () => {
    const openInvoice = fc
      .record({ dueOffset: fc.integer({ min: -800, max: 30 }), balanceBase: fc.integer({ min: 1, max: 1000_00 }) })
      .map(({ dueOffset, balanceBase }) => ({ ...buildInvoice(dueOffset), balanceBase }));

    const property = fc.property(fc.array(openInvoice), (invoices) => {
      const { dailyAmounts } = forecastCashFlow([...buildHistory(3), ...invoices], TODAY);

      expect(Math.min(...dailyAmounts)).toBeGreaterThanOrEqual(0);
      expect(sum(dailyAmounts)).toBeLessThanOrEqual(sum(invoices.map(({ balanceBase }) => balanceBase)));
    });
    fc.assert(property, { numRuns: 30 });
  });
});

describe('fitCompanyHazard', () => {
  it('weights invoices by the square root of their amounts', () => {
    const observation = { dueDay: 10, firstDay: 10, lastDay: 10 };

    const hazard = fitCompanyHazard([
      { ...observation, amount: 900, isPaid: true },
      { ...observation, amount: 100, isPaid: false },
    ]);

    // The weights are 1.5 and 0.5, so the hazard is (1.5 + 0.03) / (2 + 1).
    expect(hazard(10, 10)).toBeCloseTo(0.51, 10);
  });
});

describe('getLikelyRange', () => {
  const payment = { balance: 1000_00, probability: 0.5 };

  it('adds the variances of different customers', () => {
    // The margin is 1.2816 × √(4 × 500² + 40²).
    const likelyRange = getLikelyRange([[payment], [payment], [payment], [payment]]);

    expect(likelyRange).toEqual({ amount: 2000_00, lowAmount: 717_38, highAmount: 3282_62 });
  });

  it("widens the range for one customer's invoices", () => {
    // The margin is 1.2816 × √(0.5 × 4 × 500² + 0.5 × 2,000² + 40²) = 2,027, which passes both limits.
    const likelyRange = getLikelyRange([[payment, payment, payment, payment]]);

    expect(likelyRange).toEqual({ amount: 2000_00, lowAmount: 0, highAmount: 4000_00 });
  });
});
