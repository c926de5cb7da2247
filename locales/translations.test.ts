import { flattenObject, mapValues, pickBy } from 'es-toolkit';

import * as en from './en';
import * as hi from './hi';

const englishTexts: Record<string, string> = flattenObject({ ...en });
const hindiTexts: Record<string, string> = flattenObject({ ...hi });

function listPlaceholders(text = '') {
  return text.match(/\{\{.*?\}\}/g)?.sort() ?? [];
}

it('has Hindi text for every English key', () => {
  expect(pickBy(englishTexts, (_text, key) => !hindiTexts[key])).toEqual({});
});

it('has no Hindi key that English lacks', () => {
  expect(pickBy(hindiTexts, (_text, key) => !englishTexts[key])).toEqual({});
});

it('has the same placeholders in both languages', () => {
  const expectedPlaceholders = mapValues(hindiTexts, (_text, key) => listPlaceholders(englishTexts[key]));

  expect(mapValues(hindiTexts, (text) => listPlaceholders(text))).toEqual(expectedPlaceholders);
});

it('has no Devanagari digit', () => {
  expect(pickBy(hindiTexts, (text) => /[०-९]/.test(text))).toEqual({});
});
