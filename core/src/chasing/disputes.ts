import type { Account } from '../accounts/account';
import type { AccountEdit } from '../accounts/account-changes';
import { subtractTotals } from '../accounts/totals';
import { requireInvoice } from '../bookkeeping/edit-invoices';
import type { Customer } from '../entities/customer';
import type { Dispute, Invoice } from '../entities/invoice';
import type { Totals } from '../entities/summary';

/** A disputed invoice stays in every total and is in no reminder. */
export function isRemindable({ isOpen, dispute }: Invoice): boolean {
  return isOpen && !dispute;
}

export function getUndisputedTotals({ totals, disputedTotals }: Customer): Totals {
  return disputedTotals ? subtractTotals(totals, disputedTotals) : totals;
}

/** A null `dispute` resolves the invoice's dispute. */
export function planDispute(account: Account, invoiceId: string, dispute: Dispute | null): AccountEdit {
  requireInvoice(account.invoices, invoiceId);
  const invoices = account.invoices.map((invoice) => (invoice.id === invoiceId ? { ...invoice, dispute } : invoice));
  return { account: { ...account, invoices }, shouldMatch: false };
}
