import { getCollectionPath, previewInvoice, type AccountContext, type Invoice, type Query } from '@chukta/core';

import { useCompany } from './company-scope';
import type { Loadable, PagedLoadable } from './loadable';
import {
  markPending,
  overlayList,
  upsertPending,
  useCustomerRecords,
  usePendingEdits,
  useRecord,
  type WaitingCommand,
  type WithPending,
} from './pending';
import { usePagedDocuments } from './reads';

export type InvoiceScope = 'open' | 'all';

function applyCommand(
  invoices: Invoice[],
  { name, request, label }: WaitingCommand,
  context: AccountContext,
): Invoice[] {
  switch (name) {
    case 'saveInvoice': {
      const stored = invoices.find(({ id }) => id === request.invoiceId);
      const fields = { ...request, customerName: label.subtitle ?? '' };
      return upsertPending(invoices, previewInvoice(fields, stored, context), request.isEdit);
    }
    case 'voidInvoice':
      return markPending(invoices, request.invoiceId, { status: 'Void', isVoid: true, isOpen: false, balance: 0 });
    case 'disputeInvoice':
      return markPending(invoices, request.invoiceId, { dispute: { reason: request.reason, date: context.today } });
    case 'resolveDispute':
      return markPending(invoices, request.invoiceId, { dispute: null });
    case 'undoAllocation':
      return markPending(invoices, request.invoiceId);
    case 'assignPayment':
      return request.assignments.reduce((result, { invoiceId }) => markPending(result, invoiceId), invoices);
    case 'savePayment':
      return invoices
        .filter(({ customerId, number }) => customerId === request.customerId && number === request.invoiceNumber)
        .reduce((result, { id }) => markPending(result, id), invoices);
    case 'removeCustomer':
      return invoices.filter(({ customerId }) => customerId !== request.customerId);
    default:
      return invoices;
  }
}

export function useInvoiceEdits(): (invoices: Invoice[]) => WithPending<Invoice>[] {
  return usePendingEdits(applyCommand);
}

export function useInvoice(invoiceId: string): Loadable<WithPending<Invoice> | null> {
  return useRecord('invoices', invoiceId, useInvoiceEdits());
}

/** Returns the open invoices, the most overdue first, or all of them, newest first. A blank ID reads nothing. */
export function useCustomerInvoices(customerId: string, scope: InvoiceScope): PagedLoadable<WithPending<Invoice>> {
  const path = getCollectionPath(useCompany().companyId, 'invoices');
  const query: Query<Invoice> =
    scope === 'open'
      ? {
          path,
          filters: [
            ['customerId', '==', customerId],
            ['isOpen', '==', true],
          ],
          orderBy: [['dueDate', 'asc']],
        }
      : { path, filters: [['customerId', '==', customerId]], orderBy: [['date', 'desc']] };
  const stored = useCustomerRecords(customerId, usePagedDocuments(query, { isEnabled: customerId !== '' }));
  const applyEdits = useInvoiceEdits();

  return overlayList(stored, query, (invoices) =>
    applyEdits(invoices).filter((invoice) => invoice.customerId === customerId && (scope === 'all' || invoice.isOpen)),
  );
}
