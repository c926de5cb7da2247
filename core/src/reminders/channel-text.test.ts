import { expect, it } from 'vitest';

import { LANGUAGES } from '../entities/language';
import { listDefaultTemplates } from './default-templates';
import { countSmsSegments } from './sms-segments';
import { formatSpokenMoney } from './speech';
import { findTemplateError } from './template-errors';

it.each([
  ['a', 160, 1],
  ['a', 161, 2],
  ['a', 307, 3],
  ['€', 81, 2],
  ['₹', 70, 1],
  ['क', 150, 3],
])('sends %s × %i in %i segments', (character, length, expectedCount) => {
  expect(countSmsSegments(character.repeat(length))).toBe(expectedCount);
});

it.each([
  [1_42_500_50, 'INR', '1 lakh 42 thousand 500 rupees and 50 paise'],
  [2_00_00_000_00, 'INR', '2 crore rupees'],
  [1_00, 'INR', '1 rupee'],
  [1_200_000_01, 'USD', '1 million 200 thousand US dollars and 1 cent'],
  [90_50, 'CHF', '90.5 C H F'],
])('speaks %i %s as %s', (amount, currency, expectedText) => {
  expect(formatSpokenMoney(amount, currency, 'en')).toBe(expectedText);
});

it.each(['{name}', '{Amount}', '{{amount}}'])('names the unknown placeholder %s', (placeholder) => {
  expect(findTemplateError(`Dear {customer}, ${placeholder}`, 'Email')?.parameters).toEqual({ placeholder });
});

it.each([
  ['SMS', 480],
  ['Email', 1000],
] as const)('limits a template for %s to %i characters', (channel, limit) => {
  const reasons = [limit, limit + 1].map((length) => findTemplateError('a'.repeat(length), channel)?.reason);

  expect(reasons).toEqual([undefined, 'template-too-long']);
});

it('accepts every default template', () => {
  expect(
    LANGUAGES.flatMap(listDefaultTemplates).filter(({ body, channel }) => findTemplateError(body, channel)),
  ).toEqual([]);
});
