import type { Invoice } from '../entities/invoice';
import type { Payment } from '../entities/payment';
import type { AllocationTracker } from './allocation-tracker';
import { countDatedUpTo } from './record-order';

// Hyphens, and punctuation between digits, stay inside a token: `12` is no token of `12-03-2026` or `12,000`.
const TOKEN_PATTERN = /[\p{L}\p{M}\p{N}]+(?:(?:[-_]|(?<=\d)[/.,:](?=\d))[\p{L}\p{M}\p{N}]+)*/gu;

function splitTokens(text: string): string[] {
  return text.toLowerCase().match(TOKEN_PATTERN) ?? [];
}

/** Two invoice numbers are the same number when this returns the same string for both. */
export function normalizeInvoiceNumber(number: string): string {
  return number.trim().toLowerCase();
}

/** A trie of the numbers' tokens. `number` is set where one ends. */
interface TokenNode {
  number?: string;
  children?: Map<string, TokenNode>;
}

/** Looks up one customer's invoices by number. */
export class InvoiceNumberIndex {
  private readonly invoicesByNumber = new Map<string, Invoice[]>();
  /** By currency and number. An invoice that the currency cannot settle is dropped when it is reached. */
  private readonly candidatesByKey = new Map<string, Invoice[]>();
  private readonly rootNode: TokenNode = {};

  /** `invoices` must be sorted oldest first. */
  constructor(invoices: Invoice[]) {
    for (const invoice of invoices) {
      const number = normalizeInvoiceNumber(invoice.number);
      const sameNumberInvoices = this.invoicesByNumber.get(number) ?? [];
      sameNumberInvoices.push(invoice);
      this.invoicesByNumber.set(number, sameNumberInvoices);
      this.insertNumber(number);
    }
  }

  /** Returns the newest payable invoice with `number` that is dated up to the payment, or else the oldest later one. */
  findPayableInvoice(number: string, payment: Payment, tracker: AllocationTracker): Invoice | undefined {
    const normalizedNumber = normalizeInvoiceNumber(number);
    const key = `${payment.currency} ${normalizedNumber}`;
    const candidates = this.candidatesByKey.get(key) ?? [...(this.invoicesByNumber.get(normalizedNumber) ?? [])];
    this.candidatesByKey.set(key, candidates);

    while (candidates.length > 0) {
      const index = Math.max(countDatedUpTo(candidates, payment.date) - 1, 0);
      const invoice = candidates[index];
      if (invoice && tracker.getPayableAmount(invoice, payment.currency) > 0) return invoice;
      candidates.splice(index, 1);
    }
    return undefined;
  }

  /** Returns the invoice numbers that `text` holds whole, in their order there. The longest one wins an overlap. */
  findNumbers(text: string): string[] {
    const tokens = splitTokens(text);
    const numbers: string[] = [];
    let startIndex = 0;
    while (startIndex < tokens.length) {
      const match = this.findLongestNumber(tokens, startIndex);
      if (match) numbers.push(match.number);
      startIndex = (match?.lastIndex ?? startIndex) + 1;
    }
    return numbers;
  }

  private insertNumber(number: string): void {
    let node = this.rootNode;
    for (const token of splitTokens(number)) {
      const child = node.children?.get(token) ?? {};
      node.children = (node.children ?? new Map<string, TokenNode>()).set(token, child);
      node = child;
    }
    node.number = number;
  }

  private findLongestNumber(tokens: string[], startIndex: number): { number: string; lastIndex: number } | null {
    let match = null;
    let node: TokenNode | undefined = this.rootNode;
    for (let index = startIndex; node && index < tokens.length; index++) {
      node = node.children?.get(tokens[index] ?? '');
      if (node?.number !== undefined) match = { number: node.number, lastIndex: index };
    }
    return match;
  }
}
