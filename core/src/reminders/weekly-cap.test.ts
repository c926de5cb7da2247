import { expect, it } from 'vitest';

import { countTowardCap, getWeekStart } from './weekly-cap';

it('starts the week on Monday in the company’s time zone', () => {
  expect(getWeekStart(new Date('2027-01-10T19:00:00Z'), 'Asia/Kolkata')).toBe('2027-01-10T18:30:00.000Z');
});

it('counts neither Failed nor Skipped reminders', () => {
  const statuses = ['Queued', 'Sent', 'Delivered', 'Failed', 'Skipped'] as const;

  expect(countTowardCap(statuses.map((status) => ({ status })))).toBe(3);
});
