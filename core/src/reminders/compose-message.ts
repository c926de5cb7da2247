import { groupBy, sortBy, sumBy } from 'es-toolkit';

import { formatCalendarDate } from '../dates/calendar-date';
import type { Invoice } from '../entities/invoice';
import { formatExactMoney } from '../money/format';
import { renderTemplate, type MessagePart } from './template';

const MAX_LISTED_NUMBER_COUNT = 3;

export type RemindedInvoice = Pick<Invoice, 'number' | 'dueDate' | 'balance' | 'currency'>;

export interface MessageContent {
  templateBody: string;
  companyName: string;
  customerName: string;
  invoices: RemindedInvoice[];
  bankText: string | null;
}

/** Renders the message that a customer receives, signed with the company's name. The app's preview uses it too. */
export function composeMessage(content: MessageContent): MessagePart[] {
  const invoices = sortBy(content.invoices, ['dueDate']);
  const body = renderTemplate(content.templateBody, {
    customer: content.customerName,
    invoice: formatInvoiceNumbers(invoices),
    amount: formatTotalBalance(invoices),
    dueDate: invoices[0] ? formatCalendarDate(invoices[0].dueDate) : null,
    bank: content.bankText,
  });
  return [...body, { text: `\n\n${content.companyName}`, placeholder: null }];
}

/** Returns `INV-1`, `INV-1 and INV-2`, or `INV-1, INV-2 and 3 more`. */
export function formatInvoiceNumbers(invoices: RemindedInvoice[]): string {
  const numbers = invoices.map(({ number }) => number);
  return joinWithAnd(
    numbers.length > MAX_LISTED_NUMBER_COUNT ? [...numbers.slice(0, 2), `${numbers.length - 2} more`] : numbers,
  );
}

/** Returns one total for each currency. */
export function formatTotalBalance(invoices: RemindedInvoice[]): string {
  const groups = Object.entries(groupBy(invoices, ({ currency }) => currency));
  return joinWithAnd(
    groups.map(([currency, group]) =>
      formatExactMoney(
        sumBy(group, ({ balance }) => balance),
        currency,
      ),
    ),
  );
}

function joinWithAnd(items: string[]): string {
  return items.length > 1 ? `${items.slice(0, -1).join(', ')} and ${items.at(-1)}` : items.join('');
}
