import type { Invoice } from '../entities/invoice';
import type { Amount } from '../money/amounts';
import type { AllocationTracker } from './allocation-tracker';
import { compareOldestFirst } from './record-order';

/**
 * Finds the oldest open invoice in amortized constant time, which keeps matching linear in the account's size.
 * Each stack has its oldest invoice on top. An entry that an allocation has outdated is dropped when it is reached.
 */
export class OpenInvoiceIndex {
  private readonly stacksByCurrency = new Map<string, Invoice[]>();
  private readonly stacksByPayableAmount = new Map<string, Invoice[]>();

  /** `invoices` must be sorted oldest first. */
  constructor(
    invoices: Invoice[],
    private readonly tracker: AllocationTracker,
  ) {
    for (const invoice of [...invoices].reverse()) {
      for (const currency of this.listPayableCurrencies(invoice))
        insertInvoice(this.stacksByCurrency, currency, invoice);
      this.indexBalance(invoice);
    }
  }

  /** Makes `invoice` findable by its present balance. Call it after an allocation that leaves the invoice open. */
  indexBalance(invoice: Invoice): void {
    for (const currency of this.listPayableCurrencies(invoice)) {
      const key = `${currency} ${this.tracker.getPayableAmount(invoice, currency)}`;
      insertInvoice(this.stacksByPayableAmount, key, invoice);
    }
  }

  findOldest(currency: string): Invoice | undefined {
    const stack = this.stacksByCurrency.get(currency) ?? [];
    return peekValidEntry(stack, (invoice) => this.tracker.getPayableAmount(invoice, currency) > 0);
  }

  findOldestWithBalance(currency: string, amount: Amount): Invoice | undefined {
    const stack = this.stacksByPayableAmount.get(`${currency} ${amount}`) ?? [];
    return peekValidEntry(stack, (invoice) => this.tracker.getPayableAmount(invoice, currency) === amount);
  }

  private listPayableCurrencies(invoice: Invoice): string[] {
    const currencies = new Set([invoice.currency, this.tracker.baseCurrency]);
    return [...currencies].filter((currency) => this.tracker.getPayableAmount(invoice, currency) > 0);
  }
}

function insertInvoice(stacks: Map<string, Invoice[]>, key: string, invoice: Invoice): void {
  const stack = stacks.get(key) ?? [];
  const newerIndex = stack.findLastIndex((entry) => compareOldestFirst(entry, invoice) > 0);
  stack.splice(newerIndex + 1, 0, invoice);
  stacks.set(key, stack);
}

function peekValidEntry(stack: Invoice[], isValid: (invoice: Invoice) => boolean): Invoice | undefined {
  stack.length = stack.findLastIndex(isValid) + 1;
  return stack.at(-1);
}
