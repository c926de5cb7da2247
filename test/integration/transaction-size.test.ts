// The emulator accepts a transaction of any size, so these tests compute the sizes that Firestore would.
import { randomBytes, randomInt } from 'node:crypto';

import { getDefaultTemplateId, sumValues } from '@chukta/core';
import { range } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';

import { sendFollowups } from '@/functions/src/followups/send-followups';
import { deliverReminder } from '@/functions/src/reminders/deliver-reminder';

import { getTransactionSize } from '../support/document-mirror';
import { MOBILE } from '../support/followup-company';
import {
  BACKDATED_PAYMENT,
  buildInvoices,
  buildLargestAccount,
  LONGEST_NAME,
  syncRecords,
} from '../support/largest-account';
import { withMemoryStorage } from '../support/memory-database';
import { buildSyncCustomer, buildSyncPayment } from '../support/sync-builders';
import { createTestCompany, type TestCompany } from '../support/test-company';
import { startTestServer } from '../support/test-server';

let company: TestCompany;

beforeEach(async () => {
  const server = await startTestServer();
  server.dependencies.database = withMemoryStorage(server.dependencies.database, (diffs) => {
    expect(getTransactionSize(diffs)).toBeLessThan(10 * 2 ** 20);
  });
  company = await createTestCompany({}, server);
});

async function readReceivable() {
  return sumValues((await company.getSingleton('summary')).totals.balanceByDueDate);
}

it('syncs and renames the largest customer, and takes a backdated payment that moves every allocation', async () => {
  await syncRecords(company, buildLargestAccount());

  await syncRecords(company, { customers: [buildSyncCustomer({ name: LONGEST_NAME })] });
  await syncRecords(company, { payments: [BACKDATED_PAYMENT] });

  expect(await readReceivable()).toBe(9749_00);
});

describe('a customer with 20,000 overdue invoices', () => {
  beforeEach(async () => {
    const contacts = [{ kind: 'Mobile', value: MOBILE }];
    await syncRecords(company, {
      customers: [buildSyncCustomer({ name: LONGEST_NAME, contacts })],
      invoices: buildInvoices(20_000),
    });
    const step = {
      offsetDays: 3,
      channel: 'SMS',
      templateId: getDefaultTemplateId('SMS', 'firm'),
      enabled: true,
    } as const;
    await company.callFunction('saveFollowupSteps', { steps: [step] });
  });

  it('gets one message, for their whole balance, from two runs', async () => {
    const { dependencies, messages } = company.server;

    await sendFollowups(dependencies, company.id);
    await sendFollowups(dependencies, company.id);

    for (const { id } of await company.listDocuments('reminders')) await deliverReminder(dependencies, company.id, id);
    expect(messages).toMatchObject([{ text: expect.stringContaining('20,00,000.00') }]);
  });
});

it('takes a batch of customers whose names have the most search terms', async () => {
  const buildName = () => range(12).map(() => randomBytes(7).toString('hex'));
  const customers = range(60).map((index) =>
    buildSyncCustomer({ externalRef: `c${index}`, name: buildName().join(' ') }),
  );

  expect(await company.ingestBatch({ customers })).toMatchObject({ acceptedCount: 60 });
});

it('takes a batch of nearly 5 MB of text that does not compress', async () => {
  const buildText = (length: number) => String.fromCharCode(...range(length).map(() => randomInt(0x4e00, 0x9fff)));
  const payments = range(2000).map(() =>
    buildSyncPayment({ externalRef: buildText(100), reference: buildText(700), amount: 100 }),
  );
  await syncRecords(company, { customers: [buildSyncCustomer({ name: LONGEST_NAME })], invoices: buildInvoices(2000) });

  await company.ingestBatch({ payments });

  expect(await readReceivable()).toBe(0);
});
