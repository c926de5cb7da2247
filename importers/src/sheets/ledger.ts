import type { SyncInvoice, SyncLedgerEntry, SyncPayment, SyncRecords } from '@chukta/core';
import { countBy, maxBy, memoize, startCase } from 'es-toolkit';

const getVoucherType = memoize((kind: string) => (kind === 'Sale' ? 'Sales' : startCase(kind)));

/**
 * Gives each invoice and payment a ledger entry with its `externalRef`. A synced ledger is in the base currency,
 * taken to be the commonest one, so a record in another currency has an entry only when it has an `amountBase`.
 */
export function addLedgerEntries(sources: SyncRecords[]): void {
  const listRecords = ({ invoices, payments }: SyncRecords): (SyncInvoice | SyncPayment)[] => [
    ...invoices,
    ...payments,
  ];
  const unconverted = sources.flatMap(listRecords).filter(({ amountBase }) => !amountBase);
  const [baseCurrency] =
    maxBy(Object.entries(countBy(unconverted, ({ currency }) => currency ?? '')), ([, count]) => count) ?? [];

  for (const source of sources) {
    source.ledger = listRecords(source)
      .filter(({ currency, amountBase }) => amountBase || !currency || !baseCurrency || currency === baseCurrency)
      .map(toLedgerEntry);
  }
}

export function toLedgerEntry(record: SyncInvoice | SyncPayment): SyncLedgerEntry {
  const { externalRef, customerRef, date } = record;
  const amount = record.amountBase ?? record.amount;
  const isInvoice = 'number' in record;
  return {
    externalRef,
    customerRef,
    date,
    voucherType: getVoucherType(record.kind ?? ''),
    debit: isInvoice ? amount : 0,
    credit: isInvoice ? 0 : amount,
    narration: isInvoice ? record.number : (record.reference ?? ''),
  };
}
