import { createHmac, randomUUID } from 'node:crypto';

import { Hono } from 'hono';

import { startHttpServer } from './http-server';
import { postReport, TEST_NUMBERS, type FakeOptions, type RunningServer } from './received-message';

const ACCOUNT = {
  phoneNumberId: '100000000000001',
  accessToken: 'development-only-access-token',
  appSecret: 'development-only-app-secret',
  verifyToken: 'development-only-verify-token',
  template: {
    name: 'payment_reminder',
    language: 'en',
    wording: 'Payment reminder\n\n{{1}}\n\nSent with Chukta',
    parameters: ['message'],
  },
};

interface TemplateMessage {
  to: string;
  biz_opaque_callback_data: string;
  template: { name: string; components: [{ parameters: { text: string }[] }] };
}

/** Returns the `whatsapp` configuration that addresses this fake. */
export function getWhatsappConfig(port: number) {
  return { ...ACCOUNT, graphUrl: `http://127.0.0.1:${port}` };
}

/** Builds a signed status notification. */
export function buildStatusNotification(status: object) {
  const body = JSON.stringify({ entry: [{ changes: [{ field: 'messages', value: { statuses: [status] } }] }] });
  const signature = createHmac('sha256', ACCOUNT.appSecret).update(body).digest('hex');
  return { body, headers: { 'content-type': 'application/json', 'x-hub-signature-256': `sha256=${signature}` } };
}

function findErrorCode({ to, template }: TemplateMessage, authorization: string | undefined): number | null {
  const [{ parameters }] = template.components;
  if (authorization !== `Bearer ${ACCOUNT.accessToken}`) return 190;
  if (template.name !== ACCOUNT.template.name) return 132001;
  if (parameters.length !== ACCOUNT.template.parameters.length) return 132000;
  if (parameters.some(({ text }) => /[\n\t]| {5}/.test(text))) return 132012;
  if (`+${to}` === TEST_NUMBERS.throttled) return 130429;
  return `+${to}` === TEST_NUMBERS.refused ? 131026 : null;
}

/** The Cloud API's `messages` endpoint. With `webhookUrl` it posts a status for each message. */
export function startWhatsappFake({ port, onMessage }: FakeOptions, webhookUrl?: string): Promise<RunningServer> {
  const app = new Hono().post(`/:version/${ACCOUNT.phoneNumberId}/messages`, async (context) => {
    const message = await context.req.json<TemplateMessage>();
    const code = findErrorCode(message, context.req.header('authorization'));
    if (code) return context.json({ error: { code } }, 400);

    const { biz_opaque_callback_data, template } = message;
    const to = `+${message.to}`;
    const text = ACCOUNT.template.wording.replace('{{1}}', () => template.components[0].parameters[0]!.text);
    onMessage({ channel: 'WhatsApp', to, text, fields: { biz_opaque_callback_data } });

    const id = `wamid.${randomUUID()}`;
    const result =
      to === TEST_NUMBERS.undelivered ? { status: 'failed', errors: [{ code: 131026 }] } : { status: 'delivered' };
    if (webhookUrl) postReport(webhookUrl, buildStatusNotification({ id, biz_opaque_callback_data, ...result }));
    return context.json({ messaging_product: 'whatsapp', messages: [{ id }] });
  });
  return startHttpServer(app, port);
}
