import {
  composeMessage,
  formatCalendarDate,
  formatExactMoney,
  formatInvoiceNumbers,
  formatTotalBalance,
  joinMessageParts,
  type MessageContent,
  type MessagePart,
  type RemindedInvoice,
} from '@chukta/core';
import { sortBy } from 'es-toolkit';
import { html } from 'hono/html';

import { LIGHT_COLORS as colors } from '@/constants/colors';

import { renderEmailLayout, type Markup } from '../mail/email-layout';
import type { Email } from '../mail/mailer';

const CELL_STYLE = `padding: 10px 0; border-bottom: 1px solid ${colors.border}`;

export async function buildReminderEmail(
  content: MessageContent,
  addresses: Pick<Email, 'to' | 'replyTo'>,
  unsubscribeUrl: string,
): Promise<Email> {
  const invoices = sortBy(content.invoices, ['dueDate']);
  const { parts } = composeMessage(content);
  const textSections =
    invoices.length > 1 ? [joinMessageParts(parts), formatInvoiceList(invoices)] : [joinMessageParts(parts)];
  return {
    ...addresses,
    senderName: content.companyName,
    subject: `Payment reminder from ${content.companyName}: ${formatInvoiceNumbers(invoices)}`,
    headers: { 'List-Unsubscribe': `<${unsubscribeUrl}>`, 'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click' },
    text: [...textSections, `Unsubscribe: ${unsubscribeUrl}`].join('\n\n'),
    html: await renderEmailLayout({
      heading: content.companyName,
      content: html`<div>${parts.map(renderMessagePart)}</div>
        ${renderInvoiceTable(invoices)}`,
      footer: html`Sent for ${content.companyName} by Chukta.
        <a href="${unsubscribeUrl}" style="color: inherit">Unsubscribe</a>`,
    }),
  };
}

function formatInvoiceList(invoices: RemindedInvoice[]): string {
  const lines = invoices.map(
    ({ number, dueDate, balance, currency }) =>
      `${number}, due ${formatCalendarDate(dueDate)}: ${formatExactMoney(balance, currency)}`,
  );
  return [...lines, `Total: ${formatTotalBalance(invoices)}`].join('\n');
}

function renderMessagePart({ text, placeholder }: MessagePart): Markup {
  const lines = text.split('\n').map((line, index) => (index === 0 ? line : html`<br />${line}`));
  return placeholder && placeholder !== 'customer' ? html`<strong>${lines}</strong>` : html`${lines}`;
}

function renderInvoiceTable(invoices: RemindedInvoice[]): Markup {
  return html`<table cellpadding="0" cellspacing="0" style="width: 100%; margin-top: 24px; font-size: 14px">
    <tr style="color: ${colors.textSecondary}; font-size: 12px">
      <th align="left" style="${CELL_STYLE}">Invoice</th>
      <th align="left" style="${CELL_STYLE}">Due date</th>
      <th align="right" style="${CELL_STYLE}">Balance</th>
    </tr>
    ${invoices.map(renderInvoiceRow)}
    <tr style="font-size: 16px">
      <th align="left" colspan="2" style="padding-top: 12px">Total due</th>
      <th align="right" style="padding-top: 12px">${formatTotalBalance(invoices)}</th>
    </tr>
  </table>`;
}

function renderInvoiceRow({ number, dueDate, balance, currency }: RemindedInvoice): Markup {
  return html`<tr>
    <td style="${CELL_STYLE}">${number}</td>
    <td style="${CELL_STYLE}">${formatCalendarDate(dueDate)}</td>
    <td align="right" style="${CELL_STYLE}">${formatExactMoney(balance, currency)}</td>
  </tr>`;
}
