import { expect, it } from 'vitest';

import { listAccountDocuments } from '@/demo/account-documents';
import { MemorySource } from '@/demo/memory-source';
import { buildPayingAccount } from '@/test/support/payment-history-builder';
import { createReportCompany } from '@/test/support/report-company';

import { createDebtorsQuery, createSlowdownQuery, listGradeTotals } from './health-report';

const accounts = [
  buildPayingAccount('slowing', [0, 2, 4, 9, 12, 15], [{ amount: 500_00 }]),
  buildPayingAccount('steady', [5, 5, 5, 5, 5, 5]),
  buildPayingAccount('late', [50, 50, 50], [{ amount: 3000_00 }]),
  buildPayingAccount('new', [], [{ amount: 1500_00 }]),
];
const source = new MemorySource();
source.setDocuments(listAccountDocuments('company', accounts));

it('totals customers and balances by grade', () => {
  expect(listGradeTotals(createReportCompany(accounts).totals)).toEqual([
    { grade: 'A', customerCount: 2, balance: 500_00 },
    { grade: 'B', customerCount: 0, balance: 0 },
    { grade: 'C', customerCount: 0, balance: 0 },
    { grade: 'D', customerCount: 1, balance: 3000_00 },
    { grade: null, customerCount: 1, balance: 1500_00 },
  ]);
});

it('lists the customers who owe, the largest balance first', async () => {
  const debtors = await source.listDocuments(createDebtorsQuery('company'));

  expect(debtors.map(({ id }) => id)).toEqual(['late', 'new', 'slowing']);
});

it('lists a customer whose latest payments are later than its earlier ones', async () => {
  expect(await source.listDocuments(createSlowdownQuery('company'))).toMatchObject([
    { id: 'slowing', recentDaysLate: 12, slowdownDays: 10 },
  ]);
});

it('does not take one late invoice for a slowdown', () => {
  expect(buildPayingAccount('customer', [1, 1, 1, 1, 1, 80]).customer.slowdownDays).toBe(0);
});

it('makes no comparison with fewer than 6 paid invoices', () => {
  expect(buildPayingAccount('customer', [0, 0, 20, 20, 20]).customer.slowdownDays).toBeNull();
});

it('exports every customer, also one that owes nothing', async () => {
  const { rows } = await createReportCompany(accounts).getReport('exportCustomerHealth', {});

  expect(rows.map(({ name }) => name)).toEqual(['late', 'new', 'slowing', 'steady']);
});
