import type { Language } from '@chukta/core';
import { html } from 'hono/html';

import { LIGHT_COLORS as colors } from '@/constants/colors';

export const BUTTON_STYLE = `padding: 14px 24px; border: 0; border-radius: 12px; font: inherit; font-weight: 600; background: ${colors.primary}; color: ${colors.onPrimary}`;

/** Markup from the `html` template tag, which escapes every interpolated string. */
export type Markup = ReturnType<typeof html>;

interface EmailLayout {
  language?: Language;
  heading: string;
  content: Markup;
  footer: Markup | string;
}

/** Mail clients ignore style sheets and flex layout, so this uses tables and inline styles. */
export async function renderEmailLayout({ language = 'en', heading, content, footer }: EmailLayout): Promise<string> {
  const page = await html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${heading}</title>
      </head>
      <body style="margin: 0; padding: 24px 12px; background: ${colors.background}">
        <table
          role="presentation"
          align="center"
          cellpadding="0"
          cellspacing="0"
          style="width: 100%; max-width: 560px; font: 15px/22px Inter, Helvetica, Arial, sans-serif; color: ${colors.text}"
        >
          <tr>
            <td
              style="padding: 20px 24px; border-radius: 12px 12px 0 0; background: ${colors.primary}; color: ${colors.onPrimary}; font-size: 20px; font-weight: 700"
            >
              ${heading}
            </td>
          </tr>
          <tr>
            <td
              style="padding: 24px; border: 1px solid ${colors.border}; border-top: 0; border-radius: 0 0 12px 12px; background: ${colors.surface}"
            >
              ${content}
            </td>
          </tr>
          <tr>
            <td style="padding: 16px 24px; color: ${colors.textSecondary}; font-size: 12px; text-align: center">
              ${footer}
            </td>
          </tr>
        </table>
      </body>
    </html>`;
  return page.toString();
}
