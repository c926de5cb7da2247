import fc from 'fast-check';
import { expect, it } from 'vitest';

import { hostileTextArbitrary } from '@/test/support/fuzz-input';

import { LANGUAGES } from '../entities/language';
import { CHANNELS } from '../entities/reminder';
import { MAX_AMOUNT } from '../money/amounts';
import { composeMessage } from './compose-message';
import { joinMessageParts, PLACEHOLDERS, renderTemplate, type PlaceholderValues } from './template';
import { findTemplateError } from './template-errors';

const channelArbitrary = fc.constantFrom(...CHANNELS);
const bodyArbitrary = fc
  .array(fc.oneof(hostileTextArbitrary, fc.constantFrom('{', '}', '\n', ...PLACEHOLDERS.map((name) => `{${name}}`))))
  .map((parts) => parts.join(''));

function buildValues(getValue: (name: string) => string) {
  return Object.fromEntries(PLACEHOLDERS.map((name) => [name, getValue(name)])) as PlaceholderValues;
}

it('accepts any template or names its error', () => {
  fc.assert(
    fc.property(bodyArbitrary, channelArbitrary, (body, channel) => {
      expect([undefined, 'template-too-long', 'placeholder-unknown']).toContain(
        findTemplateError(body, channel)?.reason,
      );
    }),
  );
});

it('keeps all the text around the placeholders of any template', () => {
  const values = buildValues((name) => `{${name}}`);
  fc.assert(
    fc.property(bodyArbitrary, (body) => {
      expect(joinMessageParts(renderTemplate(body, values))).toBe(body.trim());
    }),
  );
});

it('keeps any value as text', () => {
  fc.assert(
    fc.property(bodyArbitrary, (value) => {
      const values = buildValues(() => value);

      expect(joinMessageParts(renderTemplate('Dear {customer}.', values))).toBe(`Dear ${value}.`);
    }),
  );
});

it('composes a signed message from any template, name and invoices', () => {
  const invoiceArbitrary = fc.record({
    number: hostileTextArbitrary,
    dueDate: fc.constantFrom('1950-01-01', '2028-02-29', '2099-12-31'),
    balance: fc.integer({ min: 1, max: MAX_AMOUNT }),
    currency: fc.constantFrom('INR', 'USD', 'JPY', 'KWD', 'ZZZ'),
  });
  const contentArbitrary = fc.record({
    language: fc.constantFrom(...LANGUAGES),
    channel: channelArbitrary,
    templateBody: bodyArbitrary,
    customerName: hostileTextArbitrary.map((text) => text.slice(0, 200)),
    invoices: fc.array(invoiceArbitrary, { minLength: 1 }),
  });

  fc.assert(
    fc.property(contentArbitrary, (content) => {
      const { parts } = composeMessage({ ...content, companyName: 'Meridian Traders', bank: null });

      expect(parts.at(-1)?.text).toContain('Meridian Traders');
    }),
  );
});
