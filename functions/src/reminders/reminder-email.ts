import {
  composeMessage,
  formatExactMoney,
  formatInvoiceNumbers,
  formatTotalBalance,
  joinMessageParts,
  type MessageContent,
  type MessagePart,
  type RemindedInvoice,
} from '@chukta/core';
import { compact, sortBy } from 'es-toolkit';
import { html } from 'hono/html';

import { LIGHT_COLORS as colors } from '@/constants/colors';

import { BUTTON_STYLE, renderEmailLayout, type Markup } from '../mail/email-layout';
import type { Email } from '../mail/mailer';
import { WORDINGS, type Wording } from '../statements/wording';

const MAX_LISTED_INVOICE_COUNT = 100;
const CELL_STYLE = `padding: 10px 0; border-bottom: 1px solid ${colors.border}`;

interface InvoiceRow {
  label: string;
  /** Null in the row that sums the unlisted invoices. */
  dueDate: string | null;
  amount: string;
}

export async function buildReminderEmail(
  content: MessageContent,
  addresses: Pick<Email, 'to' | 'replyTo'>,
  unsubscribeUrl: string,
): Promise<Email> {
  const wording = WORDINGS[content.language];
  const invoices = sortBy(content.invoices, ['dueDate']);
  const { parts } = composeMessage(content);
  const { statementUrl } = content;
  const textSections = compact([
    joinMessageParts(parts),
    invoices.length > 1 && formatInvoiceList(invoices, wording),
    statementUrl && wording.email.statementLine(statementUrl),
  ]);
  return {
    ...addresses,
    senderName: content.companyName,
    subject: wording.email.subject(content.companyName, formatInvoiceNumbers(invoices, content.language)),
    headers: { 'List-Unsubscribe': `<${unsubscribeUrl}>`, 'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click' },
    text: [...textSections, `${wording.email.unsubscribe}: ${unsubscribeUrl}`].join('\n\n'),
    html: await renderEmailLayout({
      language: content.language,
      heading: content.companyName,
      content: html`<div>${parts.map(renderMessagePart)}</div>
        ${renderInvoiceTable(invoices, wording)} ${statementUrl && renderStatementButton(statementUrl, wording)}`,
      footer: html`${wording.email.footer(content.companyName)}
        <a href="${unsubscribeUrl}" style="color: inherit">${wording.email.unsubscribe}</a>`,
    }),
  };
}

function listInvoiceRows(invoices: RemindedInvoice[], wording: Wording): InvoiceRow[] {
  const rows = invoices.slice(0, MAX_LISTED_INVOICE_COUNT).map(({ number, dueDate, balance, currency }) => ({
    label: number,
    dueDate: wording.formatDate(dueDate),
    amount: formatExactMoney(balance, currency),
  }));
  const unlisted = invoices.slice(MAX_LISTED_INVOICE_COUNT);
  if (unlisted.length === 0) return rows;
  return [
    ...rows,
    {
      label: wording.email.unlisted(unlisted.length),
      dueDate: null,
      amount: formatTotalBalance(unlisted, wording.language),
    },
  ];
}

function formatInvoiceList(invoices: RemindedInvoice[], wording: Wording): string {
  const lines = listInvoiceRows(invoices, wording).map(({ label, dueDate, amount }) =>
    dueDate ? wording.email.invoiceLine(label, dueDate, amount) : `${label}: ${amount}`,
  );
  return [...lines, wording.email.totalLine(formatTotalBalance(invoices, wording.language))].join('\n');
}

function renderMessagePart({ text, placeholder }: MessagePart): Markup {
  const lines = text.split('\n').map((line, index) => (index === 0 ? line : html`<br />${line}`));
  return placeholder && placeholder !== 'customer' ? html`<strong>${lines}</strong>` : html`${lines}`;
}

function renderStatementButton(statementUrl: string, wording: Wording): Markup {
  return html`<a
      href="${statementUrl}"
      style="${BUTTON_STYLE}; display: block; margin-top: 24px; text-align: center; text-decoration: none"
      >${wording.email.statementButton}</a
    >
    <p style="margin: 8px 0 0; color: ${colors.textSecondary}; font-size: 13px; text-align: center">
      ${wording.email.statementHint}
    </p>`;
}

function renderInvoiceTable(invoices: RemindedInvoice[], wording: Wording): Markup {
  return html`<table cellpadding="0" cellspacing="0" style="width: 100%; margin-top: 24px; font-size: 14px">
    <tr style="color: ${colors.textSecondary}; font-size: 12px">
      <th align="left" style="${CELL_STYLE}">${wording.columns.invoice}</th>
      <th align="left" style="${CELL_STYLE}">${wording.columns.dueDate}</th>
      <th align="right" style="${CELL_STYLE}">${wording.columns.balance}</th>
    </tr>
    ${listInvoiceRows(invoices, wording).map(renderInvoiceRow)}
    <tr style="font-size: 16px">
      <th align="left" colspan="2" style="padding-top: 12px">${wording.email.totalDue}</th>
      <th align="right" style="padding-top: 12px">${formatTotalBalance(invoices, wording.language)}</th>
    </tr>
  </table>`;
}

function renderInvoiceRow({ label, dueDate, amount }: InvoiceRow): Markup {
  return html`<tr>
    <td style="${CELL_STYLE}">${label}</td>
    <td style="${CELL_STYLE}">${dueDate}</td>
    <td align="right" style="${CELL_STYLE}">${amount}</td>
  </tr>`;
}
