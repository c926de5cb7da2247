import { unionBy } from 'es-toolkit';

import type { Account } from '../accounts/account';
import type { AccountChange, AccountEdit } from '../accounts/account-changes';
import type { Allocation } from '../entities/allocation';
import type { Payment } from '../entities/payment';
import { listInvoiceStates, listUnclaimedStates, type InvoiceState } from './invoice-states';

interface ManualMatches {
  manualPaymentIds: string[];
  /** The Manual and the locked ones. */
  allocations: Allocation[];
}

/**
 * What users and follow-ups left on those records of a replaced account that its batch lacks.
 * A later batch of the same sync may hold them.
 */
export interface Carryover extends ManualMatches {
  /** The successor's ID. */
  customerId: string;
  invoiceStates: InvoiceState[];
}

/** Returns null when `batchChanges` leave nothing of `former` to carry over to `customerId`. */
export function createCarryover(former: Account, customerId: string, batchChanges: AccountChange[]): Carryover | null {
  const { invoiceIds, paymentIds } = listStatedIds(batchChanges);
  const staysStored = (allocation: Allocation): boolean =>
    allocation.customerId === customerId &&
    invoiceIds.has(allocation.invoiceId) &&
    paymentIds.has(allocation.paymentId);

  const carryover = {
    customerId,
    invoiceStates: listUnclaimedStates(listInvoiceStates(former.invoices, customerId), batchChanges),
    manualPaymentIds: former.payments
      .filter(({ id, matchMode }) => matchMode === 'Manual' && !paymentIds.has(id))
      .map(({ id }) => id),
    allocations: former.allocations.filter(
      (allocation) => (allocation.method === 'Manual' || allocation.isLocked) && !staysStored(allocation),
    ),
  };
  return carryover.invoiceStates.length > 0 || hasMatches(carryover) ? carryover : null;
}

/** Returns the matches of `carryover` whose payment or invoice is among `batchChanges`, or null without any. */
export function findRestatedMatches(carryover: Carryover, batchChanges: AccountChange[]): ManualMatches | null {
  const { invoiceIds, paymentIds } = listStatedIds(batchChanges);
  const matches = {
    manualPaymentIds: carryover.manualPaymentIds.filter((id) => paymentIds.has(id)),
    allocations: carryover.allocations.filter(
      ({ invoiceId, paymentId }) => invoiceIds.has(invoiceId) || paymentIds.has(paymentId),
    ),
  };
  return hasMatches(matches) ? matches : null;
}

/** Matching drops an allocation that still lacks its payment or its invoice. That record's batch restores it. */
export function planMatchRestoration(account: Account, matches: ManualMatches): AccountEdit {
  const manualPaymentIds = new Set(matches.manualPaymentIds);
  const payments = account.payments.map((payment): Payment =>
    manualPaymentIds.has(payment.id) ? { ...payment, matchMode: 'Manual' } : payment,
  );
  const allocations = unionBy(matches.allocations, account.allocations, ({ id }) => id);
  return { account: { ...account, payments, allocations }, shouldMatch: true };
}

function hasMatches({ manualPaymentIds, allocations }: ManualMatches): boolean {
  return manualPaymentIds.length + allocations.length > 0;
}

function listStatedIds(changes: AccountChange[]): Record<'invoiceIds' | 'paymentIds', Set<string>> {
  const listIds = (name: AccountChange['collection']): Set<string> =>
    new Set(changes.filter(({ collection, record }) => collection === name && record).map(({ id }) => id));
  return { invoiceIds: listIds('invoices'), paymentIds: listIds('payments') };
}
