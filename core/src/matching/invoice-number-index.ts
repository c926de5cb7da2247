import { partition } from 'es-toolkit';

import type { CalendarDate } from '../dates/calendar-date';
import type { Invoice } from '../entities/invoice';

// Hyphens, and punctuation between digits, stay inside a token: `12` is no token of `12-03-2026` or `12,000`.
const TOKEN_PATTERN = /[\p{L}\p{M}\p{N}]+(?:(?:[-_]|(?<=\d)[/.,:](?=\d))[\p{L}\p{M}\p{N}]+)*/gu;

function splitTokens(text: string): string[] {
  return text.toLowerCase().match(TOKEN_PATTERN) ?? [];
}

/** Two invoice numbers are the same number when this returns the same string for both. */
export function normalizeInvoiceNumber(number: string): string {
  return number.trim().toLowerCase();
}

/** Looks up one customer's invoices by number. */
export class InvoiceNumberIndex {
  private readonly invoicesByNumber = new Map<string, Invoice[]>();
  private readonly numbersByPhrase = new Map<string, string>();
  private maxTokenCount = 0;

  /** `invoices` must be sorted oldest first. */
  constructor(invoices: Invoice[]) {
    for (const invoice of invoices) {
      const number = normalizeInvoiceNumber(invoice.number);
      const sameNumberInvoices = this.invoicesByNumber.get(number) ?? [];
      sameNumberInvoices.push(invoice);
      this.invoicesByNumber.set(number, sameNumberInvoices);

      const tokens = splitTokens(number);
      this.numbersByPhrase.set(tokens.join(' '), number);
      this.maxTokenCount = Math.max(this.maxTokenCount, tokens.length);
    }
  }

  /** Returns the invoices with `number`: those dated up to `paymentDate`, newest first, then the later ones. */
  findInvoices(number: string, paymentDate: CalendarDate): Invoice[] {
    const invoices = this.invoicesByNumber.get(normalizeInvoiceNumber(number)) ?? [];
    const [earlier, later] = partition(invoices, (invoice) => invoice.date <= paymentDate);
    return [...earlier.reverse(), ...later];
  }

  /** Returns the invoice numbers that `text` holds whole, in their order there. The longest one wins an overlap. */
  findNumbers(text: string): string[] {
    const tokens = splitTokens(text);
    const numbers: string[] = [];
    let startIndex = 0;
    while (startIndex < tokens.length) {
      const match = this.findLeadingNumber(tokens.slice(startIndex, startIndex + this.maxTokenCount));
      if (match) numbers.push(match.number);
      startIndex += match?.tokenCount ?? 1;
    }
    return numbers;
  }

  private findLeadingNumber(tokens: string[]): { number: string; tokenCount: number } | null {
    for (let tokenCount = tokens.length; tokenCount > 0; tokenCount--) {
      const number = this.numbersByPhrase.get(tokens.slice(0, tokenCount).join(' '));
      if (number !== undefined) return { number, tokenCount };
    }
    return null;
  }
}
