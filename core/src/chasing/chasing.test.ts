import { describe, expect, it } from 'vitest';

import { buildAccount, buildContact, buildCustomer, buildInvoice, buildPayment } from '@/test/support/builders';
import { applyNote, buildNote, buildPromiseNote } from '@/test/support/chase-builders';

import type { ReconciledAccount } from '../accounts/account';
import type { Customer } from '../entities/customer';
import type { Invoice } from '../entities/invoice';
import { DEFAULT_SETTINGS } from '../entities/settings';
import { planBulkReminders } from './remind-many';
import { mergeTimeline } from './timeline';
import { buildWorklist } from './worklist';

const TODAY = '2027-01-08';
const DISPUTE = { reason: 'Short supply', date: TODAY };
const REMINDER = { id: 'reminder', channel: 'Email', createdAt: '2027-01-08T04:00:00.000Z', hasFailed: false } as const;
const settings = { ...DEFAULT_SETTINGS, minChaseAmount: 100_00 };

function buildDebtor(customer: Partial<Customer> = {}, invoice: Partial<Invoice> = {}) {
  return buildAccount({
    customer: buildCustomer(customer),
    contacts: [buildContact()],
    invoices: [buildInvoice(invoice)],
  });
}

function listCustomerIds(accounts: ReconciledAccount[], today = TODAY) {
  const customers = accounts.map(({ customer }) => customer);
  return buildWorklist(customers, { today, settings }).entries.map(({ customer }) => customer.id);
}

describe('buildWorklist', () => {
  it('orders by missed promise, then overdue amount, then lateness', () => {
    const accounts = [
      buildDebtor({ id: 'recent' }),
      buildDebtor({ id: 'old' }, { date: '2026-06-01' }),
      buildDebtor({ id: 'large' }, { amount: 9000_00 }),
      applyNote(buildDebtor({ id: 'missed' }, { amount: 200_00 }), buildPromiseNote('2027-01-07')),
    ];

    expect(listCustomerIds(accounts)).toEqual(['missed', 'large', 'old', 'recent']);
  });

  it.each([
    ['was called today', applyNote(buildDebtor(), buildNote({ kind: 'NoAnswer' }))],
    ['was reminded by hand today', buildDebtor({ lastManualReminder: REMINDER })],
    ['has promised to pay today', applyNote(buildDebtor(), buildPromiseNote(TODAY))],
    ['has only a disputed invoice', buildDebtor({}, { dispute: DISPUTE })],
    ['owes less than the minimum', buildDebtor({}, { amount: 99_99 })],
    ['is not late yet', buildDebtor({}, { date: TODAY })],
    [
      'has an unassigned payment that covers the debt',
      buildAccount({ invoices: [buildInvoice()], payments: [buildPayment({ matchMode: 'Manual' })] }),
    ],
  ])('leaves out a customer who %s', (_description, account) => {
    expect(listCustomerIds([account])).toEqual([]);
  });

  it.each([
    ['has only a plain note today', applyNote(buildDebtor(), buildNote())],
    ['had an automatic reminder today', buildDebtor({ lastAutoReminder: REMINDER })],
    ['had a reminder that failed', buildDebtor({ lastManualReminder: { ...REMINDER, hasFailed: true } })],
    ['owes an unconverted amount', buildDebtor({}, { currency: 'USD', amount: 5_00 })],
    [
      'raised a query before the due date',
      applyNote(buildDebtor({}, { date: TODAY }), buildNote({ kind: 'Query', author: null })),
    ],
  ])('lists a customer who %s', (_description, account) => {
    expect(listCustomerIds([account])).toEqual(['customer']);
  });

  it.each([
    ['2027-01-11', []],
    ['2027-01-12', ['customer']],
  ])('holds "Says already paid" of 8 Jan for 3 days (%s)', (today, expectedIds) => {
    expect(listCustomerIds([applyNote(buildDebtor(), buildNote({ kind: 'SaysPaid' }))], today)).toEqual(expectedIds);
  });
});

describe('planBulkReminders', () => {
  function planAccount(account: ReconciledAccount, weekReminderCount = 0) {
    const context = { now: new Date(REMINDER.createdAt), today: TODAY, settings, connector: null, activity: null };
    return planBulkReminders([{ ...account, weekReminderCount }], { ...context, channels: ['Email'] });
  }

  it('plans one message for a customer’s undisputed invoices', () => {
    const invoices = [buildInvoice(), buildInvoice({ id: 'INV-2' }), buildInvoice({ id: 'INV-3', dispute: DISPUTE })];

    const { messages } = planAccount(buildAccount({ contacts: [buildContact()], invoices }));

    expect(messages).toMatchObject([{ channel: 'Email', invoices: [{ id: 'INV-1' }, { id: 'INV-2' }] }]);
  });

  it.each([
    ['disputed', buildDebtor({}, { dispute: DISPUTE }), 0],
    ['promised', applyNote(buildDebtor(), buildPromiseNote(TODAY)), 0],
    ['says-paid', applyNote(buildDebtor(), buildNote({ kind: 'SaysPaid' })), 0],
    ['no-contact', buildAccount({ invoices: [buildInvoice()] }), 0],
    ['below-minimum', buildDebtor({}, { amount: 50_00 }), 0],
    ['contacted-today', buildDebtor({ lastManualReminder: REMINDER }), 1],
    ['weekly-cap', buildDebtor(), 3],
  ])('leaves a customer out as %s', (cause, account, weekReminderCount) => {
    expect(planAccount(account, weekReminderCount)).toMatchObject({ messages: [], exclusions: [{ cause }] });
  });
});

describe('mergeTimeline', () => {
  const notes = [buildNote({ id: '8 Jan' }), { ...buildPromiseNote(TODAY), id: '4 Jan' }];
  const { payments } = buildAccount({
    payments: [buildPayment({ id: '5 Jan' }), buildPayment({ id: '1 Jan', date: '2027-01-01' })],
  });

  it.each([
    ['interleaves the lists, newest first', false, ['8 Jan', '5 Jan', '4 Jan', '1 Jan']],
    ['ends where an unloaded page could hold a record', true, ['8 Jan', '5 Jan', '4 Jan']],
  ])('%s', (_description, hasNextPage, expectedIds) => {
    const sources = [
      { records: notes, hasNextPage },
      { records: payments, hasNextPage: false },
    ];

    expect(mergeTimeline(sources, settings.timezone).map(({ id }) => id)).toEqual(expectedIds);
  });
});
