import { getDocumentPath } from '@chukta/core';
import { range } from 'es-toolkit';
import { beforeEach, expect, it } from 'vitest';

import { handleStatementRequest } from '@/functions/src/statements/statement-page';

import { CUSTOMER_ID, syncDebtor } from '../support/followup-company';
import { scanDatabase } from '../support/scan-database';
import {
  ACCOUNT_NUMBER,
  createStatementCompany,
  disputeInvoice,
  getPage,
  MARKUP,
  saveBankDetail,
  sendLink,
  syncOtherDebtor,
} from '../support/statement-company';
import { buildSyncInvoice, buildSyncPayment } from '../support/sync-builders';
import type { TestCompany } from '../support/test-company';

let company: TestCompany;

beforeEach(async () => {
  company = await createStatementCompany();
});

it('shows one customer only', async () => {
  await syncOtherDebtor(company);

  const { body } = await getPage(company, await sendLink(company));

  expect(body).toContain('Statement for Kaveri Hardware');
  expect(body).not.toMatch(/lotus/i);
});

it('shows the dues of the moment at which it is opened', async () => {
  const token = await sendLink(company);

  await company.ingestBatch({ payments: [buildSyncPayment({ amount: 2000 })] });

  expect((await getPage(company, token)).body).toContain('₹3,000.00 is overdue.');
});

it('shows the full account number', async () => {
  await saveBankDetail(company);

  expect((await getPage(company, await sendLink(company))).body).toContain(ACCOUNT_NUMBER);
});

it('marks a disputed invoice without the team’s reason', async () => {
  const token = await sendLink(company);
  await disputeInvoice(company);

  const { body } = await getPage(company, token);

  expect(body).toContain('₹5,000.00 is under review');
  expect(body).not.toContain('Internal reason');
});

it('shows no amount while the account is partly written', async () => {
  const token = await sendLink(company);
  await company.server.dependencies.database.runTransaction(async (transaction) =>
    transaction.updateDocument(getDocumentPath(company.id, 'customers', CUSTOMER_ID), { isReconciling: true }),
  );

  expect(await getPage(company, token)).toMatchObject({ status: 503, body: expect.not.stringContaining('₹') });
});

it('changes nothing on a GET, even one that carries a reply', async () => {
  const reply = { kind: 'Promise', value: '2027-01-10' };
  const request = { method: 'GET', query: { token: await sendLink(company), ...reply }, headers: {}, body: reply };
  const documentsBefore = await scanDatabase(company.server);

  await handleStatementRequest(request, company.server.dependencies);

  expect(await scanDatabase(company.server)).toEqual(documentsBefore);
});

it('keeps a customer’s name as text', async () => {
  await syncDebtor(company, { name: MARKUP });

  expect((await getPage(company, await sendLink(company))).body).toContain('for &lt;/textarea&gt;&lt;script&gt;');
});

it('keeps an invoice number as text', async () => {
  await company.ingestBatch({ invoices: [buildSyncInvoice({ number: MARKUP })] });

  expect((await getPage(company, await sendLink(company))).body).toContain('<strong>&lt;/textarea&gt;&lt;script&gt;');
});

it('collapses the invoices after the tenth', async () => {
  await company.ingestBatch({
    invoices: range(11).map((index) => buildSyncInvoice({ externalRef: `extra-${index}` })),
  });

  expect((await getPage(company, await sendLink(company))).body).toContain('<summary>2 more invoices</summary>');
});
