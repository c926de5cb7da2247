import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { unescape } from 'es-toolkit';
import { Hono } from 'hono';
import { basicAuth } from 'hono/basic-auth';

import { startHttpServer } from './http-server';
import { postReport, TEST_NUMBERS, type FakeOptions, type RunningServer } from './received-message';

const CREDENTIALS = { username: 'chukta', password: 'development-only' };

/** Returns the `sms` and `voice` profiles that address this fake. */
export function getGatewayProfiles(port: number) {
  const shared = {
    basicAuth: CREDENTIALS,
    encoding: 'form',
    messageIdPath: 'id',
    callback: {
      idField: 'id',
      secret: 'development-only-callback-secret-0123',
      statusField: 'status',
      statusMap: { delivered: 'Delivered', failed: 'Failed' },
    },
  };
  const speechDocument = '<Response><Say>{textXml}</Say></Response>';
  return {
    sms: {
      ...shared,
      url: `http://127.0.0.1:${port}/sms`,
      parameters: { to: '{to}', text: '{text}', callbackUrl: '{callbackUrl}' },
    },
    voice: {
      ...shared,
      url: `http://127.0.0.1:${port}/calls`,
      parameters: { to: '{to}', speech: speechDocument, callbackUrl: '{callbackUrl}', answerUrl: '{answerUrl}' },
      answer: { contentType: 'application/xml', bodyTemplate: speechDocument },
    },
  };
}

/** An SMS and voice gateway. With `shouldReport` it posts a delivery report for each message. */
export function startGatewayFake({ port, onMessage }: FakeOptions, shouldReport = false): Promise<RunningServer> {
  const app = new Hono().use(basicAuth(CREDENTIALS)).post('/:resource', async (context) => {
    const fields = Object.fromEntries(new URLSearchParams(await context.req.text()));
    const { to = '', text = '', speech, callbackUrl } = fields;
    if (to === TEST_NUMBERS.refused) return context.json({ error: 'Invalid number', text }, 400);
    if (to === TEST_NUMBERS.throttled) return context.json({ error: 'Too many requests' }, 429);
    if (to === TEST_NUMBERS.timeout) await sleep(60_000, undefined, { ref: false });

    if (speech) onMessage({ channel: 'Call', to, text: unescape(speech.replace(/<[^>]*>/g, '')), fields });
    else onMessage({ channel: 'SMS', to, text, fields });

    const id = randomUUID();
    const status = to === TEST_NUMBERS.undelivered ? 'failed' : 'delivered';
    if (shouldReport && callbackUrl) postReport(callbackUrl, { body: new URLSearchParams({ id, status }) });
    return context.json({ id }, 201);
  });
  return startHttpServer(app, port);
}
