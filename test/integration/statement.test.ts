import { composeMessage, getDocumentPath, getMembershipId } from '@chukta/core';
import { range } from 'es-toolkit';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import { deliverReminder } from '@/functions/src/reminders/deliver-reminder';
import { createHashedId } from '@/functions/src/runtime/hashing';
import { handleStatementRequest } from '@/functions/src/statements/statement-page';

import { allowWhatsapp, CUSTOMER_ID, MOBILE, sendAndDeliver, syncDebtor } from '../support/followup-company';
import { findDocumentsWith, scanDatabase } from '../support/scan-database';
import { findStatementUrl } from '../support/statement-builders';
import { buildSyncCustomer, buildSyncInvoice, buildSyncPayment } from '../support/sync-builders';
import { createTestCompany, type TestCompany } from '../support/test-company';

const ACCOUNT_NUMBER = '50200012344821';
const INVOICE_ID = createHashedId('INV-1');
const DAY_SECONDS = 24 * 3600;
const MARKUP = '</textarea><script>alert("x")</script>';
let company: TestCompany;

beforeEach(async () => {
  company = await createTestCompany();
  await syncDebtor(company);
});

function getToken(messageText: string) {
  return findStatementUrl(messageText).searchParams.get('token')!;
}

async function sendLink() {
  await sendAndDeliver(company, 'Email');
  return getToken(company.server.messages.at(-1)!.text);
}

function getPage(token: unknown) {
  return handleStatementRequest(
    { method: 'GET', query: { token }, headers: {}, body: {} },
    company.server.dependencies,
  );
}

function postReply(token: string, kind: string, value: string) {
  return handleStatementRequest(
    { method: 'POST', query: { token }, headers: {}, body: { kind, value } },
    company.server.dependencies,
  );
}

function draftSms(userId?: string) {
  return company.callFunction('draftPhoneReminder', { customerId: CUSTOMER_ID, channel: 'SMS' }, userId);
}

function recordSms(invoiceIds = [INVOICE_ID]) {
  return company.callFunction('recordPhoneReminder', { customerId: CUSTOMER_ID, channel: 'SMS', invoiceIds });
}

function saveBankDetail() {
  return company.callFunction('saveBankDetail', {
    accountName: 'Meridian Traders',
    accountNumber: ACCOUNT_NUMBER,
    bankCode: 'HDFC0001234',
    note: null,
  });
}

function syncOtherDebtor() {
  return company.ingestBatch({
    customers: [buildSyncCustomer({ externalRef: 'c2', name: 'Lotus Interiors' })],
    invoices: [buildSyncInvoice({ externalRef: 'i2', customerRef: 'c2', number: 'LOTUS-1' })],
  });
}

function disputeInvoice() {
  return company.callFunction('disputeInvoice', {
    customerId: CUSTOMER_ID,
    invoiceId: INVOICE_ID,
    reason: 'Internal reason',
  });
}

describe('the statement page', () => {
  it('shows one customer only', async () => {
    await syncOtherDebtor();

    const { body } = await getPage(await sendLink());

    expect(body).toContain('Statement for Kaveri Hardware');
    expect(body).not.toMatch(/lotus/i);
  });

  it('shows the dues of the moment at which it is opened', async () => {
    const token = await sendLink();

    await company.ingestBatch({ payments: [buildSyncPayment({ amount: 2000 })] });

    expect((await getPage(token)).body).toContain('₹3,000.00 is overdue.');
  });

  it('shows the full account number', async () => {
    await saveBankDetail();

    expect((await getPage(await sendLink())).body).toContain(ACCOUNT_NUMBER);
  });

  it('marks a disputed invoice without the team’s reason', async () => {
    const token = await sendLink();
    await disputeInvoice();

    const { body } = await getPage(token);

    expect(body).toContain('₹5,000.00 is under review');
    expect(body).not.toContain('Internal reason');
  });

  it('shows no amount while the account is partly written', async () => {
    const token = await sendLink();
    await company.server.dependencies.database.runTransaction(async (transaction) =>
      transaction.updateDocument(getDocumentPath(company.id, 'customers', CUSTOMER_ID), { isReconciling: true }),
    );

    expect(await getPage(token)).toMatchObject({ status: 503, body: expect.not.stringContaining('₹') });
  });

  it('changes nothing on a GET, even one that carries a reply', async () => {
    const reply = { kind: 'Promise', value: '2027-01-10' };
    const request = { method: 'GET', query: { token: await sendLink(), ...reply }, headers: {}, body: reply };
    const documentsBefore = await scanDatabase(company.server);

    await handleStatementRequest(request, company.server.dependencies);

    expect(await scanDatabase(company.server)).toEqual(documentsBefore);
  });

  it('keeps a customer’s name as text', async () => {
    await syncDebtor(company, { name: MARKUP });

    expect((await getPage(await sendLink())).body).toContain('for &lt;/textarea&gt;&lt;script&gt;');
  });
});

describe('a statement link', () => {
  async function expectEnded(token: unknown) {
    expect(await getPage(token)).toMatchObject({ status: 404, body: expect.not.stringMatching(/Kaveri|Meridian|₹/) });
  }

  async function sendAsRemovedCollector() {
    const userId = await company.addMember('Collector');
    const token = getToken((await draftSms(userId)).text);
    expect((await getPage(token)).status).toBe(200);
    await company.callFunction('removeMember', { membershipId: getMembershipId(company.id, userId) });
    return token;
  }

  it('is stored nowhere', async () => {
    const tokens = [await sendLink(), getToken((await draftSms()).text)];
    await recordSms();

    for (const token of tokens) expect(await findDocumentsWith(company.server, token.split('.')[1]!)).toEqual({});
  });

  it('fills the statement parameter of a WhatsApp template', async () => {
    const { dependencies } = company.server;
    dependencies.config.whatsapp!.template.parameters = ['statement', 'company'];
    const sendMessage = vi.spyOn(dependencies.senders, 'WhatsApp').mockResolvedValue('wamid.1');
    await allowWhatsapp(company);

    await sendAndDeliver(company, 'WhatsApp');

    const [statementUrl] = composeMessage(sendMessage.mock.lastCall![0].content).parameters;
    expect((await getPage(getToken(statementUrl!))).status).toBe(200);
  });

  it('works until its 30th day ends', async () => {
    const token = await sendLink();

    company.server.advanceClock(30 * DAY_SECONDS - 1);

    expect((await getPage(token)).status).toBe(200);
  });

  it('ends after 30 days', async () => {
    const token = await sendLink();

    company.server.advanceClock(30 * DAY_SECONDS);

    await expectEnded(token);
  });

  it('ends when the customer’s links are revoked', async () => {
    const token = await sendLink();

    await company.callFunction('revokeStatementLinks', { customerId: CUSTOMER_ID });

    await expectEnded(token);
  });

  it('survives the revocation of another customer’s links', async () => {
    await syncOtherDebtor();
    const token = await sendLink();

    await company.callFunction('revokeStatementLinks', { customerId: createHashedId('c2') });

    expect((await getPage(token)).status).toBe(200);
  });

  it('ends as soon as the company’s deletion starts', async () => {
    const token = await sendLink();

    await company.callFunction('deleteCompany', { typedName: 'Meridian Traders' });

    await expectEnded(token);
  });

  it('ends when the Collector who sent it is removed', async () => {
    await expectEnded(await sendAsRemovedCollector());
  });

  it('stays ended when that Collector is invited again', async () => {
    const token = await sendAsRemovedCollector();
    company.server.advanceClock(60);

    await company.callFunction('inviteMember', { email: 'collector@example.com', role: 'Collector' });

    await expectEnded(token);
  });

  it('opens nothing when it is altered', async () => {
    const token = await sendLink();
    const otherCompany = await createTestCompany({}, company.server);
    await syncDebtor(otherCompany);

    for (const altered of [
      undefined,
      [token],
      token.slice(0, -1),
      `a/${token}`,
      token.replace(company.id, otherCompany.id),
    ]) {
      await expectEnded(altered);
    }
  });
});

describe('a customer’s reply', () => {
  let token: string;

  beforeEach(async () => {
    token = await sendLink();
  });

  it('records a promise of the overdue amount for 14 days ahead', async () => {
    await postReply(token, 'Promise', '2027-01-22');

    expect(await company.listDocuments('customers')).toMatchObject([
      { promiseStatus: 'Open', promise: { date: '2027-01-22', amount: 5000_00, currency: 'INR' } },
    ]);
  });

  it('refuses a date that is past, 15 days ahead or malformed', async () => {
    for (const date of ['2027-01-07', '2027-01-23', '2027-01-10x']) {
      expect((await postReply(token, 'Promise', date)).body).toContain('Choose today or one of the next 14 days.');
    }
  });

  it('accepts a double tap as one promise', async () => {
    await postReply(token, 'Promise', '2027-01-10');

    expect((await postReply(token, 'Promise', '2027-01-10')).status).toBe(303);
    expect(await company.listDocuments('notes')).toHaveLength(1);
  });

  it.each([
    ['open', 0],
    ['missed', 3],
  ])('refuses a second promise when the first is %s', async (_status, elapsedDayCount) => {
    await postReply(token, 'Promise', '2027-01-10');
    company.server.advanceClock(elapsedDayCount * DAY_SECONDS);

    await postReply(token, 'Promise', '2027-01-20');

    expect(await company.listDocuments('notes')).toMatchObject([{ promise: { date: '2027-01-10' } }]);
  });

  it('stores a query as it was typed', async () => {
    await postReply(token, 'Query', MARKUP);

    expect(await company.listDocuments('notes')).toMatchObject([{ kind: 'Query', text: MARKUP, author: null }]);
  });

  it('returns a refused query in its field, as text', async () => {
    const { body } = await postReply(token, 'Query', MARKUP + 'x'.repeat(1000));

    expect(body).toMatch(/<textarea[^>]*>\s*&lt;\/textarea&gt;&lt;script&gt;.*x{1000}<\/textarea/);
  });

  it('is limited to five a day over all of the customer’s links', async () => {
    for (const index of range(5)) await postReply(token, 'Query', `Query ${index}`);

    const { body } = await postReply(await sendLink(), 'Query', 'One more');

    expect(body).toContain('You can send 5 replies a day here.');
    expect(await company.listDocuments('notes')).toHaveLength(5);
  });

  it('is not taken through a revoked link', async () => {
    await company.callFunction('revokeStatementLinks', { customerId: CUSTOMER_ID });

    await postReply(token, 'Query', 'Hello');

    expect(await company.listDocuments('notes')).toEqual([]);
  });
});

describe('sending from the phone', () => {
  it('drafts a message with the link in place of the account number', async () => {
    await saveBankDetail();

    const { mobile, text } = await draftSms();

    expect([mobile, text.replace(/http\S+/, '<link>')]).toEqual([
      MOBILE,
      'This is a gentle reminder that Rs. 5,000.00 is outstanding on invoice INV-1, due on 1 Dec 2026.\nPay to the account shown in your statement.\n\nMeridian Traders\n\nYour statement: <link>',
    ]);
  });

  it('needs no gateway', async () => {
    company.server.dependencies.senders.SMS = undefined;

    await recordSms((await draftSms()).invoiceIds);

    expect(await company.listDocuments('reminders')).toMatchObject([
      { channel: 'SMS', status: 'Sent', isFromPhone: true, invoiceNumber: 'INV-1', checkAt: null },
    ]);
  });

  it('records no reminder for a draft', async () => {
    await draftSms();

    expect(await company.listDocuments('reminders')).toEqual([]);
  });

  it('refuses WhatsApp without the opt-in', async () => {
    const draft = company.callFunction('draftPhoneReminder', { customerId: CUSTOMER_ID, channel: 'WhatsApp' });

    await expect(draft).rejects.toMatchObject({ reason: 'no-contact' });
  });

  it('drafts nothing for a paid invoice', async () => {
    await company.ingestBatch({ payments: [buildSyncPayment({ amount: 5000 })] });

    await expect(draftSms()).rejects.toMatchObject({ reason: 'nothing-owed' });
  });

  it('drafts nothing for a disputed invoice', async () => {
    await disputeInvoice();

    await expect(draftSms()).rejects.toMatchObject({ reason: 'invoice-disputed' });
  });

  it('is not delivered again by the trigger', async () => {
    const { reminderId } = await recordSms();

    await deliverReminder(company.server.dependencies, company.id, reminderId);

    expect(company.server.messages).toEqual([]);
  });

  it('counts toward the weekly cap', async () => {
    for (let count = 0; count < 3; count++) await recordSms();

    await expect(draftSms()).rejects.toMatchObject({ reason: 'weekly-cap-reached' });
  });

  it('refuses to record another customer’s invoice', async () => {
    await syncOtherDebtor();

    await expect(recordSms([createHashedId('i2')])).rejects.toMatchObject({ reason: 'invoice-not-found' });
  });
});

it('delivers no reminder for an invoice that was disputed after it was queued', async () => {
  const { reminderId } = await company.callFunction('sendReminder', { customerId: CUSTOMER_ID });
  await disputeInvoice();

  await deliverReminder(company.server.dependencies, company.id, reminderId);

  expect(company.server.messages).toEqual([]);
});
