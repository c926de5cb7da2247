import { groupBy, sum, sumBy } from 'es-toolkit';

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
import { addHistoryDates, getPaymentHistory } from './payment-history';
import { computePaymentTrend, computeScore } from './score';

/**
 * Derives an account's allocations, balances, statuses, score and totals from its records.
 * With `shouldMatch` false, `draft.allocations` stay as they are and none is added.
 */
export function reconcileAccount(draft: AccountDraft, context: AccountContext, shouldMatch = true): ReconciledAccount {
  const matchingInput = {
    invoices: draft.invoices.map((invoice) => resetInvoice(invoice, draft.customer.name, context)),
    payments: draft.payments.map((payment) => resetPayment(payment, draft.customer.name, context)),
    allocations: draft.allocations,
  };
  const { payments: matchedPayments, allocations } = shouldMatch
    ? matchAccount(matchingInput, context.baseCurrency)
    : { ...matchingInput, allocations: retainAllocations(matchingInput, context.baseCurrency) };

  const allocationsByInvoiceId = groupBy(allocations, ({ invoiceId }) => invoiceId);
  const allocationsByPaymentId = groupBy(allocations, ({ paymentId }) => paymentId);
  const invoices = matchingInput.invoices.map((invoice) => settleInvoice(invoice, allocationsByInvoiceId[invoice.id]));
  const payments = matchedPayments.map((payment) => settlePayment(payment, allocationsByPaymentId[payment.id]));

  const history = getPaymentHistory({ invoices, payments, allocations });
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
  return { customer, contacts, invoices: addHistoryDates(invoices, history), payments, allocations, score };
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

function settleInvoice(invoice: Invoice, allocations: Allocation[] = []): Invoice {
  const balance = invoice.balance - sumBy(allocations, ({ invoiceAmount }) => invoiceAmount);
  const settledBase = sumBy(allocations, ({ invoiceAmountBase }) => invoiceAmountBase ?? 0);
  const status = getInvoiceStatus(invoice, balance);
  return {
    ...invoice,
    balance,
    balanceBase: invoice.balanceBase === null ? null : invoice.balanceBase - settledBase,
    status,
    isOpen: balance > 0,
    paidDate: status === 'Paid' ? allocations.map(({ date }) => date).reduce(getLaterDate, invoice.date) : null,
  };
}

function getInvoiceStatus(invoice: Invoice, balance: number): Invoice['status'] {
  if (invoice.isVoid) return 'Void';
  if (balance === 0) return 'Paid';
  return balance < invoice.amount ? 'PartPaid' : 'Open';
}

function settlePayment(payment: Payment, allocations: Allocation[] = []): Payment {
  const unallocated = payment.amount - sumBy(allocations, ({ amount }) => amount);
  return { ...payment, unallocated, isUnmatched: unallocated > 0 };
}
