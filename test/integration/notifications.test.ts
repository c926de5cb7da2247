import { range } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';

import { TEST_NUMBERS } from '../fakes/received-message';
import { CUSTOMER_ID, runJobsAt, syncDebtor } from '../support/followup-company';
import { buildSyncPayment } from '../support/sync-builders';
import { createTestCompany, type TestCompany } from '../support/test-company';
import { listEvents, sendFailingReminder, syncReceipts } from './fixtures/notifications';

let company: TestCompany;

beforeEach(async () => {
  company = await createTestCompany();
});

describe('a first sync', () => {
  it('reports no payment from any of its batches', async () => {
    await syncReceipts(company, ['p1'], { hasMore: true });
    await syncReceipts(company, ['p2']);

    expect(await listEvents(company)).toEqual([]);
  });

  it('is still the first after a heartbeat', async () => {
    await company.ingestBatch({});

    await syncReceipts(company, ['p1']);

    expect(await listEvents(company)).toEqual([]);
  });
});

describe('a later sync', () => {
  beforeEach(async () => {
    await syncDebtor(company);
  });

  it('reports a new receipt', async () => {
    await syncReceipts(company, ['p1']);

    expect(await listEvents(company)).toMatchObject([
      { kind: 'PaymentReceived', payments: [{ customerName: 'Kaveri Hardware', amount: 100_00 }] },
    ]);
  });

  it('reports the receipts of all its batches once', async () => {
    await syncReceipts(company, range(11).map(String), { hasMore: true });
    await syncReceipts(company, ['last']);

    expect(await listEvents(company)).toMatchObject([{ paymentCount: 12, payments: { length: 10 } }]);
  });

  it('does not report a receipt that is sent again', async () => {
    await syncReceipts(company, ['p1']);

    await syncReceipts(company, ['p1']);

    expect(await listEvents(company)).toHaveLength(1);
  });

  it.each([
    ['a credit note', { kind: 'CreditNote' }],
    ['last year’s receipt', { date: '2026-01-08' }],
    ['a rejected receipt', { customerRef: 'unknown' }],
  ] as const)('does not report %s', async (_description, fields) => {
    await company.ingestBatch({ payments: [buildSyncPayment(fields)] });

    expect(await listEvents(company)).toEqual([]);
  });

  it.each([{ origin: 'File' }, { replacesAccounts: true }] as const)(
    'counts as a first sync with %j',
    async (fields) => {
      await syncReceipts(company, ['p1'], fields);

      expect(await listEvents(company)).toEqual([]);
    },
  );
});

it('does not report a failed reminder while its automatic retry is waiting', async () => {
  await sendFailingReminder(company, TEST_NUMBERS.throttled);

  expect(await listEvents(company)).toEqual([]);
});

it('reports a missed promise once', async () => {
  await syncDebtor(company);
  const promise = { date: '2027-01-09', amount: 5000_00, currency: 'INR' };
  await company.callFunction('addNote', {
    customerId: CUSTOMER_ID,
    noteId: 'note',
    kind: 'Promise',
    text: '',
    promise,
  });

  await runJobsAt(company, '2027-01-11T04:00:00Z');
  await runJobsAt(company, '2027-01-12T04:00:00Z');

  expect((await listEvents(company)).filter(({ kind }) => kind === 'PromiseMissed')).toMatchObject([
    { customerId: CUSTOMER_ID },
  ]);
});

describe('a connector without a sync for a day', () => {
  it('is reported once', async () => {
    await syncDebtor(company);

    await runJobsAt(company, '2027-01-09T07:00:00Z');
    await runJobsAt(company, '2027-01-10T07:00:00Z');

    expect(await listEvents(company)).toEqual([{ kind: 'ConnectorStale', deviceName: 'ACCOUNTS-PC' }]);
  });

  it('is not reported after the Owner has unpaired it', async () => {
    await syncDebtor(company);
    await company.callFunction('unpairConnector', {});

    await runJobsAt(company, '2027-01-09T07:00:00Z');

    expect(await listEvents(company)).toEqual([]);
  });
});
