import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@chukta/core';
import { html } from 'hono/html';

import { renderEmailLayout } from '../mail/email-layout';
import type { Email } from '../mail/mailer';

const VALIDITY_NOTICE = `It works once, for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. Do not share it with anyone.`;
const IGNORE_NOTICE = 'If you did not ask for this code, you can ignore this e-mail.';

export async function buildCodeEmail(to: string, code: string, codeName: string): Promise<Email> {
  return {
    senderName: 'Chukta',
    to,
    subject: codeName,
    text: `${codeName} is ${code}.\n\n${VALIDITY_NOTICE}\n\n${IGNORE_NOTICE}`,
    html: await renderEmailLayout({
      heading: 'Chukta',
      content: html`<div>${codeName} is</div>
        <div style="margin: 16px 0; font-size: 32px; font-weight: 700; letter-spacing: 6px">${code}</div>
        <div>${VALIDITY_NOTICE}</div>`,
      footer: IGNORE_NOTICE,
    }),
  };
}
