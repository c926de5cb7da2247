import type { Language } from '../entities/language';
import type { Amount } from '../money/amounts';
import { findNumberUnit, type UnitLabels } from '../money/format';
import { MESSAGE_WORDINGS, type Noun } from './message-wording';

/** Formats for text-to-speech: `1 lakh 42 thousand 500 rupees and 50 paise`. */
export function formatSpokenMoney(amount: Amount, currency: string, language: Language): string {
  const { and, spoken } = MESSAGE_WORDINGS[language];
  const nouns = spoken.currencyNouns[currency];
  if (!nouns) return `${amount / 100} ${spellCharacters(currency)}`;

  const counts: [number, Noun][] = [
    [Math.floor(amount / 100), nouns.major],
    [amount % 100, nouns.minor],
  ];
  return counts
    .filter(([count]) => count > 0)
    .map(
      ([count, [singular, plural]]) =>
        `${formatSpokenNumber(count, currency, spoken.units)} ${count === 1 ? singular : plural}`,
    )
    .join(` ${and} `);
}

function formatSpokenNumber(value: number, currency: string, unitLabels: UnitLabels): string {
  const unit = findNumberUnit(value, currency);
  if (!unit) return String(value);
  const leadingText = `${formatSpokenNumber(Math.floor(value / unit.size), currency, unitLabels)} ${unitLabels[unit.name]}`;
  const remainder = value % unit.size;
  return remainder === 0 ? leadingText : `${leadingText} ${formatSpokenNumber(remainder, currency, unitLabels)}`;
}

/** Separates the characters, so that a code is not read as one large number. */
export function spellCharacters(code: string): string {
  return [...code].join(' ');
}
