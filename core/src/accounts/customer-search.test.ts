import { expect, it } from 'vitest';

import { getSearchTerm, listSearchTerms, matchesSearchText } from './customer-search';

it.each([
  ['Kaveri Hardware', 'HARD'],
  ['M/s. Kaveri (Pune)', 'pun'],
  ['श्री गणेश ट्रेडर्स', 'गणे'],
  ['New Om  Traders', 'om tra'],
  ['Southern Telecommunications Ltd', 'southern telecommunications l'],
])('stores a term by which "%s" is found as "%s"', (name, searchText) => {
  expect(listSearchTerms(name)).toContain(getSearchTerm(searchText));
});

it('does not match the middle of a word', () => {
  expect(matchesSearchText('Kaveri Hardware', 'ware')).toBe(false);
});

it('requires every typed word', () => {
  expect(matchesSearchText('Kaveri Hardware', 'kaveri st')).toBe(false);
});
