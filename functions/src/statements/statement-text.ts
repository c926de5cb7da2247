// The figures and lines that the PDF and the page share.
import {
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
import { compact, mapValues } from 'es-toolkit';
import { WORDING } from './wording';

export interface LabeledText {
  label: string;
  text: string;
}

function hasAmount(sums: Sums): boolean {
  return Object.values(sums).some((amount) => amount !== 0);
}

export function formatSums(sums: Sums, { company }: Statement): string {
  return formatExactMoneyList(sums, company.baseCurrency);
}

/** Returns the figure that leads the statement. A negative balance is named as credit, without its sign. */
export function getHeadline(statement: Statement): LabeledText {
  const { balance } = statement.dues;
  const isInCredit = hasAmount(balance) && Object.values(balance).every((amount) => amount < 0);
  return isInCredit
    ? { label: WORDING.dues.inCredit, text: formatSums(mapValues(balance, Math.abs), statement) }
    : { label: WORDING.dues.balance, text: formatSums(balance, statement) };
}

/** Returns sentences on how much of the balance is asked for now, and how much is not. */
export function describeDues(statement: Statement): string[] {
  const { overdue, disputed } = statement.dues;
  return compact([
    hasAmount(overdue) ? WORDING.dues.overdue(formatSums(overdue, statement)) : WORDING.dues.nothingOverdue,
    hasAmount(disputed) && WORDING.dues.disputed(formatSums(disputed, statement)),
  ]);
}

/** Returns the lines that lead from the open invoices to the balance, which comes last. */
export function listTotalLines(statement: Statement): LabeledText[] {
  const { invoiced, credit, booksDifference, balance } = statement.dues;
  const corrections = [
    { label: WORDING.dues.credit, sums: credit },
    { label: WORDING.dues.booksDifference, sums: booksDifference },
  ].filter(({ sums }) => hasAmount(sums));
  return compact([
    corrections.length > 0 && { label: WORDING.invoices.heading, sums: invoiced },
    ...corrections,
    { label: WORDING.dues.balance, sums: balance },
  ]).map(({ label, sums }) => ({ label, text: formatSums(sums, statement) }));
}

/** Returns the oldest `maxCount` open invoices, with a note when there are none or more than that. */
export function listOldestInvoices(
  { openInvoices }: Statement,
  maxCount: number,
): { invoices: Invoice[]; note: string | null } {
  if (openInvoices.length === 0) return { invoices: [], note: WORDING.invoices.none };
  const note = openInvoices.length > maxCount ? WORDING.invoices.partial(maxCount, openInvoices.length) : null;
  return { invoices: openInvoices.slice(0, maxCount), note };
}

export function describeInvoiceStatus(
  invoice: Invoice,
  today: CalendarDate,
): { text: string; color: 'warning' | 'danger' | 'textSecondary' } {
  const daysLate = getDaysLate(invoice, today);
  if (invoice.dispute) return { text: WORDING.invoices.disputed, color: 'warning' };
  if (daysLate > 0) return { text: WORDING.invoices.late(daysLate), color: 'danger' };
  return { text: daysLate === 0 ? WORDING.invoices.dueToday : WORDING.invoices.notDue, color: 'textSecondary' };
}

export function listBankLines(bank: BankAccount): LabeledText[] {
  return compact([
    { label: WORDING.bank.accountName, text: bank.accountName },
    { label: WORDING.bank.accountNumber, text: bank.accountNumber ?? formatMaskedNumber(bank) },
    { label: isIfsc(bank.bankCode) ? WORDING.bank.ifsc : WORDING.bank.bankCode, text: bank.bankCode },
    bank.note ? { label: WORDING.bank.note, text: bank.note } : null,
  ]);
}
