import { secondsInDay } from 'date-fns/constants';
import { range } from 'es-toolkit';
import { beforeEach, expect, it } from 'vitest';

import { CUSTOMER_ID } from '../support/followup-company';
import { createStatementCompany, MARKUP, postReply, sendLink } from '../support/statement-company';
import type { TestCompany } from '../support/test-company';

let company: TestCompany;
let token: string;

beforeEach(async () => {
  company = await createStatementCompany();
  token = await sendLink(company);
});

it('records a promise of the overdue amount for 14 days ahead', async () => {
  await postReply(company, token, 'Promise', '2027-01-22');

  expect(await company.listDocuments('customers')).toMatchObject([
    { promiseStatus: 'Open', promise: { date: '2027-01-22', amount: 5000_00, currency: 'INR' } },
  ]);
});

it('refuses a date that is past, 15 days ahead or malformed', async () => {
  for (const date of ['2027-01-07', '2027-01-23', '2027-01-10x']) {
    expect((await postReply(company, token, 'Promise', date)).body).toContain(
      'Choose today or one of the next 14 days.',
    );
  }
});

it('accepts a double tap as one promise', async () => {
  await postReply(company, token, 'Promise', '2027-01-10');

  expect((await postReply(company, token, 'Promise', '2027-01-10')).status).toBe(303);
  expect(await company.listDocuments('notes')).toHaveLength(1);
});

it.each([
  ['open', 0],
  ['missed', 3],
])('refuses a second promise when the first is %s', async (_status, elapsedDayCount) => {
  await postReply(company, token, 'Promise', '2027-01-10');
  company.server.advanceClock(elapsedDayCount * secondsInDay);

  await postReply(company, token, 'Promise', '2027-01-20');

  expect(await company.listDocuments('notes')).toMatchObject([{ promise: { date: '2027-01-10' } }]);
});

it('stores a query as it was typed', async () => {
  await postReply(company, token, 'Query', MARKUP);

  expect(await company.listDocuments('notes')).toMatchObject([{ kind: 'Query', text: MARKUP, author: null }]);
});

it('returns a refused query in its field, as text', async () => {
  const { body } = await postReply(company, token, 'Query', MARKUP + 'x'.repeat(1000));

  expect(body).toMatch(/<textarea[^>]*>\s*&lt;\/textarea&gt;&lt;script&gt;.*x{1000}<\/textarea/);
});

it('is limited to five a day over all of the customer’s links', async () => {
  for (const index of range(5)) await postReply(company, token, 'Query', `Query ${index}`);

  const { body } = await postReply(company, await sendLink(company), 'Query', 'One more');

  expect(body).toContain('You can send 5 replies a day here.');
  expect(await company.listDocuments('notes')).toHaveLength(5);
});

it('is not taken through a revoked link', async () => {
  await company.callFunction('revokeStatementLinks', { customerId: CUSTOMER_ID });

  await postReply(company, token, 'Query', 'Hello');

  expect(await company.listDocuments('notes')).toEqual([]);
});
