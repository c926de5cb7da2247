import { unionBy } from 'es-toolkit';

import type { Account, AccountContext } from '../accounts/account';
import type { AccountEdit } from '../accounts/account-changes';
import type { Assignment } from '../api/bookkeeping';
import { getAllocationId, type Allocation } from '../entities/allocation';
import type { Invoice } from '../entities/invoice';
import type { Payment } from '../entities/payment';
import { DomainError } from '../errors';
import { AllocationTracker, getPayableAmount } from '../matching/allocation-tracker';
import { formatMoney } from '../money/format';
import { requireInvoice } from './edit-invoices';
import { requirePayment } from './edit-payments';

export interface AssignmentScope {
  payment: Payment;
  invoices: Invoice[];
  baseCurrency: string;
}

/** Returns the first assignment that takes more than its invoice needs or than the payment has left. */
export function findOverAllocation(
  assignments: Assignment[],
  { payment, invoices, baseCurrency }: AssignmentScope,
): { invoiceId: string; error: DomainError } | null {
  let remainder = payment.unallocated;
  for (const { invoiceId, amount } of assignments) {
    const payableAmount = getPayableAmount(requireInvoice(invoices, invoiceId), payment.currency, baseCurrency);
    const limit = Math.min(payableAmount, remainder);
    if (amount > limit) {
      const reason = limit === payableAmount ? 'allocation-exceeds-balance' : 'allocation-exceeds-payment';
      const message = `amount ${amount} for invoice ${invoiceId} exceeds limit ${limit}`;
      return { invoiceId, error: new DomainError(reason, message, { limit: formatMoney(limit, payment.currency) }) };
    }
    remainder -= amount;
  }
  return null;
}

function setMatchMode(payments: Payment[], paymentId: string, matchMode: Payment['matchMode']): Payment[] {
  return payments.map((payment) => (payment.id === paymentId ? { ...payment, matchMode } : payment));
}

/** Makes the payment and its allocations Manual, and locks the customer's other allocations as they stand. */
function planManualMatch(account: Account, paymentId: string, allocations: Allocation[]): AccountEdit {
  return {
    account: {
      ...account,
      payments: setMatchMode(account.payments, paymentId, 'Manual'),
      allocations: allocations.map((allocation) => {
        const method = allocation.paymentId === paymentId ? 'Manual' : allocation.method;
        return { ...allocation, method, isLocked: method === 'Auto' };
      }),
    },
    shouldMatch: false,
  };
}

export function planAssignPayment(
  { paymentId, assignments }: { paymentId: string; assignments: Assignment[] },
  account: Account,
  { baseCurrency }: AccountContext,
): AccountEdit {
  const payment = requirePayment(account.payments, paymentId);
  const overAllocation = findOverAllocation(assignments, { payment, invoices: account.invoices, baseCurrency });
  if (overAllocation) throw overAllocation.error;

  const tracker = new AllocationTracker(baseCurrency);
  const cause = { method: 'Manual', rule: 'Assigned', isLocked: false } as const;
  for (const { invoiceId, amount } of assignments) {
    const earlier = account.allocations.find(({ id }) => id === getAllocationId(paymentId, invoiceId));
    tracker.allocateAmount(
      payment,
      requireInvoice(account.invoices, invoiceId),
      cause,
      amount + (earlier?.amount ?? 0),
    );
  }
  const allocations = unionBy(tracker.listAllocations(), account.allocations, ({ id }) => id);
  return planManualMatch(account, paymentId, allocations);
}

export function planUndoAllocation(
  { paymentId, invoiceId }: Pick<Allocation, 'paymentId' | 'invoiceId'>,
  account: Account,
): AccountEdit {
  requirePayment(account.payments, paymentId);
  const allocations = account.allocations.filter(({ id }) => id !== getAllocationId(paymentId, invoiceId));
  if (allocations.length === account.allocations.length) {
    throw new DomainError('allocation-not-found', `payment ${paymentId} has no allocation to invoice ${invoiceId}`);
  }
  return planManualMatch(account, paymentId, allocations);
}

/** Hands the payment back to automatic matching, and clears the locks once no Manual payment is left. */
export function planRematchPayment({ paymentId }: { paymentId: string }, account: Account): AccountEdit {
  requirePayment(account.payments, paymentId);
  const payments = setMatchMode(account.payments, paymentId, 'Auto');
  const hasManualPayment = payments.some(({ matchMode }) => matchMode === 'Manual');
  const allocations = account.allocations
    .filter((allocation) => allocation.paymentId !== paymentId)
    .map((allocation) => ({ ...allocation, isLocked: allocation.isLocked && hasManualPayment }));
  return { account: { ...account, payments, allocations }, shouldMatch: true };
}
