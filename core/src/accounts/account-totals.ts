import { getMonth } from '../dates/calendar-date';
import type { CustomerScore } from '../entities/customer-score';
import type { Invoice } from '../entities/invoice';
import type { Payment } from '../entities/payment';
import type { Sums, Totals } from '../entities/summary';
import { prorateAmount } from '../money/amounts';
import { sumValues } from './overview';
import type { HistoryEntry } from './payment-history';
import { projectInvoice } from './projection';
import { getDaysToPay } from './score';
import { addToSums, createEmptyTotals } from './totals';

interface SettledAccount {
  invoices: Invoice[];
  payments: Payment[];
  history: HistoryEntry[];
  score: CustomerScore;
  hasContact: boolean;
}

/** Returns one customer's share of the company's summary. */
export function computeAccountTotals({ invoices, payments, history, score, hasContact }: SettledAccount): Totals {
  const totals = createEmptyTotals();
  totals.customerCount = 1;
  totals.owingCustomerCount = invoices.some(({ isOpen }) => isOpen) ? 1 : 0;
  if (totals.owingCustomerCount > 0 && !hasContact) totals.unreachableCustomerCount = 1;

  for (const invoice of invoices) {
    addInvoiceTurnover(totals, invoice);
    if (invoice.isOpen) addOpenInvoice(totals, invoice, score);
  }
  for (const payment of payments) {
    addPaymentTurnover(totals, payment);
    if (payment.isUnmatched) addUnmatchedPayment(totals, payment);
  }
  for (const invoice of history) {
    addToSums(totals.daysToPayByMonth, getMonth(invoice.paidDate), getDaysToPay(invoice));
    addToSums(totals.paidCountByMonth, getMonth(invoice.paidDate), 1);
  }
  if (score.grade) {
    addToSums(totals.customerCountByGrade, score.grade, 1);
    addToSums(totals.balanceByGrade, score.grade, sumValues(totals.balanceByDueDate));
  }
  return totals;
}

/** Returns the share of those totals that open disputed invoices make up, or null without any. */
export function computeDisputedTotals(invoices: Invoice[], score: CustomerScore): Totals | null {
  const disputedInvoices = invoices.filter(({ isOpen, dispute }) => isOpen && dispute);
  if (disputedInvoices.length === 0) return null;
  const totals = createEmptyTotals();
  for (const invoice of disputedInvoices) addOpenInvoice(totals, invoice, score);
  return totals;
}

function addInvoiceTurnover(totals: Totals, invoice: Invoice): void {
  if (invoice.isVoid) return;
  if (invoice.kind === 'Sale') addTurnover(totals.salesByMonth, totals.unconvertedSales, invoice, 1);
  if (invoice.kind === 'Reversal') addTurnover(totals.collectedByMonth, totals.unconvertedCollections, invoice, -1);
}

function addPaymentTurnover(totals: Totals, payment: Payment): void {
  if (payment.kind === 'Receipt') addTurnover(totals.collectedByMonth, totals.unconvertedCollections, payment, 1);
  if (payment.kind === 'CreditNote') addTurnover(totals.salesByMonth, totals.unconvertedSales, payment, -1);
}

function addTurnover(
  sumsByMonth: Sums,
  unconvertedSums: Record<string, Sums>,
  { date, amount, amountBase, currency }: Invoice | Payment,
  sign: 1 | -1,
): void {
  if (amountBase === null) addToSums((unconvertedSums[currency] ??= {}), getMonth(date), sign * amount);
  else addToSums(sumsByMonth, getMonth(date), sign * amountBase);
}

function addOpenInvoice(totals: Totals, invoice: Invoice, score: CustomerScore): void {
  addToSums(totals.openCountByDueDate, invoice.dueDate, 1);
  if (invoice.balanceBase === null) {
    addToSums((totals.unconvertedBalances[invoice.currency] ??= {}), invoice.dueDate, invoice.balance);
    return;
  }
  const projection = projectInvoice(invoice, score);
  addToSums(totals.balanceByDueDate, invoice.dueDate, invoice.balanceBase);
  addToSums(totals.projectedByDate, projection.date, projection.amount);
}

function addUnmatchedPayment(totals: Totals, payment: Payment): void {
  totals.unmatchedPaymentCount += 1;
  if (payment.amountBase === null) addToSums(totals.unconvertedCreditByCurrency, payment.currency, payment.unallocated);
  else totals.unallocated += prorateAmount(payment.amountBase, payment.unallocated, payment.amount);
}
