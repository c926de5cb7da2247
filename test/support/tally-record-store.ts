import { SYNC_COLLECTIONS, type SyncCollection, type SyncMessage, type SyncRecords } from '@chukta/core';
import { sumBy } from 'es-toolkit';

interface StoredRecord {
  collection: SyncCollection;
  externalRef: string;
  customerRef?: string;
  deleted?: true;
}

/** What a server holds after the batches that it was given, by the rules of the sync API. */
export class RecordStore {
  private readonly batchIds = new Set<string>();
  private readonly records = new Map<string, StoredRecord>();

  applyBatch(message: SyncMessage) {
    if (this.batchIds.has(message.batchId)) return;
    this.batchIds.add(message.batchId);
    for (const collection of SYNC_COLLECTIONS) {
      for (const record of message[collection] as StoredRecord[]) {
        if (collection === 'customers' && (record.deleted || message.replacesAccounts))
          this.clearAccount(record.externalRef);
        const key = `${collection}/${record.externalRef}`;
        if (record.deleted) this.records.delete(key);
        else this.records.set(key, { ...record, collection });
      }
    }
  }

  listRecords<Name extends SyncCollection>(name: Name) {
    return [...this.records.values()].filter(({ collection }) => collection === name) as unknown as SyncRecords[Name];
  }

  /** Returns invoices less payments, and the stated closing balance, by customer name. */
  getBalances() {
    const sumAmounts = (name: 'invoices' | 'payments', externalRef: string) =>
      sumBy<{ customerRef: string; amount: number }>(this.listRecords(name), ({ customerRef, amount }) =>
        customerRef === externalRef ? amount : 0,
      );
    return Object.fromEntries(
      this.listRecords('customers').map(({ name, externalRef, closingBalance }) => [
        name,
        { balance: sumAmounts('invoices', externalRef) - sumAmounts('payments', externalRef), closingBalance },
      ]),
    );
  }

  private clearAccount(customerRef: string) {
    for (const [key, record] of this.records) if (record.customerRef === customerRef) this.records.delete(key);
  }
}
