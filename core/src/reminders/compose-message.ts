import { groupBy, sortBy, sumBy } from 'es-toolkit';

import { formatDateInLanguage } from '../dates/date-locales';
import type { ApprovedTemplate } from '../entities/channel-setup';
import type { Invoice } from '../entities/invoice';
import type { Language } from '../entities/language';
import type { Channel } from '../entities/reminder';
import type { Amount } from '../money/amounts';
import { formatExactMoney } from '../money/format';
import {
  collapseWhitespace,
  fillApprovedTemplate,
  getValueLanguage,
  selectApprovedVersion,
  type ComposedMessage,
} from './approved-template';
import { formatBankText, type BankAccount } from './bank-text';
import { MESSAGE_WORDINGS } from './message-wording';
import { formatSpokenMoney } from './speech';
import { renderTemplate, type MessagePart, type PlaceholderValues } from './template';

const MAX_LISTED_NUMBER_COUNT = 3;

export type RemindedInvoice = Pick<Invoice, 'number' | 'dueDate' | 'balance' | 'currency'>;

export interface MessageContent {
  language: Language;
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
  const language = getValueLanguage(content.approvedTemplate, content.language);
  const wording = MESSAGE_WORDINGS[language];
  const values = getPlaceholderValues({ ...content, language });
  const companyName = collapseWhitespace(content.companyName);
  const statementUrl = content.statementUrl ?? wording.previewUrl;
  const signature = content.channel === 'Call' ? wording.spoken.signature(companyName) : companyName;
  const messageParts = [
    ...renderTemplate(content.templateBody, values),
    { text: `\n\n${signature}`, placeholder: null },
  ];
  const approvedVersion = content.approvedTemplate && selectApprovedVersion(content.approvedTemplate, language);
  return approvedVersion
    ? fillApprovedTemplate(approvedVersion, { language, values, companyName, statementUrl, messageParts })
    : { parts: messageParts, parameters: [] };
}

/** Renders a message for a member's own phone. Members may not read the account number, so it links to the statement. */
export function composePhoneMessage(content: MessageContent): MessagePart[] {
  const wording = MESSAGE_WORDINGS[content.language];
  const templateBody = content.bank
    ? content.templateBody.replaceAll('{bank}', wording.linkedAccount)
    : content.templateBody;
  return [
    ...composeMessage({ ...content, templateBody, approvedTemplate: undefined, bank: null }).parts,
    { text: `\n\n${wording.statementLine(content.statementUrl ?? wording.previewUrl)}`, placeholder: null },
  ];
}

export function needsStatementLink({ language, channel, approvedTemplate }: MessageContent): boolean {
  const approvedVersion = approvedTemplate && selectApprovedVersion(approvedTemplate, language);
  return channel === 'Email' || Boolean(approvedVersion?.parameters.includes('statement'));
}

function getPlaceholderValues({
  language,
  channel,
  customerName,
  bank,
  ...content
}: MessageContent): PlaceholderValues {
  const invoices = sortBy(content.invoices, ['dueDate']);
  const wording = MESSAGE_WORDINGS[language];
  const { datePattern } = channel === 'Call' ? wording.spoken : wording;
  return {
    customer: collapseWhitespace(customerName),
    invoice: collapseWhitespace(formatInvoiceNumbers(invoices, language)),
    amount: formatTotalBalance(invoices, language, channel),
    dueDate: invoices[0] ? formatDateInLanguage(invoices[0].dueDate, language, datePattern) : null,
    bank: bank && collapseWhitespace(formatBankText(bank, channel, language)),
  };
}

/** Returns `INV-1`, `INV-1 and INV-2`, or `INV-1, INV-2 and 3 more`. */
export function formatInvoiceNumbers(invoices: RemindedInvoice[], language: Language): string {
  const numbers = invoices.map(({ number }) => number);
  if (numbers.length <= MAX_LISTED_NUMBER_COUNT) return joinWithAnd(numbers, language);
  return joinWithAnd([...numbers.slice(0, 2), MESSAGE_WORDINGS[language].moreInvoices(numbers.length - 2)], language);
}

/** Returns one total for each currency. */
export function formatTotalBalance(
  invoices: RemindedInvoice[],
  language: Language,
  channel: Channel = 'Email',
): string {
  const groups = Object.entries(groupBy(invoices, ({ currency }) => currency));
  return joinWithAnd(
    groups.map(([currency, group]) => {
      const total = sumBy(group, ({ balance }) => balance);
      return formatChannelMoney(total, currency, channel, language);
    }),
    language,
  );
}

function formatChannelMoney(amount: Amount, currency: string, channel: Channel, language: Language): string {
  if (channel === 'Call') return formatSpokenMoney(amount, currency, language);
  const text = formatExactMoney(amount, currency);
  return channel === 'SMS' ? text.replace('₹', MESSAGE_WORDINGS[language].smsRupeeSign) : text;
}

function joinWithAnd(items: string[], language: Language): string {
  const { and } = MESSAGE_WORDINGS[language];
  return items.length > 1 ? `${items.slice(0, -1).join(', ')} ${and} ${items.at(-1)}` : items.join('');
}
