import { beforeEach, describe, expect, it } from 'vitest';

import { answerCall } from '@/functions/src/channels/answer-call';
import { reportDelivery, reportWhatsapp } from '@/functions/src/channels/delivery-reports';
import { unsubscribe } from '@/functions/src/channels/unsubscribe';

import { buildStatusNotification } from '../fakes/whatsapp';
import { allowWhatsapp, MOBILE, sendAndDeliver, syncDebtor } from '../support/followup-company';
import { buildSyncPayment } from '../support/sync-builders';
import { createTestCompany, type TestCompany } from '../support/test-company';
import { startTestServer } from '../support/test-server';

const HOSTILE_NAME = '<b>A & B</b>\r\nBcc: x@example.com {amount}';
let company: TestCompany;

beforeEach(async () => {
  company = await createTestCompany();
  await syncDebtor(company);
});

function buildRequest(url: string, body: unknown = {}, method = 'POST') {
  return { method, query: Object.fromEntries(new URLSearchParams(url.split('?')[1])), headers: {}, body };
}

function getMessage() {
  return company.server.messages.at(-1)!;
}

async function getReminder() {
  return (await company.listDocuments('reminders'))[0]!;
}

it.each([
  ['Email', 'accounts@example.com', '₹5,000.00 is outstanding on invoice INV-1, due on 1 Dec 2026'],
  ['WhatsApp', MOBILE, '₹5,000.00 is outstanding on invoice INV-1, due on 1 Dec 2026'],
  ['SMS', MOBILE, 'Rs. 5,000.00 is outstanding on invoice INV-1, due on 1 Dec 2026'],
  ['Call', MOBILE, '5 thousand rupees is outstanding on invoice INV-1, due on the 1st of December 2026'],
] as const)('sends on %s', async (channel, to, expectedText) => {
  await allowWhatsapp(company);

  await sendAndDeliver(company, channel);

  expect(company.server.messages).toMatchObject([{ channel, to, text: expect.stringContaining(expectedText) }]);
});

it.each(['Email', 'WhatsApp', 'Call'] as const)('keeps a customer’s name as text on %s', async (channel) => {
  await syncDebtor(company, { name: HOSTILE_NAME });
  await allowWhatsapp(company);

  await sendAndDeliver(company, channel);

  expect(getMessage().text).toContain('<b>A & B</b> Bcc: x@example.com {amount}');
});

it('defaults to the channel last used', async () => {
  await sendAndDeliver(company, 'SMS');

  await sendAndDeliver(company);

  expect(company.server.messages).toMatchObject([{ channel: 'SMS' }, { channel: 'SMS' }]);
});

it('refuses WhatsApp without opt-in', async () => {
  await expect(sendAndDeliver(company, 'WhatsApp')).rejects.toMatchObject({ reason: 'no-contact' });
});

describe('an unconfigured channel', () => {
  beforeEach(async () => {
    company = await createTestCompany({}, await startTestServer({ sms: undefined, whatsapp: undefined }));
  });

  it('is not listed', async () => {
    expect(await company.server.callFunction('listChannels', {}, 'owner')).toEqual({
      channels: ['Email', 'Call'],
      approvedTemplates: {},
    });
  });

  it('is refused', async () => {
    await syncDebtor(company);

    await expect(sendAndDeliver(company, 'SMS')).rejects.toMatchObject({ reason: 'channel-unavailable' });
  });
});

describe('an e-mail', () => {
  async function requestUnsubscribe(method: string, tokenSuffix = '') {
    await sendAndDeliver(company, 'Email');
    const url = /<(.+)>/.exec(getMessage().headers!['list-unsubscribe']!)![1]!;
    await unsubscribe(buildRequest(url + tokenSuffix, {}, method), company.server.dependencies);
  }

  it('has Reply-To and the one-click header', async () => {
    await sendAndDeliver(company);

    expect(getMessage().headers).toMatchObject({
      'reply-to': 'Reply-To: owner@example.com',
      'list-unsubscribe-post': 'List-Unsubscribe-Post: List-Unsubscribe=One-Click',
    });
  });

  it('gains no header from a name', async () => {
    company = await createTestCompany({ name: HOSTILE_NAME });
    await syncDebtor(company, { name: HOSTILE_NAME });

    await sendAndDeliver(company);

    expect(getMessage().to).toBe('accounts@example.com');
    expect(getMessage().headers).not.toHaveProperty('bcc');
  });

  it('is refused after a POST to its unsubscribe link, even after another sync', async () => {
    await requestUnsubscribe('POST');
    await syncDebtor(company);

    await expect(sendAndDeliver(company, 'Email')).rejects.toMatchObject({ reason: 'no-contact' });
  });

  it.each([
    ['a GET', 'GET', ''],
    ['a wrong token', 'POST', '0'],
  ])('is not unsubscribed by %s', async (_description, method, tokenSuffix) => {
    await requestUnsubscribe(method, tokenSuffix);

    expect(await company.listDocuments('contacts')).toMatchObject([
      { isUnsubscribed: false },
      { isUnsubscribed: false },
    ]);
  });
});

describe('a gateway’s report', () => {
  beforeEach(async () => {
    await sendAndDeliver(company, 'SMS');
  });

  function postReport(body: object, url = getMessage().fields!.callbackUrl!) {
    return reportDelivery(buildRequest(url, body), company.server.dependencies);
  }

  it.each([
    [['failed'], { status: 'Failed', error: 'undelivered' }],
    [['failed', 'delivered'], { status: 'Delivered', error: null }],
    [['delivered', 'sent', 'failed'], { status: 'Delivered', error: null }],
  ])('of %j leaves %j', async (statuses, expectedFields) => {
    for (const status of statuses) await postReport({ status });

    expect(await getReminder()).toMatchObject(expectedFields);
  });

  it('is found by its provider ID under the static secret', async () => {
    const { secret } = company.server.dependencies.config.sms!.callback!;

    await postReport({ id: (await getReminder()).providerId, status: 'delivered' }, `?secret=${secret}`);

    expect(await getReminder()).toMatchObject({ status: 'Delivered' });
  });

  it('changes nothing without a valid token or secret', async () => {
    const { id, providerId } = await getReminder();

    for (const url of ['', '?secret=wrong', `?token=${company.id}.${id}.wrong`])
      await postReport({ id: providerId, status: 'delivered' }, url);

    expect(await getReminder()).toMatchObject({ status: 'Sent' });
  });
});

describe('WhatsApp’s webhook', () => {
  async function postStatus(status: string, headerOverrides = {}) {
    await allowWhatsapp(company);
    await sendAndDeliver(company, 'WhatsApp');
    const { body, headers } = buildStatusNotification({ id: (await getReminder()).providerId, status });
    const request = {
      ...buildRequest('', JSON.parse(body)),
      rawBody: Buffer.from(body),
      headers: { ...headers, ...headerOverrides },
    };
    await reportWhatsapp(request, company.server.dependencies);
  }

  it('takes read as Delivered', async () => {
    await postStatus('read');

    expect(await getReminder()).toMatchObject({ status: 'Delivered' });
  });

  it('changes nothing without a valid signature', async () => {
    await postStatus('delivered', { 'x-hub-signature-256': 'sha256=0' });

    expect(await getReminder()).toMatchObject({ status: 'Sent' });
  });

  it.each([
    ['development-only-verify-token', { status: 200, body: '42' }],
    ['wrong', { status: 403 }],
  ])('answers a subscription with the token %s', async (token, expectedResponse) => {
    const request = buildRequest(`?hub.verify_token=${token}&hub.challenge=42`, {}, 'GET');

    expect(await reportWhatsapp(request, company.server.dependencies)).toMatchObject(expectedResponse);
  });
});

describe('a call’s speech document', () => {
  beforeEach(async () => {
    await syncDebtor(company, { name: '<Dial>A & B' });
    await sendAndDeliver(company, 'Call');
  });

  function fetchSpeech(urlField = 'answerUrl') {
    return answerCall(buildRequest(getMessage().fields![urlField]!), company.server.dependencies);
  }

  it('escapes the customer’s name', async () => {
    expect((await fetchSpeech()).body).toContain('a message for &lt;Dial&gt;A &amp; B.');
  });

  it('asks for nothing once the invoice is paid', async () => {
    await company.ingestBatch({ payments: [buildSyncPayment()] });

    expect((await fetchSpeech()).body).toContain('Please ignore this call');
  });

  it('is refused to the token for reports', async () => {
    expect((await fetchSpeech('callbackUrl')).status).toBe(403);
  });

  it('expires after an hour', async () => {
    company.server.advanceClock(3600);

    expect((await fetchSpeech()).status).toBe(403);
  });
});
