import type { AccountChange } from '../accounts/account-changes';
import { contactAddressSchema, createContact, type Contact } from '../entities/contact';
import type { CustomerInput } from '../entities/customer';
import type { InvoiceInput } from '../entities/invoice';
import type { LedgerEntry } from '../entities/ledger-entry';
import type { PaymentInput } from '../entities/payment';
import { toHundredths, type Amount } from '../money/amounts';
import type { SyncCustomer, SyncDeletion, SyncInvoice, SyncLedgerEntry, SyncPayment, SyncRecords } from './records';

const MAX_SYNCED_CONTACT_COUNT = 10;

export interface SyncContext extends Pick<CustomerInput, 'source' | 'origin'> {
  companyId: string;
  baseCurrency: string;
  /** Maps an `externalRef` to a document ID, the same one on every call. */
  createId: (externalRef: string) => string;
}

type MoneyRecordFields = Pick<
  InvoiceInput,
  'id' | 'externalRef' | 'customerId' | 'date' | 'amount' | 'currency' | 'bookedAmountBase'
>;

/** Converts validated sync records to the changes that `mergeAccountChanges` takes. */
export function toAccountChanges(records: SyncRecords<SyncDeletion>, context: SyncContext): AccountChange[] {
  function toChange<Source extends { externalRef: string }, Target>(
    source: Source | SyncDeletion,
    convertRecord: (source: Source, id: string, context: SyncContext) => Target,
  ): { id: string; record: Target | null } {
    const id = context.createId(source.externalRef);
    return { id, record: 'deleted' in source ? null : convertRecord(source, id, context) };
  }

  return [
    ...records.customers.map((source) => ({
      collection: 'customers' as const,
      ...toChange(source, toCustomer),
      syncedContacts: 'deleted' in source ? undefined : toContacts(source, context),
    })),
    ...records.invoices.map((source) => ({ collection: 'invoices' as const, ...toChange(source, toInvoice) })),
    ...records.payments.map((source) => ({ collection: 'payments' as const, ...toChange(source, toPayment) })),
    ...records.ledger.map((source) => ({ collection: 'ledgerEntries' as const, ...toChange(source, toLedgerEntry) })),
  ];
}

function toOptionalHundredths(decimal: number | null | undefined): Amount | null {
  return typeof decimal === 'number' ? toHundredths(decimal) : null;
}

function toCustomer(source: SyncCustomer, id: string, context: SyncContext): CustomerInput {
  return {
    id,
    externalRef: source.externalRef,
    name: source.name,
    source: context.source,
    origin: context.origin,
    ...(source.booksId && { booksId: source.booksId }),
    closingBalance: toOptionalHundredths(source.closingBalance),
  };
}

function toContacts(source: SyncCustomer, { createId }: SyncContext): Contact[] | undefined {
  const customerId = createId(source.externalRef);
  return source.contacts
    ?.flatMap((value) => contactAddressSchema.safeParse(value).data ?? [])
    .slice(0, MAX_SYNCED_CONTACT_COUNT)
    .map((address) =>
      createContact({ ...address, id: createId(`${customerId}/${address.value}`), customerId, source: 'Sync' }),
    );
}

function toMoneyRecordFields(source: SyncInvoice | SyncPayment, id: string, context: SyncContext): MoneyRecordFields {
  return {
    id,
    externalRef: source.externalRef,
    customerId: context.createId(source.customerRef),
    date: source.date,
    amount: toHundredths(source.amount),
    currency: source.currency ?? context.baseCurrency,
    bookedAmountBase: toOptionalHundredths(source.amountBase),
  };
}

function toInvoice(source: SyncInvoice, id: string, context: SyncContext): InvoiceInput {
  return {
    ...toMoneyRecordFields(source, id, context),
    kind: source.kind ?? 'Sale',
    number: source.number,
    dueDate: source.dueDate ?? source.date,
    isDueDateDefault: !source.dueDate,
    isVoid: source.status === 'Void',
    ...(source.statedBalance && {
      statedBalance: {
        amount: toHundredths(source.statedBalance.amount),
        date: source.statedBalance.date,
        sameDayPaymentIds: [],
      },
    }),
  };
}

function toPayment(source: SyncPayment, id: string, context: SyncContext): PaymentInput {
  return {
    ...toMoneyRecordFields(source, id, context),
    kind: source.kind ?? 'Receipt',
    reference: source.reference || null,
    ...(typeof source.unusedAmount === 'number' && { unusedAmount: toHundredths(source.unusedAmount) }),
    invoiceRefs: (source.invoiceRefs ?? []).map(({ number, amount }) => ({
      number,
      amount: toOptionalHundredths(amount),
    })),
  };
}

function toLedgerEntry(source: SyncLedgerEntry, id: string, context: SyncContext): LedgerEntry {
  return {
    id,
    companyId: context.companyId,
    customerId: source.customerRef ? context.createId(source.customerRef) : null,
    externalRef: source.externalRef,
    date: source.date,
    voucherType: source.voucherType,
    debit: toHundredths(source.debit),
    credit: toHundredths(source.credit),
    currency: context.baseCurrency,
    narration: source.narration ?? '',
  };
}
