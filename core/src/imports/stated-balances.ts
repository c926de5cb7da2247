import { groupBy, keyBy, mapValues, partition } from 'es-toolkit';

import type { Account } from '../accounts/account';
import type { Allocation } from '../entities/allocation';
import type { Invoice } from '../entities/invoice';
import type { Payment } from '../entities/payment';
import { allocatePayments, createAutoCause } from '../matching/allocate-payments';
import { AllocationTracker } from '../matching/allocation-tracker';
import { sortOldestFirst } from '../matching/record-order';
import { prorateAmount, type Amount } from '../money/amounts';
import { createBalancingAdjustment, isBalancingAdjustment } from './balancing-adjustment';

type MatchingInput = Pick<Account, 'invoices' | 'payments' | 'allocations'>;

/** A stated balance splits an invoice into the part that the file shows as paid and the part that it shows as open. */
interface InvoicePart {
  invoice: Invoice;
  isPaid: boolean;
  /** What no payment covers yet, in the invoice's currency. */
  remainder: Amount;
}

/**
 * Matches an account so that each invoice with a `statedBalance` ends at it, less the payments made since.
 * Earlier payments fill the paid parts, and a balancing Adjustment fills what they leave.
 */
export function matchAccount(input: MatchingInput, baseCurrency: string): Pick<Account, 'payments' | 'allocations'> {
  const payments = input.payments.filter((payment) => !isBalancingAdjustment(payment));
  const allocations = allocatePayments({ ...input, payments }, baseCurrency);
  if (!input.invoices.some(({ statedBalance }) => statedBalance)) return { payments, allocations };

  const tracker = new AllocationTracker(baseCurrency);
  const [paidParts, openParts] = partition(
    sortOldestFirst(input.invoices).flatMap(splitInvoice),
    ({ isPaid }) => isPaid,
  );
  const parts = [...paidParts, ...openParts];
  const autoPayments = sortOldestFirst(payments.filter(({ matchMode }) => matchMode === 'Auto'));
  replayDirectedAllocations(allocations, payments, parts, tracker);
  allocateExactParts(autoPayments, parts, tracker);
  allocatePartsInOrder(autoPayments, parts, tracker);

  const adjustments = paidParts.filter(hasRemainder).map(({ invoice, remainder }) => {
    const adjustment = createBalancingAdjustment(invoice, remainder);
    tracker.allocateAmount(adjustment, invoice, createAutoCause('Reference'));
    return adjustment;
  });
  return { payments: [...payments, ...adjustments], allocations: tracker.listAllocations() };
}

function splitInvoice(invoice: Invoice): InvoicePart[] {
  if (invoice.isVoid) return [];
  const openAmount = Math.min(invoice.statedBalance?.amount ?? invoice.amount, invoice.amount);
  return [
    { invoice, isPaid: true, remainder: invoice.amount - openAmount },
    { invoice, isPaid: false, remainder: openAmount },
  ].filter(hasRemainder);
}

function hasRemainder({ remainder }: InvoicePart): boolean {
  return remainder > 0;
}

/** On the day of the import itself, a payment entered by hand afterwards is new money. */
function precedesStatedBalance(payment: Payment, { statedBalance }: Invoice): boolean {
  if (!statedBalance) return false;
  if (payment.date !== statedBalance.date) return payment.date < statedBalance.date;
  return payment.externalRef !== null || statedBalance.sameDayPaymentIds.includes(payment.id);
}

/** The books knew their own payments when they stated the balance, but may lack one that was entered by hand. */
function canSettle(payment: Payment, { invoice, isPaid }: InvoicePart): boolean {
  const isEarlier = precedesStatedBalance(payment, invoice);
  return isPaid ? isEarlier : !isEarlier || payment.externalRef === null;
}

/** Returns the allocated amount, in the payment's currency. */
function allocatePart(
  payment: Payment,
  part: InvoicePart,
  tracker: AllocationTracker,
  cause: Pick<Allocation, 'method' | 'rule' | 'isLocked'>,
  limit: Amount = Infinity,
): Amount {
  const { invoice, isPaid, remainder } = part;
  const partLimit =
    payment.currency === invoice.currency
      ? remainder
      : prorateAmount(invoice.amountBase ?? 0, remainder, invoice.amount);
  const paymentLimit = Math.max(0, tracker.getRemainder(payment) - (isPaid ? (payment.unusedAmount ?? 0) : 0));

  const earlierBalance = tracker.getPayableAmount(invoice, invoice.currency);
  const amount = tracker.allocateAmount(payment, invoice, cause, Math.min(limit, partLimit, paymentLimit));
  part.remainder = Math.max(0, remainder - earlierBalance + tracker.getPayableAmount(invoice, invoice.currency));
  return amount;
}

/** Repeats the allocations that a user or a reference chose. */
function replayDirectedAllocations(
  allocations: Allocation[],
  payments: Payment[],
  parts: InvoicePart[],
  tracker: AllocationTracker,
): void {
  const paymentsById = keyBy(payments, ({ id }) => id);
  const partsByInvoiceId = groupBy(parts, ({ invoice }) => invoice.id);
  for (const allocation of allocations) {
    const payment = paymentsById[allocation.paymentId];
    const isManual = allocation.method === 'Manual';
    if (!payment || !(isManual || allocation.isLocked || allocation.rule === 'Reference')) continue;

    let limit = allocation.amount;
    for (const part of partsByInvoiceId[allocation.invoiceId] ?? []) {
      if (canSettle(payment, part) || (isManual && !part.isPaid))
        limit -= allocatePart(payment, part, tracker, allocation, limit);
    }
  }
}

/** Yields the `parts` that `payment` can settle, and deletes those that no later payment can, so that no scan repeats. */
function* listSettleableParts(payment: Payment, parts: Set<InvoicePart>): Generator<InvoicePart, undefined> {
  for (const part of parts) {
    const isExpired = part.isPaid && (part.invoice.statedBalance?.date ?? '') < payment.date;
    if (isExpired || !hasRemainder(part)) parts.delete(part);
    else if (canSettle(payment, part)) yield part;
  }
}

/** `payments` must be sorted oldest first. */
function allocateExactParts(payments: Payment[], parts: InvoicePart[], tracker: AllocationTracker): void {
  const partsByAmount = mapValues(
    groupBy(parts, ({ invoice, remainder }) => `${invoice.currency} ${remainder}`),
    (group) => new Set(group),
  );
  for (const payment of payments) {
    const exactParts = partsByAmount[`${payment.currency} ${tracker.getRemainder(payment)}`] ?? new Set();
    for (const part of listSettleableParts(payment, exactParts)) {
      if (part.invoice.date > payment.date) continue;
      allocatePart(payment, part, tracker, createAutoCause('ExactAmount'));
      break;
    }
  }
}

/** `payments` must be sorted oldest first. */
function allocatePartsInOrder(payments: Payment[], parts: InvoicePart[], tracker: AllocationTracker): void {
  const unfilledParts = new Set(parts);
  for (const payment of payments) {
    if (tracker.getRemainder(payment) === 0) continue;
    for (const part of listSettleableParts(payment, unfilledParts)) {
      const rule = part.invoice.date > payment.date ? 'Advance' : 'OldestFirst';
      allocatePart(payment, part, tracker, createAutoCause(rule));
      if (tracker.getRemainder(payment) === 0) break;
    }
  }
}
