import type { Allocation } from '../entities/allocation';
import type { Invoice } from '../entities/invoice';
import type { Payment } from '../entities/payment';
import { AllocationTracker } from './allocation-tracker';
import { InvoiceNumberIndex } from './invoice-number-index';
import { OpenInvoiceIndex } from './open-invoice-index';
import { compareOldestFirst, sortOldestFirst } from './record-order';

interface MatchingInput {
  invoices: Invoice[];
  payments: Payment[];
  allocations: Allocation[];
}

/** Matches one customer's whole account. The result does not depend on the order of the input. */
export function allocatePayments(input: MatchingInput, baseCurrency: string): Allocation[] {
  const fixedAllocations = input.allocations.filter(({ method, isLocked }) => method === 'Manual' || isLocked);
  const tracker = replayAllocations({ ...input, allocations: fixedAllocations }, baseCurrency);
  const invoices = sortOldestFirst(input.invoices);
  const payments = sortOldestFirst(input.payments.filter(({ matchMode }) => matchMode === 'Auto'));

  const numberIndex = new InvoiceNumberIndex(invoices);
  for (const payment of payments) allocateByReference(payment, numberIndex, tracker);

  const openIndex = new OpenInvoiceIndex(invoices, tracker);
  for (const payment of payments) {
    allocateByExactAmount(payment, openIndex, tracker);
    allocateOldestFirst(payment, 'OldestFirst', openIndex, tracker);
  }
  for (const payment of payments) allocateOldestFirst(payment, 'Advance', openIndex, tracker);

  return tracker.listAllocations();
}

/** Runs no matching: returns `input.allocations`, each shrunk to what its payment and its invoice allow. */
export function retainAllocations(input: MatchingInput, baseCurrency: string): Allocation[] {
  return replayAllocations(input, baseCurrency).listAllocations();
}

/** Where allocations no longer fit, Auto ones shrink before Manual ones, and newer before older. */
function replayAllocations(
  { invoices, payments, allocations }: MatchingInput,
  baseCurrency: string,
): AllocationTracker {
  const invoicesById = new Map(invoices.map((invoice) => [invoice.id, invoice]));
  const paymentsById = new Map(payments.map((payment) => [payment.id, payment]));
  const entries = allocations.flatMap((allocation) => {
    const invoice = invoicesById.get(allocation.invoiceId);
    const payment = paymentsById.get(allocation.paymentId);
    return invoice && payment ? [{ allocation, invoice, payment, rank: allocation.method === 'Manual' ? 0 : 1 }] : [];
  });
  entries.sort(
    (first, second) =>
      first.rank - second.rank ||
      compareOldestFirst(first.payment, second.payment) ||
      compareOldestFirst(first.invoice, second.invoice),
  );

  const tracker = new AllocationTracker(baseCurrency);
  for (const { allocation, invoice, payment } of entries) {
    tracker.restoreAllocation(payment, invoice, allocation);
  }
  return tracker;
}

export function createAutoCause(rule: Allocation['rule']): Pick<Allocation, 'method' | 'rule' | 'isLocked'> {
  return { method: 'Auto', rule, isLocked: false };
}

function allocateByReference(payment: Payment, numberIndex: InvoiceNumberIndex, tracker: AllocationTracker): void {
  const references =
    payment.invoiceRefs.length > 0
      ? payment.invoiceRefs
      : numberIndex.findNumbers(payment.reference ?? '').map((number) => ({ number, amount: null }));

  for (const reference of references) {
    let limit = reference.amount ?? Infinity;
    while (limit > 0 && tracker.getRemainder(payment) > 0) {
      const invoice = numberIndex.findPayableInvoice(reference.number, payment, tracker);
      if (!invoice) break;
      limit -= tracker.allocateAmount(payment, invoice, createAutoCause('Reference'), limit);
    }
  }
}

function allocateByExactAmount(payment: Payment, openIndex: OpenInvoiceIndex, tracker: AllocationTracker): void {
  const invoice = openIndex.findOldestWithBalance(payment.currency, tracker.getRemainder(payment));
  if (invoice && invoice.date <= payment.date) tracker.allocateAmount(payment, invoice, createAutoCause('ExactAmount'));
}

/** The rule OldestFirst stops at invoices dated after the payment; Advance does not. */
function allocateOldestFirst(
  payment: Payment,
  rule: 'OldestFirst' | 'Advance',
  openIndex: OpenInvoiceIndex,
  tracker: AllocationTracker,
): void {
  while (tracker.getRemainder(payment) > 0) {
    const invoice = openIndex.findOldest(payment.currency);
    if (!invoice || (rule === 'OldestFirst' && invoice.date > payment.date)) return;
    tracker.allocateAmount(payment, invoice, createAutoCause(rule));
    openIndex.indexBalance(invoice);
  }
}
