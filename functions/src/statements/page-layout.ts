import { createHash } from 'node:crypto';

import { html, raw } from 'hono/html';

import type { WebhookResponse } from '../channels/webhook';
import type { Markup } from '../mail/email-layout';
import { PAGE_STYLE } from './page-style';
import type { Wording } from './wording';

const STYLE_HASH = createHash('sha256').update(PAGE_STYLE).digest('base64');

/** The page's URL is its only secret, so the page loads nothing, runs no script and sends no referrer. */
const PAGE_HEADERS = {
  'content-security-policy': `default-src 'none'; style-src 'sha256-${STYLE_HASH}'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'`,
  'referrer-policy': 'no-referrer',
  'x-content-type-options': 'nosniff',
  'x-robots-tag': 'noindex, nofollow',
};

/** The title names nobody, because a messenger shows it as the link's preview. */
export async function createPageResponse(status: number, content: Markup, wording: Wording): Promise<WebhookResponse> {
  const page = await html`<!doctype html>
    <html lang="${wording.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="format-detection" content="telephone=no" />
        <title>${wording.title}</title>
        ${raw(`<style>${PAGE_STYLE}</style>`)}
      </head>
      <body>
        ${content}
      </body>
    </html>`;
  return { status, contentType: 'text/html', headers: PAGE_HEADERS, body: page.toString() };
}

export function createMessageResponse(
  status: number,
  title: string,
  message: string,
  wording: Wording,
): Promise<WebhookResponse> {
  return createPageResponse(
    status,
    html`<main class="card message">
      <h1>${title}</h1>
      <p class="textSecondary">${message}</p>
    </main>`,
    wording,
  );
}

export function createRedirectResponse(location: string): WebhookResponse {
  return { status: 303, headers: { ...PAGE_HEADERS, location }, body: '' };
}
