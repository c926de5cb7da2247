import { compact } from 'es-toolkit';

import type { BankDetail } from '../entities/bank-detail';
import type { Language } from '../entities/language';
import type { Channel } from '../entities/reminder';
import { MESSAGE_WORDINGS } from './message-wording';
import { spellCharacters } from './speech';

const IFSC_PATTERN = /^[A-Z]{4}0[A-Z\d]{6}$/;

export interface BankAccount extends BankDetail {
  /** Only delivery has it. A preview shows the last four digits. */
  accountNumber?: string;
}

export function formatMaskedNumber({ lastFourDigits }: BankDetail): string {
  return `••••${lastFourDigits}`;
}

export function isIfsc(bankCode: string): boolean {
  return IFSC_PATTERN.test(bankCode);
}

/** Returns the value of `{bank}`. */
export function formatBankText(bank: BankAccount, channel: Channel, language: Language): string {
  const wording = MESSAGE_WORDINGS[language];
  const formatCode = (code: string): string => (channel === 'Call' ? spellCharacters(code) : code);
  const number = bank.accountNumber ? formatCode(bank.accountNumber) : formatMaskedNumber(bank);
  return compact([
    bank.accountName,
    `${channel === 'Call' ? wording.spoken.accountNumber : wording.accountNumber} ${number}`,
    `${isIfsc(bank.bankCode) ? 'IFSC' : wording.bankCode} ${formatCode(bank.bankCode)}`,
    bank.note?.replace(/\.$/, ''),
  ]).join(', ');
}
