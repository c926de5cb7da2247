import { sum } from 'es-toolkit';

import { settlePromise } from '../chasing/promises';
import { electPrimaryContacts } from '../contacts/contact-list';
import { addDays, getLaterDate } from '../dates/calendar-date';
import type { Allocation } from '../entities/allocation';
import { isUsableContact } from '../entities/contact';
import type { Invoice } from '../entities/invoice';
import type { Payment } from '../entities/payment';
import { matchAccount } from '../imports/stated-balances';
import { retainAllocations } from '../matching/allocate-payments';
import { getInitialBalances } from '../matching/allocation-tracker';
import { convertToBase } from '../money/conversion';
import type { AccountContext, AccountDraft, ReconciledAccount } from './account';
import { computeAccountTotals, computeDisputedTotals } from './account-totals';
import { listSearchTerms, normalizeName } from './customer-search';
import { listHistoryEntries, setHistoryDates } from './payment-history';
import { computePaymentTrend, computeScore } from './score';

/**
 * Derives an account's allocations, balances, statuses, score and totals from its records.
 * With `shouldMatch` false, `draft.allocations` stay as they are and none is added.
 */
export function reconcileAccount(draft: AccountDraft, context: AccountContext, shouldMatch = true): ReconciledAccount {
  // Each record is copied once and completed in place, since further copies make a large account's garbage collection slow.
  const invoices = draft.invoices.map((invoice) => resetInvoice(invoice, draft.customer.name, context));
  const matchingInput = {
    invoices,
    payments: draft.payments.map((payment) => resetPayment(payment, draft.customer.name, context)),
    allocations: draft.allocations,
  };
  const { payments, allocations } = shouldMatch
    ? matchAccount(matchingInput, context.baseCurrency)
    : { ...matchingInput, allocations: retainAllocations(matchingInput, context.baseCurrency) };
  settleInvoices(invoices, allocations);
  settlePayments(payments, allocations);
  setHistoryDates({ invoices, payments, allocations });

  const history = listHistoryEntries(invoices);
  const score = computeScore(draft.customer.id, invoices, history, context.today);
  const contacts = electPrimaryContacts(draft.contacts);
  const hasContact = contacts.some(isUsableContact);
  const totals = computeAccountTotals({ invoices, payments, history, score, hasContact });
  const customer = {
    automationPaused: false,
    ...draft.customer,
    companyId: context.companyId,
    normalizedName: normalizeName(draft.customer.name),
    searchTerms: listSearchTerms(draft.customer.name),
    hasContact,
    balance: sum(Object.values(totals.balanceByDueDate)),
    oldestDueDate: Object.keys(totals.openCountByDueDate).sort()[0] ?? null,
    grade: score.grade,
    ...computePaymentTrend(history),
    ...settlePromise(draft.customer, { invoices, payments, baseCurrency: context.baseCurrency }, totals),
    totals,
    disputedTotals: computeDisputedTotals(invoices, score),
    isReconciling: false,
  };
  return { customer, contacts, invoices, payments, allocations, score };
}

/** Returns the invoice as it stands before any allocation. */
function resetInvoice(draft: AccountDraft['invoices'][number], customerName: string, context: AccountContext): Invoice {
  const amountBase = convertToBase(draft, context.baseCurrency, context.rates);
  const { balance, balanceBase } = getInitialBalances({ amount: draft.amount, amountBase, isVoid: draft.isVoid });
  // V8 adds fields many times slower to an object that begins with a spread.
  return {
    companyId: context.companyId,
    ...draft,
    customerName,
    dueDate: draft.isDueDateDefault ? addDays(draft.date, context.defaultCreditDays) : draft.dueDate,
    amountBase,
    balance,
    balanceBase,
    status: 'Open',
    isOpen: true,
    paidDate: null,
    historyDate: null,
  };
}

/** Returns the payment as it stands before any allocation. */
function resetPayment(draft: AccountDraft['payments'][number], customerName: string, context: AccountContext): Payment {
  return {
    companyId: context.companyId,
    ...draft,
    customerName,
    matchMode: draft.matchMode ?? 'Auto',
    amountBase: convertToBase(draft, context.baseCurrency, context.rates),
    unallocated: draft.amount,
    isUnmatched: true,
  };
}

function settleInvoices(invoices: Invoice[], allocations: Allocation[]): void {
  const invoicesById = indexById(invoices);
  for (const { invoiceId, invoiceAmount, invoiceAmountBase, date } of allocations) {
    const invoice = invoicesById.get(invoiceId) as Invoice;
    invoice.balance -= invoiceAmount;
    if (invoice.balanceBase !== null) invoice.balanceBase -= invoiceAmountBase ?? 0;
    invoice.paidDate = getLaterDate(invoice.paidDate ?? date, date);
  }
  for (const invoice of invoices) {
    invoice.status = getInvoiceStatus(invoice);
    invoice.isOpen = invoice.balance > 0;
    invoice.paidDate = invoice.status === 'Paid' ? (invoice.paidDate ?? invoice.date) : null;
  }
}

function getInvoiceStatus({ isVoid, balance, amount }: Invoice): Invoice['status'] {
  if (isVoid) return 'Void';
  if (balance === 0) return 'Paid';
  return balance < amount ? 'PartPaid' : 'Open';
}

function settlePayments(payments: Payment[], allocations: Allocation[]): void {
  const paymentsById = indexById(payments);
  for (const { paymentId, amount } of allocations) (paymentsById.get(paymentId) as Payment).unallocated -= amount;
  for (const payment of payments) payment.isUnmatched = payment.unallocated > 0;
}

function indexById<T extends { id: string }>(records: T[]): Map<string, T> {
  return new Map(records.map((record) => [record.id, record]));
}
