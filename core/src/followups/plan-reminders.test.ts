import { describe, expect, it } from 'vitest';

import { buildAccount, buildContact, buildCustomer, buildInvoice, buildPayment } from '@/test/support/builders';

import type { AccountDraft } from '../accounts/account';
import { addDays } from '../dates/calendar-date';
import { EMPTY_ACTIVITY } from '../entities/activity';
import type { Channel } from '../entities/reminder';
import { findNextFollowup, planReminders, type FollowupAccount, type FollowupContext } from './plan-reminders';
import { listActiveSteps } from './steps';

const TODAY = '2027-01-08';
const MOBILE = buildContact({ id: 'mobile', kind: 'Mobile', value: '+919876543210' });

function buildStep(offsetDays: number, channel: Channel = 'Email') {
  const id = `${channel} ${offsetDays}`;
  return { id, companyId: 'company', offsetDays, channel, templateId: id, enabled: true };
}

function buildLateInvoice(daysLate: number, fields = {}) {
  return buildInvoice({ id: `late-${daysLate}`, date: '2026-01-01', dueDate: addDays(TODAY, -daysLate), ...fields });
}

function buildFollowupAccount(draft: Partial<AccountDraft> = {}, weekReminderCount = 0): FollowupAccount {
  return {
    ...buildAccount({ contacts: [buildContact()], invoices: [buildLateInvoice(3)], ...draft }),
    weekReminderCount,
  };
}

function planAccounts(accounts: FollowupAccount[], context: Partial<FollowupContext> = {}) {
  return planReminders(accounts, {
    now: new Date('2027-01-08T03:30:00Z'),
    today: TODAY,
    steps: [buildStep(3)],
    repeatDays: null,
    minChaseAmount: 0,
    maxRemindersPerWeek: 3,
    remainingMessageCount: 1000,
    connector: { lastSyncAt: '2027-01-08T00:00:00.000Z', isSyncing: false },
    activity: EMPTY_ACTIVITY,
    ...context,
  });
}

/** Returns each message as `<template>: <invoice IDs>`. */
function listMessages(draft: Partial<AccountDraft>, steps = [buildStep(3)], context: Partial<FollowupContext> = {}) {
  return planAccounts([buildFollowupAccount(draft)], { steps, ...context })
    .flatMap(({ messages }) => messages)
    .map(({ templateId, invoices }) => `${templateId}: ${invoices.map(({ id }) => id).sort()}`);
}

describe('steps', () => {
  it('fires no step before its day', () => {
    expect(listMessages({ invoices: [buildLateInvoice(2)] })).toEqual([]);
  });

  it('catches up on a missed step', () => {
    expect(listMessages({ invoices: [buildLateInvoice(17)] }, [buildStep(7)])).toEqual(['Email 7: late-17']);
  });

  it('fires only the latest step reached', () => {
    const steps = [3, 10, 30].map((offsetDays) => buildStep(offsetDays));

    expect(listMessages({ invoices: [buildLateInvoice(20)] }, steps)).toEqual(['Email 10: late-20']);
  });

  it('fires each channel’s step at the same offset', () => {
    expect(listMessages({ contacts: [buildContact(), MOBILE] }, [buildStep(3), buildStep(3, 'SMS')])).toEqual([
      'Email 3: late-3',
      'SMS 3: late-3',
    ]);
  });

  it('passes over WhatsApp without opt-in', () => {
    expect(listMessages({ contacts: [MOBILE] }, [buildStep(1, 'SMS'), buildStep(3, 'WhatsApp')])).toEqual([
      'SMS 1: late-3',
    ]);
  });

  it('fires no step from before the due date on an overdue invoice', () => {
    expect(listMessages({}, [buildStep(-3)])).toEqual([]);
  });

  it.each([
    ['has fired', buildStep(3)],
    ['fired before it was moved', { ...buildStep(3), offsetDays: 1 }],
    ['fired under another ID', { ...buildStep(3), id: 'deleted' }],
    ['was superseded', buildStep(10)],
  ])('does not fire a step that %s', (_description, firedStep) => {
    expect(listMessages({ invoices: [buildLateInvoice(20, { firedSteps: [firedStep] })] })).toEqual([]);
  });

  it.each([
    ['Paid', { payments: [buildPayment()] }],
    ['Void', { invoices: [buildLateInvoice(3, { isVoid: true })] }],
  ])('skips a %s invoice', (_status, draft) => {
    expect(listMessages(draft)).toEqual([]);
  });

  it('ignores a disabled step and an unconfigured channel', () => {
    expect(listActiveSteps([{ ...buildStep(3), enabled: false }, buildStep(3, 'Call')], ['Email'])).toEqual([]);
  });

  it('finds the next step after one that has fired', () => {
    const { invoices } = buildFollowupAccount({ invoices: [buildLateInvoice(5, { firedSteps: [buildStep(3)] })] });

    expect(
      findNextFollowup(
        invoices,
        { steps: [buildStep(3), buildStep(10, 'SMS')], repeatDays: null, minChaseAmount: 0 },
        TODAY,
      ),
    ).toEqual({
      date: '2027-01-13',
      channel: 'SMS',
    });
  });
});

describe('messages', () => {
  it('covers all overdue invoices in one message, and upcoming ones in another', () => {
    const invoices = [-10, -2, 1, 3].map((daysLate) => buildLateInvoice(daysLate));

    expect(listMessages({ invoices }, [buildStep(-3), buildStep(3)])).toEqual([
      'Email 3: late-1,late-3',
      'Email -3: late--2',
    ]);
  });

  it('gives the week’s last reminder to the overdue message', () => {
    const account = buildFollowupAccount({ invoices: [buildLateInvoice(-2), buildLateInvoice(3)] }, 2);

    expect(planAccounts([account], { steps: [buildStep(-3), buildStep(3)] })[0]?.messages).toMatchObject([
      { templateId: 'Email 3', isOverCap: false },
      { templateId: 'Email -3', isOverCap: true },
    ]);
  });

  it('gives the day’s last message to the most overdue customer', () => {
    const older = buildFollowupAccount({ customer: buildCustomer({ name: 'Older' }), invoices: [buildLateInvoice(9)] });

    expect(planAccounts([buildFollowupAccount(), older], { remainingMessageCount: 1 })).toMatchObject([
      { customer: { name: 'Older' }, hold: null },
      { hold: 'daily-limit', messages: [] },
    ]);
  });
});

describe('holds', () => {
  const synced = { customer: buildCustomer({ source: 'Sync', origin: 'Live' }) };
  const imported = { customer: buildCustomer({ origin: 'Import' }) };
  const oldActivity = { ...EMPTY_ACTIVITY, lastImportAt: '2027-01-01T03:30:00.000Z' };

  it.each([
    ['paused', { customer: buildCustomer({ automationPaused: true }) }, {}],
    ['no-contact', { contacts: [] }, {}],
    ['no-contact', { contacts: [buildContact({ isUnsubscribed: true }), MOBILE] }, {}],
    ['unallocated-money', { payments: [buildPayment({ matchMode: 'Manual' })] }, {}],
    ['books-differ', { customer: buildCustomer({ closingBalance: 900_00 }) }, {}],
    ['sync-unfinished', synced, { connector: { lastSyncAt: null, isSyncing: true } }],
    ['import-unfinished', imported, { activity: { ...EMPTY_ACTIVITY, isImporting: true } }],
    ['sync-old', synced, { connector: { lastSyncAt: '2027-01-05T03:30:00.000Z', isSyncing: false } }],
    ['import-old', imported, { activity: oldActivity }],
  ])('holds a customer as %s', (hold, draft, context) => {
    expect(planAccounts([buildFollowupAccount(draft)], context)).toMatchObject([{ hold, messages: [] }]);
  });

  it('holds a customer whose reconciliation is unfinished', () => {
    const account = buildFollowupAccount();

    expect(planAccounts([{ ...account, customer: { ...account.customer, isReconciling: true } }])).toMatchObject([
      { hold: 'reconciling' },
    ]);
  });

  it('takes an entered payment as proof that an import is current', () => {
    const activity = { ...oldActivity, lastPaymentEnteredAt: '2027-01-07T00:00:00.000Z' };

    expect(planAccounts([buildFollowupAccount(imported)], { activity })).toMatchObject([{ hold: null }]);
  });

  it('does not hold a typed customer for the age of a sync', () => {
    expect(planAccounts([buildFollowupAccount()], { connector: null })).toMatchObject([{ hold: null }]);
  });
});

describe('a repeating last step', () => {
  const steps = [buildStep(3), buildStep(30)];

  function buildRemindedInvoice(daysLate: number, daysSinceFiring: number, step = buildStep(30)) {
    return buildLateInvoice(daysLate, { firedSteps: [{ ...step, date: addDays(TODAY, -daysSinceFiring) }] });
  }

  it('sends a message on day 37 when the last step is +30 and repeats every 7 days', () => {
    expect(listMessages({ invoices: [buildRemindedInvoice(37, 7)] }, steps, { repeatDays: 7 })).toEqual([
      'Email 30: late-37',
    ]);
  });

  it('sends none on day 36', () => {
    expect(listMessages({ invoices: [buildRemindedInvoice(36, 6)] }, steps, { repeatDays: 7 })).toEqual([]);
  });

  it('is off by default', () => {
    expect(listMessages({ invoices: [buildRemindedInvoice(37, 7)] }, steps)).toEqual([]);
  });

  it('does not repeat an earlier step', () => {
    expect(listMessages({ invoices: [buildRemindedInvoice(20, 17, buildStep(3))] }, steps, { repeatDays: 7 })).toEqual(
      [],
    );
  });

  it('counts the interval from the customer’s latest message', () => {
    const invoices = [buildRemindedInvoice(37, 7), buildRemindedInvoice(32, 2)];

    expect(listMessages({ invoices }, steps, { repeatDays: 7 })).toEqual([]);
  });

  it('is the next follow-up once every step has fired', () => {
    const { invoices } = buildFollowupAccount({ invoices: [buildRemindedInvoice(32, 2)] });

    expect(findNextFollowup(invoices, { steps, repeatDays: 7, minChaseAmount: 0 }, TODAY)?.date).toBe('2027-01-13');
  });
});

describe('the minimum amount', () => {
  it('leaves out a smaller total', () => {
    expect(listMessages({}, undefined, { minChaseAmount: 1000_01 })).toEqual([]);
  });

  it('applies to the message’s total, not to each invoice', () => {
    const invoices = [buildLateInvoice(3), buildLateInvoice(4)];

    expect(listMessages({ invoices }, undefined, { minChaseAmount: 2000_00 })).toEqual(['Email 3: late-3,late-4']);
  });
});

describe('a disputed invoice', () => {
  const disputed = buildLateInvoice(9, { dispute: { reason: 'Short supply', date: TODAY } });

  it('fires no step', () => {
    expect(listMessages({ invoices: [disputed] })).toEqual([]);
  });

  it('is left out of another invoice’s message', () => {
    expect(listMessages({ invoices: [disputed, buildLateInvoice(3)] })).toEqual(['Email 3: late-3']);
  });
});
