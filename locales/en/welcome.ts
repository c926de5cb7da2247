export const welcome = {
  headline: 'Know who owes you.\nGet paid sooner.',
  pitch: 'Link your accounts once. Chukta shows every late invoice and helps you follow it up.',
  overdueTitle: '₹86,400 overdue',
  overdueDetail: 'Invoice 2240 · 12 days late',
  remindedTitle: 'Reminder delivered',
  remindedDetail: 'Monday, 9:00 am',
  receivedTitle: '₹86,400 received',
  receivedDetail: 'Matched to invoice 2240',
};
