import { getCompanyPath, getDocumentPath, type Contact, type Language } from '@chukta/core';
import { html } from 'hono/html';

import { applyAccountChanges } from '../accounts/apply-account-changes';
import { BUTTON_STYLE, renderEmailLayout, type Markup } from '../mail/email-layout';
import { readMessageLanguage } from '../reminders/message-language';
import type { Dependencies } from '../runtime/dependencies';
import { WORDINGS } from '../statements/wording';
import { readLinkToken } from './signed-links';
import { FORBIDDEN_RESPONSE, type WebhookRequest, type WebhookResponse } from './webhook';

/** A POST unsubscribes (RFC 8058). A GET only asks, because mail scanners follow links. */
export async function unsubscribe(
  { method, query }: WebhookRequest,
  dependencies: Dependencies,
): Promise<WebhookResponse> {
  const { config, database } = dependencies;
  const target = readLinkToken(config, 'unsubscribe', query.token);
  if (!target) return FORBIDDEN_RESPONSE;
  const [company, contact, language] = await Promise.all([
    database.getDocument(getCompanyPath(target.companyId)),
    database.getDocument(getDocumentPath(target.companyId, 'contacts', target.id)),
    readMessageLanguage(database, target.companyId),
  ]);
  const heading = company?.name ?? 'Chukta';
  const wording = WORDINGS[language];

  if (contact && !contact.isUnsubscribed) {
    if (method !== 'POST') {
      const form = html`<form method="post">
        <p>${wording.unsubscribe.question(contact.value)}</p>
        <button style="${BUTTON_STYLE}">${wording.email.unsubscribe}</button>
      </form>`;
      return renderPage(language, heading, form);
    }
    await markUnsubscribed(dependencies, target.companyId, contact);
  }
  return renderPage(language, heading, html`<p>${wording.unsubscribe.done}</p>`);
}

async function markUnsubscribed(
  dependencies: Dependencies,
  companyId: string,
  { id, customerId }: Contact,
): Promise<void> {
  await applyAccountChanges(
    dependencies,
    { companyId },
    {
      customerIds: [customerId],
      planEdit: (accounts) => ({
        shouldMatch: false,
        changes: accounts
          .flatMap(({ contacts }) => contacts)
          .filter((contact) => contact.id === id)
          .map((contact) => ({ collection: 'contacts', id, record: { ...contact, isUnsubscribed: true } })),
      }),
    },
  );
}

async function renderPage(language: Language, heading: string, content: Markup): Promise<WebhookResponse> {
  const body = await renderEmailLayout({ language, heading, content, footer: WORDINGS[language].unsubscribe.footer });
  return { status: 200, contentType: 'text/html', body };
}
