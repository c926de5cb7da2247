import { getCollectionPath, previewPayment, type AccountContext, type Payment, type Query } from '@chukta/core';

import { useCompany } from './company-scope';
import type { Loadable, PagedLoadable } from './loadable';
import {
  markPending,
  overlayList,
  upsertPending,
  usePendingEdits,
  useRecord,
  type WaitingCommand,
  type WithPending,
} from './pending';
import { usePagedDocuments } from './reads';

function applyCommand(
  payments: Payment[],
  { name, request, label }: WaitingCommand,
  context: AccountContext,
): Payment[] {
  switch (name) {
    case 'savePayment': {
      const stored = payments.find(({ id }) => id === request.paymentId);
      const fields = { ...request, customerName: label.subtitle ?? '' };
      return upsertPending(payments, previewPayment(fields, stored, context), request.isEdit);
    }
    case 'removePayment':
      return payments.filter(({ id }) => id !== request.paymentId);
    case 'assignPayment':
    case 'undoAllocation':
    case 'rematchPayment':
      return markPending(payments, request.paymentId);
    case 'removeCustomer':
      return payments.filter(({ customerId }) => customerId !== request.customerId);
    default:
      return payments;
  }
}

export function usePayment(paymentId: string): Loadable<WithPending<Payment> | null> {
  return useRecord('payments', paymentId, usePendingEdits(applyCommand));
}

/** Returns the payments that have money left to assign, or those that have none, newest first. */
export function usePaymentList(isUnmatched: boolean): PagedLoadable<WithPending<Payment>> {
  const query: Query<Payment> = {
    path: getCollectionPath(useCompany().companyId, 'payments'),
    filters: [['isUnmatched', '==', isUnmatched]],
    orderBy: [['date', 'desc']],
  };
  const applyEdits = usePendingEdits(applyCommand);
  return overlayList(usePagedDocuments(query), query, (payments) =>
    applyEdits(payments).filter((payment) => payment.isUnmatched === isUnmatched),
  );
}
