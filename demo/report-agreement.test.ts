import {
  AGEING_RANGES,
  createDebtorsQuery,
  createOverdueQuery,
  getMonthPeriod,
  getNetBalance,
  getOverview,
  getProjectedWeeks,
  getSingletonPath,
  OVERDUE_BUCKETS,
  type ReportFigure,
} from '@chukta/core';
import { sumBy } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { createReportClient } from '@/test/support/report-company';

import { createDemoSource, DEMO_COMPANY_ID } from './demo-source';

// The development seed syncs the same sample records that the demo holds.
const TODAY = '2027-01-08';
const source = createDemoSource(new Date(`${TODAY}T06:00:00.000Z`));
const { getReport, listRecords } = createReportClient(source, DEMO_COMPANY_ID);

async function getTotals() {
  return (await source.getDocument(getSingletonPath(DEMO_COMPANY_ID, 'summary')))!.totals;
}

async function getAgeingTotal(asOfDate: string | null = null) {
  return (await getReport('getAgeingReport', { asOfDate, rowRange: null })).total;
}

async function sumRecords(figure: ReportFigure) {
  return sumBy(await listRecords(figure), ({ amount }) => amount ?? 0);
}

describe('Ageing on the sample books', () => {
  it('has the total and the buckets of Home', async () => {
    const { receivable, ageing } = getOverview(await getTotals(), TODAY);

    expect(await getAgeingTotal()).toMatchObject({ amount: receivable.amount, buckets: ageing });
  });

  it.each(OVERDUE_BUCKETS)('has the sum of the Overdue list in bucket %s', async (bucket) => {
    const query = createOverdueQuery(DEMO_COMPANY_ID, { today: TODAY, range: AGEING_RANGES[bucket] });
    const expected = sumBy(await source.listDocuments(query), ({ balanceBase }) => balanceBase ?? 0);

    expect((await getAgeingTotal()).buckets[bucket]).toBe(expected);
  });

  it.each([TODAY, '2026-12-31', '2026-03-31'])(
    "equals the ledger's balance on %s, after unallocated credit",
    async (endDate) => {
      const filter = { customerId: null, voucherType: null, period: { startDate: '2020-01-01', endDate } };
      const { debitByCurrency, creditByCurrency } = await getReport('getLedgerTotals', { filter });

      const { amount, unallocated } = await getAgeingTotal(endDate);

      expect(amount - unallocated).toBe(debitByCurrency.INR! - creditByCurrency.INR!);
    },
  );

  it("equals the sum of each debtor's ledger", async () => {
    for (const customer of await source.listDocuments(createDebtorsQuery(DEMO_COMPANY_ID))) {
      const filter = { customerId: customer.id, voucherType: null, period: null };

      const { balances } = await getReport('getLedgerTotals', { filter });

      expect(balances).toEqual({ opening: { INR: 0 }, closing: { INR: getNetBalance(customer) } });
    }
  });
});

describe('the records behind a figure of the sample books', () => {
  const december = getMonthPeriod('2026-12');

  it("add up to a month's sales", async () => {
    expect(await sumRecords({ type: 'sales', ...december })).toBe((await getTotals()).salesByMonth['2026-12']);
  });

  it("add up to a month's collections", async () => {
    expect(await sumRecords({ type: 'collected', ...december })).toBe((await getTotals()).collectedByMonth['2026-12']);
  });

  it("add up to a month's days to payment", async () => {
    const records = await listRecords({ type: 'paid', ...december });

    expect(sumBy(records, ({ daysToPay }) => daysToPay ?? 0)).toBe((await getTotals()).daysToPayByMonth['2026-12']);
  });

  it('add up to each projected week', async () => {
    const weeks = getProjectedWeeks((await getTotals()).projectedByDate, TODAY);

    const sums = await Promise.all(weeks.map((_week, weekIndex) => sumRecords({ type: 'projected', weekIndex })));

    expect(sums).toEqual(weeks.map(({ amount }) => amount));
  });

  it('add up to the 30-day forecast and to what is due by then', async () => {
    const { days } = await getReport('getCashForecast', {});

    expect(days[29]).toMatchObject({
      amount: await sumRecords({ type: 'forecast', dayCount: 30 }),
      dueAmount: await sumRecords({ type: 'due', endDate: '2027-02-07' }),
    });
  });
});
