import { pick } from 'es-toolkit';

// Leaves only what Hermes has, and no date formatting at all, before the polyfills load.
Object.assign(globalThis, { Intl: pick(Intl, ['Collator', 'NumberFormat', 'getCanonicalLocales']) });
jest.requireActual('./intl-polyfills');

const { getDateInTimeZone, getWeekStart } = jest.requireActual<typeof import('@chukta/core')>('@chukta/core');
const { i18n } = jest.requireActual<typeof import('@/locales/i18n')>('@/locales/i18n');

it('gives the date in Asia/Kolkata', () => {
  expect(getDateInTimeZone('2027-01-07T18:30:00.000Z', 'Asia/Kolkata')).toBe('2027-01-08');
});

it('follows daylight saving', () => {
  expect(getWeekStart(new Date('2027-07-07T12:00:00Z'), 'America/New_York')).toBe('2027-07-05T04:00:00.000Z');
});

it('chooses plural forms', () => {
  expect([1, 2].map((count) => i18n.t('common.days', { count }))).toEqual(['1 day', '2 days']);
});
