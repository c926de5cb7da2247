import type { NotificationKind } from '@chukta/core';

export const notifications = {
  title: 'Notifications',
  titleWithUnseen: 'Notifications, new ones waiting',
  subtitle: 'The last 30 days',
  unseen: 'New',
  loadFailed: 'Couldn’t load notifications',
  emptyTitle: 'Nothing new',
  emptyMessage: 'Payments that arrive, reminders that fail, missed promises and sync problems show here.',

  paymentTitle: '{{amount}} received',
  morePayments_one: '{{count}} more payment received',
  morePayments_other: '{{count}} more payments received',
  morePaymentsHint: 'Listed under Payments',
  reminderFailed: 'Reminder failed',
  promiseMissed: 'Promise missed',
  connectorStale: 'Books stopped syncing',
  connectorStaleHint: 'Nothing from {{deviceName}} for a day',
  bankChanged: 'Bank details changed',
  bankChangedHint: 'Account ending {{lastFourDigits}}',

  offerTitle: 'Know when you get paid',
  offerMessage:
    'Chukta can tell you when a payment arrives, a reminder fails or a promise is missed. Your lock screen shows no names or amounts.',
  turnOn: 'Turn on notifications',
  notNow: 'Not now',

  settingsTitle: 'Notification settings',
  rowOn: 'Payments and problems',
  rowOff: 'Off on this phone',
  rowWeb: 'Under the bell on Home',
  status: {
    granted: { title: 'On for this phone', message: 'Your lock screen shows no names or amounts.' },
    requestable: { title: 'Off on this phone', message: 'Everything still shows under the bell on Home.' },
    denied: { title: 'Off in your phone’s settings', message: 'Everything still shows under the bell on Home.' },
    web: { title: 'Under the bell on Home', message: 'For alerts while Chukta is closed, use the phone app.' },
  },
  openPhoneSettings: 'Open phone settings',
  recent: 'Recent notifications',
  kindsHeading: 'Tell me about',
  kinds: {
    PaymentReceived: { title: 'Payments', hint: 'A sync brings new receipts' },
    ReminderFailed: { title: 'Failed reminders', hint: 'A message does not reach a customer' },
    PromiseMissed: { title: 'Missed promises', hint: 'A promised date passes unpaid' },
    ConnectorStale: { title: 'Sync problems', hint: 'Your books have not synced for a day' },
    BankDetailChanged: { title: 'Bank changes', hint: 'The account in your reminders changes' },
  } satisfies Record<NotificationKind, { title: string; hint: string }>,
};
