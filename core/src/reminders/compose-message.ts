import { groupBy, sortBy, sumBy } from 'es-toolkit';

import { formatCalendarDate } from '../dates/calendar-date';
import type { ApprovedTemplate } from '../entities/channel-setup';
import type { Invoice } from '../entities/invoice';
import type { Channel } from '../entities/reminder';
import type { Amount } from '../money/amounts';
import { formatExactMoney } from '../money/format';
import { collapseWhitespace, fillApprovedTemplate, type ComposedMessage } from './approved-template';
import { formatBankText, type BankAccount } from './bank-text';
import { formatSpokenMoney } from './speech';
import { renderTemplate, type MessagePart, type PlaceholderValues } from './template';

const MAX_LISTED_NUMBER_COUNT = 3;
const PREVIEW_STATEMENT_URL = '[link to their statement]';
const LINKED_BANK_TEXT = 'the account shown in your statement';

export type RemindedInvoice = Pick<Invoice, 'number' | 'dueDate' | 'balance' | 'currency'>;

export interface MessageContent {
  channel: Channel;
  templateBody: string;
  approvedTemplate?: ApprovedTemplate;
  companyName: string;
  customerName: string;
  invoices: RemindedInvoice[];
  bank: BankAccount | null;
  /** A preview has none, because a link is issued only for a message that goes out. */
  statementUrl?: string;
}

/** Renders the message that a customer receives, signed with the company's name. The app's preview uses it too. */
export function composeMessage(content: MessageContent): ComposedMessage {
  const values = getPlaceholderValues(content);
  const companyName = collapseWhitespace(content.companyName);
  const statementUrl = content.statementUrl ?? PREVIEW_STATEMENT_URL;
  const signature = content.channel === 'Call' ? `This message is from ${companyName}.` : companyName;
  const messageParts = [
    ...renderTemplate(content.templateBody, values),
    { text: `\n\n${signature}`, placeholder: null },
  ];
  return content.approvedTemplate
    ? fillApprovedTemplate(content.approvedTemplate, { values, companyName, statementUrl, messageParts })
    : { parts: messageParts, parameters: [] };
}

/** Renders a message for a member's own phone. Members may not read the account number, so it links to the statement. */
export function composePhoneMessage(content: MessageContent): MessagePart[] {
  const templateBody = content.bank
    ? content.templateBody.replaceAll('{bank}', LINKED_BANK_TEXT)
    : content.templateBody;
  return [
    ...composeMessage({ ...content, templateBody, approvedTemplate: undefined, bank: null }).parts,
    { text: `\n\nYour statement: ${content.statementUrl ?? PREVIEW_STATEMENT_URL}`, placeholder: null },
  ];
}

export function needsStatementLink({ channel, approvedTemplate }: MessageContent): boolean {
  return channel === 'Email' || Boolean(approvedTemplate?.parameters.includes('statement'));
}

function getPlaceholderValues({ channel, customerName, bank, ...content }: MessageContent): PlaceholderValues {
  const invoices = sortBy(content.invoices, ['dueDate']);
  const datePattern = channel === 'Call' ? "'the' do 'of' MMMM yyyy" : undefined;
  return {
    customer: collapseWhitespace(customerName),
    invoice: collapseWhitespace(formatInvoiceNumbers(invoices)),
    amount: formatTotalBalance(invoices, channel),
    dueDate: invoices[0] ? formatCalendarDate(invoices[0].dueDate, datePattern) : null,
    bank: bank && collapseWhitespace(formatBankText(bank, channel)),
  };
}

/** Returns `INV-1`, `INV-1 and INV-2`, or `INV-1, INV-2 and 3 more`. */
export function formatInvoiceNumbers(invoices: RemindedInvoice[]): string {
  const numbers = invoices.map(({ number }) => number);
  return joinWithAnd(
    numbers.length > MAX_LISTED_NUMBER_COUNT ? [...numbers.slice(0, 2), `${numbers.length - 2} more`] : numbers,
  );
}

/** Returns one total for each currency. */
export function formatTotalBalance(invoices: RemindedInvoice[], channel: Channel = 'Email'): string {
  const groups = Object.entries(groupBy(invoices, ({ currency }) => currency));
  return joinWithAnd(
    groups.map(([currency, group]) => {
      const total = sumBy(group, ({ balance }) => balance);
      return formatChannelMoney(total, currency, channel);
    }),
  );
}

function formatChannelMoney(amount: Amount, currency: string, channel: Channel): string {
  if (channel === 'Call') return formatSpokenMoney(amount, currency);
  const text = formatExactMoney(amount, currency);
  // `₹` is outside GSM-7, and would cut a segment from 160 characters to 70.
  return channel === 'SMS' ? text.replace('₹', 'Rs. ') : text;
}

function joinWithAnd(items: string[]): string {
  return items.length > 1 ? `${items.slice(0, -1).join(', ')} and ${items.at(-1)}` : items.join('');
}
