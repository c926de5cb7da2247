import type { AccountContext } from '../accounts/account';
import type { AccountChange, AccountEdit } from '../accounts/account-changes';
import type { InvoiceInput } from '../entities/invoice';
import type { LedgerEntry } from '../entities/ledger-entry';
import type { PaymentInput } from '../entities/payment';
import type { Amount } from '../money/amounts';

// The names that accounting software gives these vouchers, so that typed and synced lines read alike.
const INVOICE_VOUCHER_TYPES = {
  Sale: 'Sales',
  Opening: 'Opening Balance',
  Adjustment: 'Debit Note',
  Reversal: 'Reversal',
};
const PAYMENT_VOUCHER_TYPES = { Receipt: 'Receipt', CreditNote: 'Credit Note', Adjustment: 'Adjustment' };

type MoneyRecord = InvoiceInput | PaymentInput;

/** An imported base amount stands until the user changes the amount or the currency. */
export function retainBookedAmount(
  fields: Pick<MoneyRecord, 'amount' | 'currency'>,
  stored: MoneyRecord | undefined,
): Amount | null {
  return stored?.amount === fields.amount && stored.currency === fields.currency ? stored.bookedAmountBase : null;
}

function createEntry(
  record: MoneyRecord,
  side: 'debit' | 'credit',
  context: AccountContext,
): Omit<LedgerEntry, 'voucherType' | 'narration'> {
  const { id, customerId, externalRef, date, bookedAmountBase } = record;
  const amount = bookedAmountBase ?? record.amount;
  return {
    id,
    companyId: context.companyId,
    customerId,
    externalRef,
    date,
    debit: side === 'debit' ? amount : 0,
    credit: side === 'credit' ? amount : 0,
    currency: bookedAmountBase === null ? record.currency : context.baseCurrency,
  };
}

/** A void invoice keeps a line of 0, so that the ledger accounts for its number. */
export function createInvoiceEntry(invoice: InvoiceInput, context: AccountContext): LedgerEntry {
  return {
    ...createEntry(invoice, 'debit', context),
    voucherType: INVOICE_VOUCHER_TYPES[invoice.kind],
    narration: invoice.number,
    ...(invoice.isVoid && { voucherType: 'Void', debit: 0 }),
  };
}

export function createPaymentEntry(payment: PaymentInput, context: AccountContext): LedgerEntry {
  return {
    ...createEntry(payment, 'credit', context),
    voucherType: PAYMENT_VOUCHER_TYPES[payment.kind],
    narration: payment.reference ?? '',
  };
}

/** Returns the edit that applies `change` together with its ledger `entry`, which shares the record's ID. */
export function planRecordChange(change: AccountChange, entry: LedgerEntry | null): AccountEdit {
  return { changes: [change, { collection: 'ledgerEntries', id: change.id, record: entry }], shouldMatch: true };
}

/** Returns the collection that holds the record behind a Manual customer's ledger entry. */
export function getEntryCollection({ debit, credit, voucherType }: LedgerEntry): 'invoices' | 'payments' {
  if (debit > 0) return 'invoices';
  return credit > 0 || Object.values(PAYMENT_VOUCHER_TYPES).includes(voucherType) ? 'payments' : 'invoices';
}
