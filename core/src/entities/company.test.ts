import { expect, it } from 'vitest';

import { matchesCompanyName } from './company';

it.each([
  ["Builder's Hardware", true],
  [' builder’s  hardware ', true],
  ["Builder's", false],
  ['', false],
])('compares the typed name %j with "Builder\'s Hardware" as %s', (typedName, expected) => {
  expect(matchesCompanyName({ name: "Builder's Hardware" }, typedName)).toBe(expected);
});
