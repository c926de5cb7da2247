import { unionBy } from 'es-toolkit';

import type { Account } from '../accounts/account';
import { getChangeCustomerId, type AccountChange, type AccountEdit } from '../accounts/account-changes';
import type { Allocation } from '../entities/allocation';
import type { Customer } from '../entities/customer';
import type { Payment } from '../entities/payment';
import { listInvoiceStates, listUnclaimedStates, type InvoiceState } from './invoice-states';

/**
 * What users and follow-ups left on those records of a replaced account that its batch lacks.
 * A later batch of the same sync may hold them.
 */
export interface Carryover {
  /** The successor's ID. */
  customerId: string;
  invoiceStates: InvoiceState[];
  manualPaymentIds: string[];
  /** The Manual and the locked ones. */
  allocations: Allocation[];
  /** It counts as kept whenever the partial account owes nothing. */
  unpaidPromise: { noteId: string; status: 'Open' | 'Missed' } | null;
}

/** The part of a carryover that no `AccountChange` can hold, so that it takes an edit of its own. */
type Restoration = Omit<Carryover, 'customerId' | 'invoiceStates'>;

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
    unpaidPromise: getUnpaidPromise(former.customer),
  };
  return carryover.invoiceStates.length === 0 && isEmptyRestoration(carryover) ? null : carryover;
}

/** Returns the part of `carryover` that concerns the records among `batchChanges`, or null without any. */
export function findRestoration(carryover: Carryover, batchChanges: AccountChange[]): Restoration | null {
  const { invoiceIds, paymentIds } = listStatedIds(
    batchChanges.filter((change) => getChangeCustomerId(change) === carryover.customerId),
  );
  const restoration = {
    manualPaymentIds: carryover.manualPaymentIds.filter((id) => paymentIds.has(id)),
    allocations: carryover.allocations.filter(
      ({ invoiceId, paymentId }) => invoiceIds.has(invoiceId) || paymentIds.has(paymentId),
    ),
    unpaidPromise: invoiceIds.size > 0 ? carryover.unpaidPromise : null,
  };
  return isEmptyRestoration(restoration) ? null : restoration;
}

/**
 * Reconciling settles the promise again if it is paid, and drops an allocation that still lacks its payment or its
 * invoice. That record's batch restores it.
 */
export function planRestoration(account: Account, restoration: Restoration): AccountEdit {
  const manualPaymentIds = new Set(restoration.manualPaymentIds);
  return {
    account: {
      ...account,
      customer: reopenPromise(account.customer, restoration),
      payments: account.payments.map((payment): Payment =>
        manualPaymentIds.has(payment.id) ? { ...payment, matchMode: 'Manual' } : payment,
      ),
      allocations: unionBy(restoration.allocations, account.allocations, ({ id }) => id),
    },
    shouldMatch: true,
  };
}

function getUnpaidPromise({ promise, promiseStatus: status }: Customer): Carryover['unpaidPromise'] {
  return promise && (status === 'Open' || status === 'Missed') ? { noteId: promise.noteId, status } : null;
}

function reopenPromise(customer: Customer, { unpaidPromise }: Restoration): Customer {
  const isSamePromise = unpaidPromise && unpaidPromise.noteId === customer.promise?.noteId;
  return isSamePromise && customer.promiseStatus === 'Kept'
    ? { ...customer, promiseStatus: unpaidPromise.status }
    : customer;
}

function isEmptyRestoration({ manualPaymentIds, allocations, unpaidPromise }: Restoration): boolean {
  return manualPaymentIds.length === 0 && allocations.length === 0 && !unpaidPromise;
}

function listStatedIds(changes: AccountChange[]): Record<'invoiceIds' | 'paymentIds', Set<string>> {
  const listIds = (name: AccountChange['collection']): Set<string> =>
    new Set(changes.filter(({ collection, record }) => collection === name && record).map(({ id }) => id));
  return { invoiceIds: listIds('invoices'), paymentIds: listIds('payments') };
}
