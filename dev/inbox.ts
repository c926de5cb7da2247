import { Hono } from 'hono';
import { html } from 'hono/html';

import { LIGHT_COLORS as colors } from '@/constants/colors';
import type { ReceivedMessage } from '@/test/fakes/received-message';

const MAX_SHOWN_MESSAGE_COUNT = 50;

/** Serves `messages`, which the fakes fill newest first, as a page and as JSON. The functions post push messages. */
export function createInbox(messages: ReceivedMessage[]): Hono {
  return new Hono()
    .get('/', (context) => context.html(renderPage(messages)))
    .get('/api/messages', (context) => context.json(messages.map(({ channel, to, text }) => ({ channel, to, text }))))
    .post('/api/messages', async (context) => {
      messages.unshift(await context.req.json<ReceivedMessage>());
      return context.body(null, 204);
    });
}

function renderPage(messages: ReceivedMessage[]): ReturnType<typeof html> {
  return html`<!doctype html>
    <html lang="en">
      <meta charset="utf-8" />
      <title>Chukta inbox</title>
      <style>
        body {
          max-width: 680px;
          margin: 32px auto;
          padding: 0 16px;
          font: 15px/1.5 system-ui;
          background: ${colors.background};
        }
        article {
          margin: 12px 0;
          padding: 16px;
          border: 1px solid ${colors.border};
          border-radius: 12px;
          background: ${colors.surface};
        }
        pre {
          font: inherit;
          white-space: pre-wrap;
          overflow-wrap: anywhere;
        }
        iframe {
          width: 100%;
          height: 520px;
          border: 0;
        }
        small,
        summary {
          color: ${colors.textSecondary};
        }
      </style>
      <h1>Inbox</h1>
      ${messages.length === 0 ? html`<p>Sign-in codes, reminders and push messages appear here.</p>` : ''}
      ${messages.slice(0, MAX_SHOWN_MESSAGE_COUNT).map(renderMessage)}
      <script>
        setInterval(async () => {
          const response = await fetch('/api/messages');
          if ((await response.json()).length !== ${messages.length}) location.reload();
        }, 1000);
      </script>
    </html>`;
}

function renderMessage(message: ReceivedMessage): ReturnType<typeof html> {
  return html`<article>
    <small>${message.channel} to ${message.to}</small>
    <div><strong>${message.subject}</strong></div>
    <pre>${message.text}</pre>
    ${
      message.html &&
      html`<details>
        <summary>HTML</summary>
        <iframe sandbox title="HTML part" srcdoc="${message.html}"></iframe>
      </details>`
    }
  </article>`;
}
