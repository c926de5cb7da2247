import { getMonth } from '../dates/calendar-date';
import type { CustomerScore } from '../entities/customer-score';
import type { Invoice } from '../entities/invoice';
import type { Payment } from '../entities/payment';
import type { Totals } from '../entities/summary';
import { prorateAmount } from '../money/amounts';
import type { PaidInvoice } from './payment-history';
import { projectInvoice } from './projection';
import { getDaysToPay } from './score';
import { addToSums, createEmptyTotals } from './totals';

interface SettledAccount {
  invoices: Invoice[];
  payments: Payment[];
  history: PaidInvoice[];
  score: CustomerScore;
}

/** Returns one customer's share of the company's summary. */
export function computeAccountTotals({ invoices, payments, history, score }: SettledAccount): Totals {
  const totals = createEmptyTotals();
  totals.customerCount = 1;
  totals.owingCustomerCount = invoices.some(({ isOpen }) => isOpen) ? 1 : 0;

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
  return totals;
}

function addInvoiceTurnover(totals: Totals, { kind, date, amountBase, isVoid }: Invoice): void {
  if (isVoid || amountBase === null) return;
  if (kind === 'Sale') addToSums(totals.salesByMonth, getMonth(date), amountBase);
  if (kind === 'Reversal') addToSums(totals.collectedByMonth, getMonth(date), -amountBase);
}

function addPaymentTurnover(totals: Totals, { kind, date, amountBase }: Payment): void {
  if (amountBase === null) return;
  if (kind === 'Receipt') addToSums(totals.collectedByMonth, getMonth(date), amountBase);
  if (kind === 'CreditNote') addToSums(totals.salesByMonth, getMonth(date), -amountBase);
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
