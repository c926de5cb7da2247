import { composeMessage, getMembershipId } from '@chukta/core';
import { secondsInDay } from 'date-fns/constants';
import { beforeEach, expect, it, vi } from 'vitest';

import { createHashedId } from '@/functions/src/runtime/hashing';

import { allowWhatsapp, CUSTOMER_ID, sendAndDeliver, syncDebtor } from '../support/followup-company';
import { findDocumentsWith } from '../support/scan-database';
import {
  createStatementCompany,
  draftSms,
  getPage,
  getToken,
  recordSms,
  sendLink,
  syncOtherDebtor,
} from '../support/statement-company';
import { createTestCompany, type TestCompany } from '../support/test-company';

let company: TestCompany;

beforeEach(async () => {
  company = await createStatementCompany();
});

async function expectEnded(token: unknown) {
  expect(await getPage(company, token)).toMatchObject({
    status: 404,
    body: expect.not.stringMatching(/Kaveri|Meridian|₹/),
  });
}

async function sendAsRemovedCollector() {
  const userId = await company.addMember('Collector');
  const token = getToken((await draftSms(company, userId)).text);
  expect((await getPage(company, token)).status).toBe(200);
  await company.callFunction('removeMember', { membershipId: getMembershipId(company.id, userId) });
  return token;
}

it('is stored nowhere', async () => {
  const tokens = [await sendLink(company), getToken((await draftSms(company)).text)];
  await recordSms(company);

  for (const token of tokens) expect(await findDocumentsWith(company.server, token.split('.')[1]!)).toEqual({});
});

it('fills the statement parameter of a WhatsApp template', async () => {
  const { dependencies } = company.server;
  dependencies.config.whatsapp!.template.parameters = ['statement', 'company'];
  const sendMessage = vi.spyOn(dependencies.senders, 'WhatsApp').mockResolvedValue('wamid.1');
  await allowWhatsapp(company);

  await sendAndDeliver(company, 'WhatsApp');

  const [statementUrl] = composeMessage(sendMessage.mock.lastCall![0].content).parameters;
  expect((await getPage(company, getToken(statementUrl!))).status).toBe(200);
});

it('works until its 30th day ends', async () => {
  const token = await sendLink(company);

  company.server.advanceClock(30 * secondsInDay - 1);

  expect((await getPage(company, token)).status).toBe(200);
});

it('ends after 30 days', async () => {
  const token = await sendLink(company);

  company.server.advanceClock(30 * secondsInDay);

  await expectEnded(token);
});

it('ends when the customer’s links are revoked', async () => {
  const token = await sendLink(company);

  await company.callFunction('revokeStatementLinks', { customerId: CUSTOMER_ID });

  await expectEnded(token);
});

it('survives the revocation of another customer’s links', async () => {
  await syncOtherDebtor(company);
  const token = await sendLink(company);

  await company.callFunction('revokeStatementLinks', { customerId: createHashedId('c2') });

  expect((await getPage(company, token)).status).toBe(200);
});

it('ends as soon as the company’s deletion starts', async () => {
  const token = await sendLink(company);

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
  const token = await sendLink(company);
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
