// The figures and lines that the PDF and the page share.
import {
  formatExactMoney,
  formatExactMoneyList,
  formatMaskedNumber,
  getDaysLate,
  isIfsc,
  type BankAccount,
  type CalendarDate,
  type Invoice,
  type Statement,
  type Sums,
} from '@chukta/core';
import { compact, mapValues, sortBy } from 'es-toolkit';

import { WORDINGS, type Wording } from './wording';

export interface LabeledText {
  label: string;
  text: string;
}

function hasAmount(sums: Sums): boolean {
  return Object.values(sums).some((amount) => amount !== 0);
}

/** Returns one line for each currency, the base currency first. Without any amount it gives zero. */
export function formatSums(sums: Sums, { company: { baseCurrency } }: Statement): string {
  const entries = Object.entries(sums).filter(([, amount]) => amount !== 0);
  const lines = sortBy(entries, [([currency]) => (currency === baseCurrency ? '' : currency)]).map(
    ([currency, amount]) => formatExactMoney(amount, currency),
  );
  return lines.join('\n') || formatExactMoney(0, baseCurrency);
}

/** Returns the figure that leads the statement. A negative balance is named as credit, without its sign. */
export function getHeadline(statement: Statement): LabeledText {
  const wording = WORDINGS[statement.language];
  const { balance } = statement.dues;
  const isInCredit = hasAmount(balance) && Object.values(balance).every((amount) => amount < 0);
  return isInCredit
    ? { label: wording.dues.inCredit, text: formatSums(mapValues(balance, Math.abs), statement) }
    : { label: wording.dues.balance, text: formatSums(balance, statement) };
}

/** Returns sentences on how much of the balance is asked for now, and how much is not. */
export function describeDues(statement: Statement): string[] {
  const wording = WORDINGS[statement.language];
  const { overdue, disputed } = statement.dues;
  const { baseCurrency } = statement.company;
  return compact([
    hasAmount(overdue)
      ? wording.dues.overdue(formatExactMoneyList(overdue, baseCurrency))
      : wording.dues.nothingOverdue,
    hasAmount(disputed) && wording.dues.disputed(formatExactMoneyList(disputed, baseCurrency)),
  ]);
}

/** Returns the lines that lead from the open invoices to the balance, which comes last. */
export function listTotalLines(statement: Statement): LabeledText[] {
  const wording = WORDINGS[statement.language];
  const { invoiced, credit, booksDifference, balance } = statement.dues;
  const corrections = [
    { label: wording.dues.credit, sums: credit },
    { label: wording.dues.booksDifference, sums: booksDifference },
  ].filter(({ sums }) => hasAmount(sums));
  return compact([
    corrections.length > 0 && { label: wording.invoices.heading, sums: invoiced },
    ...corrections,
    { label: wording.dues.balance, sums: balance },
  ]).map(({ label, sums }) => ({ label, text: formatSums(sums, statement) }));
}

/** Returns the oldest `maxCount` open invoices, with a note when there are none or more than that. */
export function listOldestInvoices(
  { openInvoices, language }: Statement,
  maxCount: number,
): { invoices: Invoice[]; note: string | null } {
  const wording = WORDINGS[language];
  if (openInvoices.length === 0) return { invoices: [], note: wording.invoices.none };
  const note = openInvoices.length > maxCount ? wording.invoices.partial(maxCount, openInvoices.length) : null;
  return { invoices: openInvoices.slice(0, maxCount), note };
}

export function describeInvoiceStatus(
  invoice: Invoice,
  today: CalendarDate,
  wording: Wording,
): { text: string; color: 'warning' | 'danger' | 'textSecondary' } {
  const daysLate = getDaysLate(invoice, today);
  if (invoice.dispute) return { text: wording.invoices.disputed, color: 'warning' };
  if (daysLate > 0) return { text: wording.invoices.late(daysLate), color: 'danger' };
  return { text: daysLate === 0 ? wording.invoices.dueToday : wording.invoices.notDue, color: 'textSecondary' };
}

export function listBankLines(bank: BankAccount, wording: Wording): LabeledText[] {
  return compact([
    { label: wording.bank.accountName, text: bank.accountName },
    { label: wording.bank.accountNumber, text: bank.accountNumber ?? formatMaskedNumber(bank) },
    { label: isIfsc(bank.bankCode) ? wording.bank.ifsc : wording.bank.bankCode, text: bank.bankCode },
    bank.note ? { label: wording.bank.note, text: bank.note } : null,
  ]);
}
