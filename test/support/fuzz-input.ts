import fc from 'fast-check';

/** Text that has broken readers of dates, amounts and markup, and names that every JavaScript object has. */
const FRAGMENTS = [
  ...['__proto__', 'constructor', 'toString', 'null', 'NaN', 'Infinity', '1e400', '-0', '0.005', '9'.repeat(400)],
  ...[
    '31/02/2026',
    '00000000',
    '99999999',
    '1-Jan-0001',
    '2026-13-45',
    '99999999999 Days',
    '(-)',
    '1,00,00',
    'Dr',
    '₹',
  ],
  ...['$ 1 @ ₹ 0/$ = ₹ 5', '<', '>', '</', '<![CDATA[', '<!--', '<!DOCTYPE a [<!ENTITY b "c">]>', '&b;', '&#4;'],
  ...['&#x110000;', '"', ',', ';', '\t', '\r', '\n', '\0', '\ufeff', '\ud800', '{', '}', '{bank}', '$&', '', ' '],
];

export const hostileTextArbitrary = fc.oneof(
  { weight: 6, arbitrary: fc.constantFrom(...FRAGMENTS) },
  { weight: 2, arbitrary: fc.string({ unit: 'binary' }) },
  { weight: 1, arbitrary: fc.constantFrom(...FRAGMENTS, '1', 'a', '1,', '<A>').map((text) => text.repeat(5000)) },
);

/** Replaces a few of the parts of `text` that `pattern`, which must be global, matches. */
export function replaceParts(text: string, pattern: RegExp): fc.Arbitrary<string> {
  const matches = [...text.matchAll(pattern)];
  const offsetArbitrary = fc.constantFrom(...matches.map(({ index }) => index));
  const replacementArbitrary = fc.oneof(hostileTextArbitrary, fc.constantFrom(...matches.map(([part]) => part)));
  return fc.array(fc.tuple(offsetArbitrary, replacementArbitrary), { minLength: 1, maxLength: 3 }).map((entries) => {
    const replacements = new Map(entries);
    return text.replace(pattern, (part, offset) => replacements.get(offset) ?? part);
  });
}

/** Overwrites a few bytes, and sometimes cuts off the end. */
export function corruptBytes(bytes: Uint8Array): fc.Arbitrary<Uint8Array> {
  const editsArbitrary = fc.array(fc.tuple(fc.nat(bytes.length - 1), fc.nat(255)), { maxLength: 4 });
  return fc.tuple(editsArbitrary, fc.nat(4 * bytes.length)).map(([edits, maxLength]) => {
    const result = Uint8Array.from(bytes);
    for (const [index, value] of edits) result[index] = value;
    return result.slice(0, maxLength);
  });
}
