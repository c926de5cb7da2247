import {
  buildWorklist,
  DEFAULT_SETTINGS,
  getCollectionPath,
  getNotificationsPath,
  getOverview,
  getSingletonPath,
  type CompanyCollections,
} from '@chukta/core';
import { sumBy } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { createDemoSource, DEMO_COMPANY_ID } from './demo-source';

describe.each(['2027-01-08', '2028-02-29'])('the demo on %s', (today) => {
  const source = createDemoSource(new Date(`${today}T06:00:00Z`));

  function listDocuments<Name extends keyof CompanyCollections>(name: Name) {
    return source.listDocuments({ path: getCollectionPath(DEMO_COMPANY_ID, name) });
  }

  async function loadTotals() {
    const summary = await source.getDocument(getSingletonPath(DEMO_COMPANY_ID, 'summary'));
    return summary!.totals;
  }

  it('has every grade, and customers without enough history', async () => {
    const grades = (await listDocuments('customers')).map(({ grade }) => grade);

    expect(new Set(grades)).toEqual(new Set(['A', 'B', 'C', 'D', null]));
  });

  it('has a balance in every ageing bucket', async () => {
    const { ageing } = getOverview(await loadTotals(), today);

    expect(Object.values(ageing).filter((amount) => amount > 0)).toHaveLength(5);
  });

  it('has every reminder status', async () => {
    const statuses = (await listDocuments('reminders')).map(({ status }) => status);

    expect(new Set(statuses)).toEqual(new Set(['Queued', 'Sent', 'Delivered', 'Failed', 'Skipped']));
  });

  it('has a worklist that starts with a missed promise and a query', async () => {
    const { entries } = buildWorklist(await listDocuments('customers'), { today, settings: DEFAULT_SETTINGS });

    expect(entries.slice(0, 2).map(({ reason }) => reason)).toEqual(['promise-missed', 'query']);
  });

  it('has an open promise', async () => {
    expect(await listDocuments('customers')).toContainEqual(expect.objectContaining({ promiseStatus: 'Open' }));
  });

  it('has a disputed invoice', async () => {
    const invoices = await listDocuments('invoices');

    expect(invoices.filter(({ dispute }) => dispute)).toMatchObject([{ isOpen: true }]);
  });

  it('has notifications of payments and of the missed promise', async () => {
    const notifications = await source.listDocuments({ path: getNotificationsPath(DEMO_COMPANY_ID) });

    expect(notifications.map(({ event }) => event.kind)).toEqual(
      expect.arrayContaining(['PaymentReceived', 'PromiseMissed']),
    );
  });

  it('has an unmatched payment', async () => {
    const payments = await listDocuments('payments');

    expect(payments.filter(({ isUnmatched }) => isUnmatched)).toMatchObject([{ unallocated: 25_000_00 }]);
  });

  it('has an open foreign invoice', async () => {
    const invoices = await listDocuments('invoices');

    expect(invoices.filter(({ currency }) => currency !== 'INR')).toMatchObject([
      { currency: 'USD', balance: 2400_00 },
    ]);
  });

  it('has a receivable, less unallocated credit, that equals its ledger', async () => {
    const totals = await loadTotals();
    const { receivable } = getOverview(totals, today);
    const ledger = await listDocuments('ledgerEntries');

    expect(receivable.amount - totals.unallocated).toBe(sumBy(ledger, ({ debit, credit }) => debit - credit));
  });
});
