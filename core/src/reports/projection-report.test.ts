import { expect, it } from 'vitest';

import { buildPayingAccount } from '@/test/support/payment-history-builder';
import { createReportCompany } from '@/test/support/report-company';

import { getProjectedWeekPeriod } from './projection-report';

// Paying 10 days late gives a probability of 85%.
const { listRecords } = createReportCompany([
  buildPayingAccount(
    'customer',
    [10, 10, 10],
    [
      { id: 'overdue', dueDate: '2026-12-01', amount: 1000_00 },
      { id: 'upcoming', dueDate: '2027-01-10', amount: 2000_00 },
      { id: 'distant', dueDate: '2027-06-01', amount: 4000_00 },
    ],
  ),
]);

it('projects an invoice at its due date plus the average delay, weighted by the probability', async () => {
  expect(await listRecords({ type: 'projected', weekIndex: 1 })).toMatchObject([
    { entityId: 'upcoming', date: '2027-01-20', amount: 1700_00 },
  ]);
});

it('puts an invoice that was expected earlier in the first week', async () => {
  expect(await listRecords({ type: 'projected', weekIndex: 0 })).toMatchObject([
    { entityId: 'overdue', amount: 850_00 },
  ]);
});

it('leaves out an invoice that is expected after 90 days', async () => {
  expect(await listRecords({ type: 'projected' })).toMatchObject([{ entityId: 'upcoming' }, { entityId: 'overdue' }]);
});

it('ends the last week on the 90th day', () => {
  expect(getProjectedWeekPeriod(12, '2027-01-08')).toEqual({ startDate: '2027-04-02', endDate: '2027-04-07' });
});
