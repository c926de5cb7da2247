import { describe, expect, it } from 'vitest';

import { buildAccount, buildPayment } from '@/test/support/builders';

import type { CompanyNotification, NotificationEvent } from '../entities/notification';
import { getPushKey, listPushedKinds } from './notification-rules';
import { getNotificationTarget, notificationTargetSchema } from './push-content';
import { addReceiptsToEvent } from './synced-receipts';

const FAILURE_EVENT: NotificationEvent = {
  kind: 'ReminderFailed',
  customerId: 'customer',
  customerName: 'Kaveri Hardware',
  invoiceId: null,
};

function buildNotification(event: NotificationEvent, time = '03:30'): CompanyNotification {
  return { id: time, companyId: 'company', createdAt: `2027-01-08T${time}:00.000Z`, event };
}

function countPushKeys(event: NotificationEvent, times: string[]) {
  return new Set(times.map((time) => getPushKey(buildNotification(event, time)))).size;
}

it('pushes only payments to a Viewer', () => {
  expect(listPushedKinds('Viewer')).toEqual(['PaymentReceived']);
});

describe('getPushKey', () => {
  it('gives failed reminders one key in each quarter of an hour', () => {
    expect(countPushKeys(FAILURE_EVENT, ['03:30', '03:44', '03:45'])).toBe(2);
  });

  it('gives each change of bank details its own key', () => {
    expect(countPushKeys({ kind: 'BankDetailChanged', lastFourDigits: '6789' }, ['03:30', '03:31'])).toBe(2);
  });
});

describe('the target', () => {
  it('of a reminder over several invoices is the customer', () => {
    expect(getNotificationTarget(buildNotification(FAILURE_EVENT))).toMatchObject({
      screen: 'customer',
      recordId: 'customer',
    });
  });

  it('of a sync with several receipts is the list', () => {
    const { payments } = buildAccount({ payments: [buildPayment({ id: 'first' }), buildPayment({ id: 'second' })] });

    const target = getNotificationTarget(buildNotification(addReceiptsToEvent(null, payments)!));

    expect(target).toEqual({ companyId: 'company', screen: 'notifications' });
  });

  it('is refused when its recordId holds a path', () => {
    const target = { companyId: 'company', screen: 'invoice', recordId: '../settings' };

    expect(notificationTargetSchema.safeParse(target).success).toBe(false);
  });
});
