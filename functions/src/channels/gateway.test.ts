import { readdirSync, readFileSync } from 'node:fs';

import { Hono } from 'hono';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import { expect, it, onTestFinished } from 'vitest';

import { startHttpServer } from '@/test/fakes/http-server';

import { smsProfileSchema, voiceProfileSchema } from './channel-config';
import { fillPlaceholders, parseGatewayReport, sendGatewayMessage } from './gateway';

const PROFILE_DIRECTORY = 'docs/gateways';
const HOSTILE_TEXT = '"<b>A & B</b>"&to=1\n{to}';

function readProfile(fileName: string) {
  const schema = fileName.startsWith('sms') ? smsProfileSchema : voiceProfileSchema;
  return schema.parse(JSON.parse(readFileSync(`${PROFILE_DIRECTORY}/${fileName}`, 'utf8')));
}

/** Sends `text` by a documented profile to a loopback server that gives the stated response. */
async function sendText(fileName: string, text: string, responseBody = '{}', status: ContentfulStatusCode = 200) {
  let requestBody = '';
  const app = new Hono().post('/', async (context) => {
    requestBody = await context.req.text();
    return context.text(responseBody, status);
  });
  const server = await startHttpServer(app, 0);
  onTestFinished(server.stopServer);
  const profile = { ...readProfile(fileName), url: `http://127.0.0.1:${server.port}/` };
  const providerId = await sendGatewayMessage(profile, { to: '+919876543210', text, templateId: '1107' }, 15);
  return { providerId, requestBody };
}

it.each(readdirSync(PROFILE_DIRECTORY))('accepts the documented profile %s', (fileName) => {
  expect(() => readProfile(fileName)).not.toThrow();
});

it('keeps the text whole in a form', async () => {
  const { requestBody } = await sendText('sms-jasmin.json', HOSTILE_TEXT, 'Success "1"');

  expect(Object.fromEntries(new URLSearchParams(requestBody))).toMatchObject({
    to: '919876543210',
    content: HOSTILE_TEXT,
  });
});

it('keeps the text whole in JSON', async () => {
  const { requestBody } = await sendText('sms-plivo-india.json', HOSTILE_TEXT);

  expect(JSON.parse(requestBody)).toEqual({
    src: 'CHUKTA',
    dst: '+919876543210',
    text: HOSTILE_TEXT,
    dlt_template_id: '1107',
  });
});

it('applies unicodeParameters to text outside GSM-7', async () => {
  const fields = new URLSearchParams((await sendText('sms-jasmin.json', '₹5', 'Success "1"')).requestBody);

  expect(['coding', 'hex-content', 'content'].map((name) => fields.get(name))).toEqual(['8', '20b90035', null]);
});

it.each([
  ['sms-jasmin.json', 'Success "abc"'],
  ['sms-plivo-india.json', '{"message_uuid": ["abc"]}'],
])('reads the message ID by %s', async (fileName, responseBody) => {
  expect((await sendText(fileName, 'Hello', responseBody)).providerId).toBe('abc');
});

it.each([
  [200, 'refused-permanently'],
  [400, 'refused-permanently'],
  [401, 'channel-fault'],
  [429, 'refused-temporarily'],
  [504, 'outcome-unknown'],
] as const)('takes an error with HTTP status %i as %s', async (status, reason) => {
  await expect(sendText('sms-jasmin.json', 'Hello', 'Error', status)).rejects.toMatchObject({ reason });
});

it('escapes the text in a speech document', () => {
  expect(fillPlaceholders('<Say>{textXml}</Say>', { text: '</Say><Dial>{to}' })).toBe(
    '<Say>&lt;/Say&gt;&lt;Dial&gt;{to}</Say>',
  );
});

it.each(['8', 'constructor'])('ignores the unmapped status %s', (status) => {
  expect(parseGatewayReport(readProfile('sms-kannel.json'), { status })).toBeNull();
});
