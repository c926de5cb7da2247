import { expect, it } from 'vitest';

import { buildAccount, buildInvoice, buildPayment } from '@/test/support/builders';
import { createReportCompany } from '@/test/support/report-company';

import type { Payment } from '../entities/payment';
import type { Reminder } from '../entities/reminder';

const createdAt = '2026-12-20T04:00:00.000Z';

function getReport(reminders: Partial<Reminder>[], payments: Partial<Payment>[] = []) {
  const account = buildAccount({
    invoices: [buildInvoice()],
    payments: payments.map((fields) => buildPayment(fields)),
  });
  return createReportCompany([account], { reminders }).getReport('getRemindersReport', { dayCount: 30 });
}

it('counts sent, delivered and failed reminders by channel', async () => {
  const statuses = ['Queued', 'Sent', 'Delivered', 'Failed', 'Skipped'] as const;

  const { channels } = await getReport([
    { createdAt },
    ...statuses.map((status) => ({ createdAt, channel: 'WhatsApp' as const, status })),
  ]);

  expect(channels).toMatchObject([
    { channel: 'Email', sent: 1, delivered: 0, failed: 0 },
    { channel: 'WhatsApp', sent: 2, delivered: 1, failed: 1 },
    { channel: 'SMS', sent: 0 },
    { channel: 'Call', sent: 0 },
  ]);
});

it("starts the period at midnight in the company's time zone", async () => {
  const { total } = await getReport([
    { createdAt: '2026-12-09T18:29:00.000Z' },
    { createdAt: '2026-12-09T18:30:00.000Z' },
  ]);

  expect(total.sent).toBe(1);
});

it('counts receipts from the day of a reminder to the seventh day after', async () => {
  const payments = [
    { id: 'before', date: '2026-12-19', amount: 1_00 },
    { id: 'same-day', date: '2026-12-20', amount: 20_00 },
    { id: 'day-7', date: '2026-12-27', amount: 300_00 },
    { id: 'day-8', date: '2026-12-28', amount: 4000_00 },
  ];

  expect((await getReport([{ createdAt }], payments)).total.paidByCurrency).toEqual({ INR: 320_00 });
});

it('counts a receipt once, for the latest reminder before it', async () => {
  const reminders = [{ createdAt }, { createdAt: '2026-12-22T04:00:00.000Z', channel: 'WhatsApp' as const }];

  const { channels } = await getReport(reminders, [{ date: '2026-12-23' }]);

  expect(channels.map(({ paidByCurrency }) => paidByCurrency)).toEqual([{}, { INR: 1000_00 }, {}, {}]);
});

it.each<[string, Partial<Reminder>, Partial<Payment>]>([
  ['a receipt after a failed reminder', { status: 'Failed' }, {}],
  ["a receipt after another customer's reminder", { customerId: 'other' }, {}],
  ['a credit note', {}, { kind: 'CreditNote' }],
])('does not count %s', async (_name, reminder, payment) => {
  const { total } = await getReport([{ createdAt, ...reminder }], [{ date: '2026-12-23', ...payment }]);

  expect(total.paidByCurrency).toEqual({});
});
