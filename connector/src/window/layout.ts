import { html } from 'hono/html';

import { MARK_PATH } from '../../../constants/brand';
import { LIGHT_COLORS } from '../../../constants/colors';
import type { Markup, Tone } from './elements';

export const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 48 48">
  <rect width="48" height="48" rx="11" fill="${LIGHT_COLORS.primary}"/>
  <path d="${MARK_PATH}" fill="none" stroke="${LIGHT_COLORS.onPrimary}"
    stroke-width="4" stroke-linecap="round" stroke-linejoin="round"/>
</svg>`;

export interface Badge {
  label: string;
  tone: Tone;
}

interface PageOptions {
  content: Markup;
  footer?: Markup;
  badge?: Badge;
  /** True reloads the page every second, so it must hold no input field. */
  refreshes?: boolean;
}

export function getCompanyPagePath({ companyId }: { companyId: string }): string {
  return `/companies/${encodeURIComponent(companyId)}`;
}

export function renderPage({ content, footer, badge, refreshes = false }: PageOptions): Markup {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Chukta Connector</title>
        <link rel="icon" href="/logo.svg" />
        <link rel="stylesheet" href="/window.css" />
        <script type="module" src="/window.js"></script>
      </head>
      <body>
        <p id="stopped" class="danger" role="alert" hidden>
          The connector has stopped. Start it again to keep syncing.
        </p>
        <div id="page" data-refreshes="${String(refreshes)}">
          <header>
            <img src="/logo.svg" alt="" width="32" height="32" />
            <h1>Chukta Connector</h1>
            ${badge && html`<span class="badge ${badge.tone}" role="status">${badge.label}</span>`}
          </header>
          <main>${content}</main>
          ${footer && html`<footer>${footer}</footer>`}
        </div>
      </body>
    </html>`;
}
