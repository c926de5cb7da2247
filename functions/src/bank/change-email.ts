import { formatBankText, type BankDetail } from '@chukta/core';
import { html } from 'hono/html';

import { renderEmailLayout } from '../mail/email-layout';
import type { Email } from '../mail/mailer';

const WARNING = 'If you did not make this change, open Chukta now and correct it under Settings, Bank details.';

export async function buildBankChangeEmail(to: string, companyName: string, detail: BankDetail): Promise<Email> {
  const summary = `Reminders from ${companyName} now ask customers to pay to ${formatBankText(detail, 'Email', 'en')}.`;
  const content = html`<p>${summary}</p>
    <p><strong>${WARNING}</strong></p>`;
  return {
    senderName: 'Chukta',
    to,
    subject: `Bank details changed for ${companyName}`,
    text: `Your bank details were changed. ${summary}\n\n${WARNING}`,
    html: await renderEmailLayout({
      heading: 'Bank details changed',
      content,
      footer: 'Chukta tells the Owner of every change.',
    }),
  };
}
