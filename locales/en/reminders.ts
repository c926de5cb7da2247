import type { ReminderError, RemindersErrorReason } from '@chukta/core';

const causes: Record<ReminderError, string> = {
  'refused-temporarily': 'The mail server was busy. Try again later.',
  'refused-permanently': 'The address was refused. Check that it is right.',
  'outcome-unknown': 'We got no answer, so it may or may not have arrived.',
  'nothing-owed': 'It was paid before the reminder went out.',
  'no-contact': 'The customer had no contact to send it to.',
};

export const reminders = {
  remind: 'Remind',
  remindLabel: 'Remind {{customer}} about {{number}}',
  sheetTitle: 'Remind {{customer}}',
  weekUsage: '{{used}} of {{limit}} reminders used this week',
  loadFailed: 'Couldn’t load the contacts',
  recipient: 'To {{address}}',
  noBankDetails: 'The message has no bank details.',
  unallocatedWarning: '{{amount}} from this customer isn’t assigned to an invoice. Check that they still owe this.',
  booksWarning: 'This customer’s balance differs from your books. Check it before you send.',
  sendEmail: 'Send e-mail',
  outboxTitle: 'Reminder for {{number}}',
  queuedOffline: 'We’ll send it when you’re back online.',
  capTitle: 'Send another this week?',
  capMessage: '{{customer}} has already had {{used}} reminders this week, and your limit is {{limit}}.',
  capConfirm: 'Send anyway',
  noContact: 'There’s no e-mail address for this customer yet. Add one to send the reminder.',
  saveContact: 'Save and continue',
  history: 'Reminders for this invoice',
  sentToday: 'Sent today',
  failedRetry: 'Failed · Retry',
  status: { Queued: 'Queued', Sent: 'Sent', Delivered: 'Delivered', Failed: 'Failed', Skipped: 'Skipped' },
  channels: { Email: 'E-mail', SMS: 'SMS', WhatsApp: 'WhatsApp', Call: 'Voice call' },
  causes,
};

export const remindersErrors: Record<RemindersErrorReason, string> = {
  'nothing-owed': 'Nothing is owed on this any more, so no reminder was sent.',
  'no-contact': 'This customer has no contact to send it to.',
  'channel-unavailable': 'That way of sending isn’t set up.',
  'weekly-cap-reached': 'This customer has had their {{limit}} reminders for the week.',
  'daily-limit-reached': 'You’ve reached the limit of {{limit}} messages a day.',
};
