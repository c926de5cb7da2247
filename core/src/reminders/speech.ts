import type { Amount } from '../money/amounts';

type NumberUnit = [size: number, name: string];

const INDIAN_UNITS: NumberUnit[] = [
  [1_00_00_000, 'crore'],
  [1_00_000, 'lakh'],
  [1_000, 'thousand'],
];
const WESTERN_UNITS: NumberUnit[] = [
  [1_000_000_000, 'billion'],
  [1_000_000, 'million'],
  [1_000, 'thousand'],
];

type Noun = [singular: string, plural: string];

const CENT: Noun = ['cent', 'cents'];
const CURRENCY_NOUNS: Record<string, { major: Noun; minor: Noun }> = {
  INR: { major: ['rupee', 'rupees'], minor: ['paisa', 'paise'] },
  USD: { major: ['US dollar', 'US dollars'], minor: CENT },
  EUR: { major: ['euro', 'euros'], minor: CENT },
  GBP: { major: ['pound', 'pounds'], minor: ['penny', 'pence'] },
  AED: { major: ['dirham', 'dirhams'], minor: ['fils', 'fils'] },
  AUD: { major: ['Australian dollar', 'Australian dollars'], minor: CENT },
  CAD: { major: ['Canadian dollar', 'Canadian dollars'], minor: CENT },
  SGD: { major: ['Singapore dollar', 'Singapore dollars'], minor: CENT },
};

/** Formats for text-to-speech: `1 lakh 42 thousand 500 rupees and 50 paise`. */
export function formatSpokenMoney(amount: Amount, currency: string): string {
  const nouns = CURRENCY_NOUNS[currency];
  if (!nouns) return `${amount / 100} ${spellCharacters(currency)}`;

  const units = currency === 'INR' ? INDIAN_UNITS : WESTERN_UNITS;
  const counts: [number, Noun][] = [
    [Math.floor(amount / 100), nouns.major],
    [amount % 100, nouns.minor],
  ];
  return counts
    .filter(([count]) => count > 0)
    .map(([count, [singular, plural]]) => `${formatSpokenNumber(count, units)} ${count === 1 ? singular : plural}`)
    .join(' and ');
}

function formatSpokenNumber(value: number, units: NumberUnit[]): string {
  const unit = units.find(([size]) => value >= size);
  if (!unit) return String(value);
  const [size, name] = unit;
  const leadingText = `${formatSpokenNumber(Math.floor(value / size), units)} ${name}`;
  return value % size === 0 ? leadingText : `${leadingText} ${formatSpokenNumber(value % size, units)}`;
}

/** Separates the characters, so that a code is not read as one large number. */
export function spellCharacters(code: string): string {
  return [...code].join(' ');
}
