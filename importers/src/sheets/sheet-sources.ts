import {
  createEmptySyncRecords,
  isRedated,
  isReportCredit,
  isUnlisted,
  REPORT_CREDIT_LABEL,
  splitNumberedKey,
  type SheetFacts,
  type SyncInvoice,
  type SyncRecords,
} from '@chukta/core';

/** Combines the records of several sheets with the invoices of earlier ones. */
export class SheetSources {
  readonly recordsBySource = new Map<string, SyncRecords>();
  private readonly invoicesByRef: Map<string, SyncInvoice>;

  constructor(earlierInvoices: SyncInvoice[]) {
    this.invoicesByRef = new Map(earlierInvoices.map((invoice) => [invoice.externalRef, invoice]));
  }

  listInvoices(): SyncInvoice[] {
    return [...this.invoicesByRef.values()];
  }

  /** Ends the credits that earlier outstanding reports listed for these customers. */
  clearReportCredits(customerRefs: Iterable<string>): void {
    for (const customerRef of customerRefs)
      this.recordsBySource.set(getCreditSource(customerRef), createEmptySyncRecords());
  }

  addRecords(recordsByKey: Map<string, SyncRecords>, facts: SheetFacts): void {
    this.clearRedatedInvoices(recordsByKey, facts);
    for (const [key, records] of recordsByKey) {
      const [credit] = records.payments.filter(isReportCredit);
      if (credit) {
        this.recordsBySource.get(getCreditSource(credit.customerRef))?.payments.push(credit);
        continue;
      }
      records.invoices = records.invoices.map((invoice) =>
        completeInvoice(invoice, this.invoicesByRef.get(key), facts),
      );
      this.setSource(key, records);
    }
  }

  /** States a balance of 0 for each invoice that an outstanding report no longer lists, and returns those. */
  settleUnlisted(recordsByKey: Map<string, SyncRecords>, facts: SheetFacts): SyncInvoice[] {
    const unlisted = this.listInvoices().filter(
      (invoice) => !recordsByKey.has(invoice.externalRef) && isUnlisted(invoice, facts),
    );
    for (const invoice of unlisted) {
      const records = this.recordsBySource.get(invoice.externalRef) ?? createEmptySyncRecords();
      const statedBalance = { amount: 0, date: facts.fileDate };
      this.setSource(invoice.externalRef, { ...records, invoices: [{ ...invoice, statedBalance }] });
    }
    return unlisted;
  }

  /** Ends each earlier invoice that the sheet gives under a corrected date, and so under a new key. */
  private clearRedatedInvoices(recordsByKey: Map<string, SyncRecords>, facts: SheetFacts): void {
    const absentKeys = [...this.invoicesByRef.keys()].filter((key) => !recordsByKey.has(key));
    const absentKeysByPrefix = new Map(absentKeys.map((key) => [splitNumberedKey(key)?.prefix, key]));
    for (const [key, { invoices }] of recordsByKey) {
      if (invoices.length === 0 || this.invoicesByRef.has(key)) continue;
      const earlierKey = absentKeysByPrefix.get(splitNumberedKey(key)?.prefix);
      if (earlierKey && isRedated(earlierKey, key, facts)) this.setSource(earlierKey, createEmptySyncRecords());
    }
  }

  private setSource(key: string, records: SyncRecords): void {
    const [invoice] = records.invoices;
    this.recordsBySource.set(key, records);
    if (invoice) this.invoicesByRef.set(key, invoice);
    else this.invoicesByRef.delete(key);
  }
}

function getCreditSource(customerRef: string): string {
  return `${REPORT_CREDIT_LABEL}|${customerRef}`;
}

/** Keeps what an earlier sheet knew and this one does not, and a balance of a later day. */
function completeInvoice(invoice: SyncInvoice, earlier: SyncInvoice | undefined, facts: SheetFacts): SyncInvoice {
  if (!earlier) return invoice;
  if (earlier.statedBalance && earlier.statedBalance.date > facts.fileDate) return earlier;
  return {
    ...earlier,
    ...invoice,
    amount: facts.hasInvoiceTotals ? invoice.amount : Math.max(invoice.amount, earlier.amount),
  };
}
