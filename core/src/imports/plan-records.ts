import { isEqual, partition } from 'es-toolkit';

import type { Account } from '../accounts/account';
import type { Invoice, InvoiceInput } from '../entities/invoice';
import type { Payment, PaymentInput } from '../entities/payment';
import { isBalancingAdjustment } from './balancing-adjustment';
import type { CustomerImport } from './customer-imports';
import { isReportCredit } from './record-keys';
import { isUnlisted, type SheetFacts } from './sheet-facts';
import { pairInvoices, pairPayments } from './stored-records';

export interface ImportRules extends SheetFacts {
  shouldSettleUnlisted: boolean;
}

type StoredRecords = Pick<Account, 'invoices' | 'payments'>;

interface RecordPlan<Input> {
  /** The records that are new or differ from the stored ones. */
  written: Input[];
  deletedIds: string[];
}

export function planInvoices(
  file: CustomerImport,
  account: StoredRecords,
  rules: ImportRules,
): RecordPlan<InvoiceInput> & { unlisted: Invoice[] } {
  const pairs = pairInvoices(file.invoices, account.invoices, rules);
  const paired = new Set(pairs.values());
  const absent = account.invoices.filter((stored) => !paired.has(stored) && stored.externalRef !== null);
  const isWithdrawn = ({ externalRef }: Invoice): boolean => file.withdrawnRefs.has(externalRef ?? '');
  const unlisted = absent.filter((stored) => !stored.isVoid && !isWithdrawn(stored) && isUnlisted(stored, rules));
  const sameDayPaymentIds = account.payments
    .filter(
      (payment) => payment.externalRef === null && payment.date === rules.fileDate && !isBalancingAdjustment(payment),
    )
    .map(({ id }) => id);

  const listed = file.invoices.flatMap((invoice) => {
    const statedBalance = invoice.statedBalance && { ...invoice.statedBalance, sameDayPaymentIds };
    const record = { ...invoice, customerId: file.customer.id, ...(statedBalance && { statedBalance }) };
    const stored = pairs.get(invoice);
    return stored ? omitUnchanged(mergeInvoice(record, stored, rules), stored) : record;
  });
  const settled = unlisted.map((stored) => ({
    ...stored,
    statedBalance: { amount: 0, date: rules.fileDate, sameDayPaymentIds },
  }));
  return {
    written: rules.shouldSettleUnlisted ? [...listed, ...settled] : listed,
    deletedIds: absent.filter(isWithdrawn).map(({ id }) => id),
    unlisted,
  };
}

/** Keeps what the file does not know, what a newer file said, and a user's voiding. */
function mergeInvoice(invoice: InvoiceInput, stored: Invoice, rules: ImportRules): InvoiceInput {
  const { statedBalance } = stored;
  if (statedBalance && statedBalance.date > rules.fileDate) return stored;

  const isRestated =
    statedBalance?.date === invoice.statedBalance?.date && statedBalance?.amount === invoice.statedBalance?.amount;
  return {
    ...invoice,
    id: stored.id,
    isVoid: invoice.isVoid || stored.isVoid,
    ...(invoice.isDueDateDefault && { dueDate: stored.dueDate, isDueDateDefault: stored.isDueDateDefault }),
    ...(!rules.hasInvoiceTotals &&
      stored.currency === invoice.currency && { amount: Math.max(invoice.amount, stored.amount) }),
    ...(statedBalance && isRestated && { statedBalance }),
  };
}

export function planPayments(
  file: CustomerImport,
  account: StoredRecords,
  rules: ImportRules,
): RecordPlan<PaymentInput> {
  const pairs = pairPayments(file.payments, account.payments, rules);
  const paired = new Set(pairs.values());
  const absent = account.payments.filter((stored) => !paired.has(stored));
  const listed = file.payments.flatMap((payment) => {
    const record = { ...payment, customerId: file.customer.id };
    const stored = pairs.get(payment);
    return stored ? omitUnchanged(mergePayment(record, stored), stored) : record;
  });

  // A credit that an outstanding report no longer lists has been applied to a bill.
  const isCovered =
    rules.isOutstandingReport && (rules.shouldSettleUnlisted || file.invoices.length + file.payments.length > 0);
  const applied = absent.filter(({ unusedAmount, date }) => isCovered && unusedAmount && date <= rules.fileDate);
  const [reportCredits, realPayments] = partition(applied, isReportCredit);
  const withdrawn = absent.filter(({ externalRef }) => file.withdrawnRefs.has(externalRef ?? ''));
  return {
    written: [...listed, ...realPayments.map((stored) => ({ ...stored, unusedAmount: 0 }))],
    deletedIds: [...reportCredits, ...withdrawn].map(({ id }) => id),
  };
}

function mergePayment(payment: PaymentInput, stored: Payment): PaymentInput {
  if (isReportCredit(payment) && !isReportCredit(stored)) return { ...stored, unusedAmount: payment.amount };
  return {
    ...payment,
    id: stored.id,
    reference: payment.reference ?? stored.reference,
    invoiceRefs: payment.invoiceRefs.length > 0 ? payment.invoiceRefs : stored.invoiceRefs,
  };
}

function omitUnchanged<Input extends object>(record: Input, stored: Input): Input[] {
  return isEqual({ ...stored, ...record }, stored) ? [] : [record];
}
