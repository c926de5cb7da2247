import { getSignUpIdentifier, type MemberRole, type User } from '@chukta/core';
import { html } from 'hono/html';

import { BUTTON_STYLE, renderEmailLayout } from '../mail/email-layout';
import type { Email } from '../mail/mailer';

const ROLE_DESCRIPTIONS: Record<MemberRole, string> = {
  Collector: 'You can see who owes what, send reminders and edit customers.',
  Viewer: 'You can see who owes what and read the reports.',
};
const IGNORE_NOTICE = 'If you were not expecting this invitation, you can ignore this e-mail.';

interface Invitation {
  email: string;
  role: MemberRole;
  companyName: string;
  inviter: User;
  appUrl: string;
}

export async function buildInvitationEmail({ email, role, companyName, inviter, appUrl }: Invitation): Promise<Email> {
  // Anyone can type any name, so the verified identifier always shows.
  const identifier = getSignUpIdentifier(inviter);
  const inviterText = inviter.name ? `${inviter.name} (${identifier})` : identifier;
  const introduction = `${inviterText} invited you to ${companyName} on Chukta as a ${role}. ${ROLE_DESCRIPTIONS[role]}`;
  const instruction = `Sign in with ${email}, in the Chukta app or on the web.`;
  const signInUrl = new URL('/sign-in', appUrl).href;

  return {
    senderName: 'Chukta',
    to: email,
    replyTo: inviter.email ?? undefined,
    subject: `Join ${companyName} on Chukta`,
    text: `${introduction}\n\n${instruction}\n${signInUrl}\n\n${IGNORE_NOTICE}`,
    html: await renderEmailLayout({
      heading: 'Chukta',
      content: html`<div>${introduction}</div>
        <a href="${signInUrl}" style="display: inline-block; margin: 20px 0; text-decoration: none; ${BUTTON_STYLE}"
          >Sign in</a
        >
        <div>${instruction}</div>`,
      footer: IGNORE_NOTICE,
    }),
  };
}
