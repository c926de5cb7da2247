import { expect, it } from 'vitest';

import { DEFAULT_SETTINGS } from '../entities/settings';
import { getNextRunAt, isInQuietHours } from './run-time';

function getNextRun(now: string, settings = {}) {
  return getNextRunAt(new Date(now), { ...DEFAULT_SETTINGS, ...settings });
}

it.each([
  ['19:59', false],
  ['20:00', true],
  ['00:30', true],
  ['08:59', true],
  ['09:00', false],
])('finds %s within quiet hours across midnight: %s', (time, isQuiet) => {
  expect(isInQuietHours(new Date(`2027-01-08T${time}+05:30`), DEFAULT_SETTINGS)).toBe(isQuiet);
});

it('has no quiet hours when they start as they end', () => {
  expect(isInQuietHours(new Date('2027-01-08T09:00+05:30'), { ...DEFAULT_SETTINGS, quietStart: '09:00' })).toBe(false);
});

it('waits for the end of quiet hours that cover 09:00', () => {
  expect(getNextRun('2027-01-08T09:00+05:30', { quietEnd: '10:30' })).toBe('2027-01-08T05:00:00.000Z');
});

it('keeps 09:00 across a daylight-saving change', () => {
  expect(getNextRun('2027-03-13T14:00Z', { timezone: 'America/New_York' })).toBe('2027-03-14T13:00:00.000Z');
});

it('meets 09:00 in a zone at :45', () => {
  expect(getNextRun('2027-01-08T00:00Z', { timezone: 'Asia/Kathmandu' })).toBe('2027-01-08T03:15:00.000Z');
});
