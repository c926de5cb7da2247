import { afterEach, describe, expect, it, vi } from 'vitest';

import { getCurrencyCode, parseAmount } from './amounts';
import { getDueDate, parseDate, parseDayNumber } from './dates';

describe('parseAmount', () => {
  it.each([
    ['-10000.00', -10000_00, null, -10000_00],
    ['1.15', 1_15, null, 1_15],
    ['', 0, null, 0],
    ['-$250.00 @ ₹ 83.125/$ = -₹ 20781.25', -250_00, '$', -20781_25],
    ['-$ 20.00 @ I₹ 83/$  = -I₹ 1660.00', -20_00, '$', -1660_00],
    ['€10.00 @ Rs. 90/€ = Rs. 900.00', 10_00, '€', 900_00],
    ['$10.00 @ ? 83/$ = ? 830.00', 10_00, '$', 830_00],
    ['$0.00 @ ₹ /$ = ₹ 0.00', 0, '$', 0],
  ])('reads "%s"', (text, value, symbol, baseValue) => {
    expect(parseAmount(text)).toEqual({ value, symbol, baseValue });
  });

  it.each(['1.000,50', 'ten', '$100.00', '100.00 Dr'])('refuses "%s"', (text) => {
    expect(() => parseAmount(text)).toThrow(`"${text}" is not an amount`);
  });
});

describe('getCurrencyCode', () => {
  it.each([
    ['$', 'USD'],
    ['£', 'GBP'],
    ['aed', 'AED'],
  ])('maps %s to %s', (symbol, expected) => {
    expect(getCurrencyCode(symbol)).toBe(expected);
  });

  it('refuses a symbol that it does not know', () => {
    expect(() => getCurrencyCode('kr')).toThrow('The currency "kr" is unknown');
  });
});

describe('dates', () => {
  afterEach(() => vi.unstubAllEnvs());

  it.each(['America/Los_Angeles', 'Asia/Kolkata', 'Pacific/Kiritimati'])('are the same under TZ %s', (timeZone) => {
    vi.stubEnv('TZ', timeZone);

    expect([parseDate('20260401'), getDueDate('2026-03-01', '1 Months')]).toEqual(['2026-04-01', '2026-04-01']);
  });

  it('refuses a day that the month lacks', () => {
    expect(() => parseDate('20260230')).toThrow('"20260230" is not a date');
  });

  it('reads a day number', () => {
    expect(parseDayNumber('46112')).toBe('2026-04-01');
  });
});

describe('getDueDate', () => {
  it.each([
    ['30 Days', '2026-03-02'],
    ['30', '2026-03-02'],
    ['2 Weeks', '2026-02-14'],
    ['1 Months', '2026-02-28'],
    ['1 Years', '2027-01-31'],
    ['5-Mar-26', '2026-03-05'],
    ['31-Mar-2026', '2026-03-31'],
    ['', undefined],
  ])('gives "%s" from 31 January as %s', (creditPeriod, expected) => {
    expect(getDueDate('2026-01-31', creditPeriod)).toBe(expected);
  });

  it('refuses a period that it does not know', () => {
    expect(() => getDueDate('2026-01-31', 'Soon')).toThrow('"Soon" is not a credit period');
  });
});
