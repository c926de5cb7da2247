import { getCompanyPath, getDocumentPath, type Contact } from '@chukta/core';
import { html } from 'hono/html';

import { applyAccountChanges } from '../accounts/apply-account-changes';
import { BUTTON_STYLE, renderEmailLayout, type Markup } from '../mail/email-layout';
import type { Dependencies } from '../runtime/dependencies';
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
  const [company, contact] = await Promise.all([
    database.getDocument(getCompanyPath(target.companyId)),
    database.getDocument(getDocumentPath(target.companyId, 'contacts', target.id)),
  ]);
  const heading = company?.name ?? 'Chukta';

  if (contact && !contact.isUnsubscribed) {
    if (method !== 'POST') {
      const form = html`<form method="post">
        <p>Stop payment reminders to ${contact.value}?</p>
        <button style="${BUTTON_STYLE}">Unsubscribe</button>
      </form>`;
      return renderPage(heading, form);
    }
    await markUnsubscribed(dependencies, target.companyId, contact);
  }
  return renderPage(heading, html`<p>You will get no more payment reminders from us at this address.</p>`);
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

async function renderPage(heading: string, content: Markup): Promise<WebhookResponse> {
  const body = await renderEmailLayout({ heading, content, footer: 'Reminders are sent by Chukta.' });
  return { status: 200, contentType: 'text/html', body };
}
