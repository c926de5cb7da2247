import { afterEach, describe, expect, it, vi } from 'vitest';

import { addDays, calendarDateSchema, countDaysBetween, formatCalendarDate } from './calendar-date';
import { getDateInTimeZone, timeZoneSchema } from './time-zone';

afterEach(() => vi.unstubAllEnvs());

describe.each(['America/Sao_Paulo', 'America/New_York', 'Pacific/Kiritimati'])('on a device in %s', (timeZone) => {
  it('formats a calendar date as that same day', () => {
    vi.stubEnv('TZ', timeZone);

    expect(formatCalendarDate('2026-11-20')).toBe('20 Nov 2026');
  });

  it('counts whole days across a daylight-saving change', () => {
    vi.stubEnv('TZ', timeZone);

    expect(countDaysBetween('2026-03-01', '2026-03-31')).toBe(30);
  });
});

it('adds days across a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

it.each(['2027-02-29', '08-01-2027', '0001-01-01'])('refuses the date %s', (date) => {
  expect(calendarDateSchema.safeParse(date).success).toBe(false);
});

it('gives the date in the company’s time zone', () => {
  expect(getDateInTimeZone('2027-01-07T18:30:00.000Z', 'Asia/Kolkata')).toBe('2027-01-08');
});

it('refuses an unknown time zone', () => {
  expect(timeZoneSchema.safeParse('Asia/Atlantis').success).toBe(false);
});
