import { expect, it } from 'vitest';

import { formatDateInLanguage } from './date-locales';

it.each([
  ['2027-01-08', '8 जन॰ 2027'],
  ['2027-06-08', '8 जून 2027'],
])('formats %s in Hindi as %s', (date, expectedText) => {
  expect(formatDateInLanguage(date, 'hi')).toBe(expectedText);
});
