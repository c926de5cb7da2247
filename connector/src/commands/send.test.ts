import { range, uniq } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { buildCollectionXml, buildErrorXml, buildLedgerXml, buildSaleXml } from '@/test/support/tally-builders';
import { buildPairingReply, buildRefusal, setUpConnector, setUpPairedConnector } from '@/test/support/tally-connector';

const ROWS = [buildLedgerXml(), buildSaleXml()];

describe('send', () => {
  it('posts the records with the device token', async () => {
    const { sendRows, requests } = await setUpPairedConnector();

    await sendRows(ROWS);

    const body = { companyId: 'acme', origin: 'File', hasMore: false, invoices: [{ number: 'INV-1' }] };
    expect(requests).toMatchObject([{ url: '/ingestBatch', authorization: 'Bearer token-acme', body }]);
  });

  it('prints what was accepted and what was left out', async () => {
    const { sendRows } = await setUpPairedConnector();

    expect(await sendRows(ROWS)).toEqual({
      exitCode: 0,
      outputLines: ['Acme Traders accepted 1 customer, 1 invoice, 0 payments and 1 ledger entry.'],
      errorLines: [expect.stringMatching(/left out.*"Sales"/)],
    });
  });

  it('prints each rejection in plain words', async () => {
    const { sendRows } = await setUpPairedConnector();

    expect(await sendRows([buildSaleXml({}, { BILLCREDITPERIOD: '90 Years' })])).toMatchObject({
      exitCode: 1,
      outputLines: [
        'Rejected invoice INV-1 of 1 Jun 2026 for Kaveri Hardware: its due date is too far in the past or the future.',
        'Acme Traders accepted 1 customer, 0 invoices, 0 payments and 1 ledger entry.',
      ],
    });
  });

  it('sets hasMore on every batch but the last', async () => {
    const { sendRows, requests } = await setUpPairedConnector();

    await sendRows(range(1001).map((index) => buildSaleXml({ GUID: `v${index}` })));

    expect(requests.map(({ body }) => body.hasMore)).toEqual([true, false]);
  });

  it('says that reminders wait when only a part was sent', async () => {
    const { sendRows, replies } = await setUpPairedConnector();
    replies.push('default', ...Array(4).fill('disconnect'));

    const { errorLines } = await sendRows(range(1001).map((index) => buildSaleXml({ GUID: `v${index}` })));

    expect(errorLines).toEqual([expect.stringContaining('reminders wait until you send again')]);
  });

  it("keeps a batch's ID across retries", async () => {
    const { sendRows, requests, replies } = await setUpPairedConnector();
    replies.push('disconnect', { status: 503, body: '' });

    const { exitCode } = await sendRows(ROWS);

    expect([exitCode, requests.length]).toEqual([0, 3]);
    expect(uniq(requests.map(({ body }) => body.batchId))).toHaveLength(1);
  });

  it('gives a second send its own batch ID', async () => {
    const { sendRows, requests } = await setUpPairedConnector();

    await sendRows(ROWS);
    await sendRows(ROWS);

    expect(uniq(requests.map(({ body }) => body.batchId))).toHaveLength(2);
  });

  it('stops when every attempt times out', async () => {
    const { runCommand, writeFile, replies } = await setUpPairedConnector();
    replies.push('timeout', 'timeout', 'timeout', 'timeout');

    const result = await runCommand(['send', writeFile('a.xml', buildCollectionXml(ROWS))], { requestTimeoutMs: 50 });

    expect(result).toMatchObject({ exitCode: 1, errorLines: [expect.stringContaining('did not answer in time')] });
  });

  it.each([
    [401, 'unauthenticated', /no longer paired.*pair again/],
    [403, 'permission-denied', /not allowed.*pair again/],
    [400, 'invalid-request', /\(batchId: required\)\. Update the connector/],
    [413, 'batch-too-large', /too large\. Update the connector/],
  ])('explains %i %s in one line', async (status, reason, expected) => {
    const { sendRows, replies } = await setUpPairedConnector();
    replies.push(buildRefusal(status, reason));

    expect(await sendRows(ROWS)).toEqual({
      exitCode: 1,
      outputLines: [],
      errorLines: [expect.stringMatching(expected)],
    });
  });

  it.each([
    ['is truncated', buildCollectionXml(ROWS).slice(0, -40)],
    ['Company not open', buildErrorXml("Could not set 'SVCurrentCompany' to 'Acme'")],
    ['company was not open', buildCollectionXml([])],
  ])('sends nothing when one file fails with "%s"', async (expected, content) => {
    const { sendRows, writeFile, requests } = await setUpPairedConnector();

    const { errorLines } = await sendRows(ROWS, writeFile('bad.xml', content));

    expect([errorLines, requests]).toEqual([[expect.stringContaining(expected)], []]);
  });

  it('asks for a pairing first', async () => {
    const { sendRows } = await setUpConnector();

    expect((await sendRows(ROWS)).errorLines).toEqual([expect.stringContaining('not paired')]);
  });

  it.each([
    [[], ['Bearer token-zen']],
    [['--company', 'acme traders'], ['Bearer token-acme']],
    [['--company', 'acme'], ['Bearer token-acme']],
    [['--company', 'Unknown'], []],
  ])('chooses among two pairings by %j', async (options, expected) => {
    const { runCommand, sendRows, requests, replies } = await setUpPairedConnector();
    replies.push(buildPairingReply('zen', 'Zen Exports'));
    await runCommand(['pair', 'WXYZ6789']);

    await sendRows(ROWS, ...options);

    expect(requests.slice(1).map(({ authorization }) => authorization)).toEqual(expected);
  });
});
