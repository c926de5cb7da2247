import { setTimeout as sleep } from 'node:timers/promises';

import { getNetBalance, toDecimal } from '@chukta/core';
import { range } from 'es-toolkit';
import { Hono } from 'hono';
import { expect, it, onTestFinished, vi } from 'vitest';

import { getLocalDate } from '@/connector/src/dependencies';
import { ingestBatch } from '@/functions/src/connector/ingest-batch';
import { redeemPairingCode } from '@/functions/src/connector/redeem-pairing-code';
import { reportConnectorProblem } from '@/functions/src/connector/report-problem';

import { startHttpServer } from '../fakes/http-server';
import { TallyFake } from '../fakes/tally';
import { createSampleBooks } from '../fakes/tally-sample-books';
import { BundledConnector } from '../support/tally-bundle';
import { createRandom, createRandomEditor, getExpectedBalances } from '../support/tally-random-edits';
import { buildJsonRequest, createTestCompany, type TestCompany } from '../support/test-company';

/** Serves the real handlers over HTTP while `network.isUp`. */
async function serveHandlers({ server }: TestCompany, network: { isUp: boolean }) {
  const app = new Hono();
  for (const [name, handleRequest] of Object.entries({ ingestBatch, redeemPairingCode, reportConnectorProblem })) {
    app.post(`/${name}`, async (context) => {
      if (!network.isUp) return context.body(null, 503);
      const request = buildJsonRequest(await context.req.json(), context.req.header('authorization')?.split(' ')[1]);
      return context.json(await handleRequest(request, server.createContext()));
    });
  }
  const { port, stopServer } = await startHttpServer(app, 0);
  onTestFinished(stopServer);
  return `http://127.0.0.1:${port}`;
}

async function readBalances(company: TestCompany) {
  const customers = await company.listDocuments('customers');
  return Object.fromEntries(
    customers.map((customer) => [
      customer.name,
      { balance: toDecimal(getNetBalance(customer)), closingBalance: toDecimal(customer.closingBalance) },
    ]),
  );
}

it('the bundled file ends equal to the books after random edits, outages and kills', async () => {
  const company = await createTestCompany();
  const network = { isUp: true };
  const books = createSampleBooks(['Kaveri Hardware', 'Nila Stores', 'Vega Motors'], 12, getLocalDate(new Date()));
  const tally = await new TallyFake([books]).startServer();
  onTestFinished(tally.stopServer);
  const connector = new BundledConnector(await serveHandlers(company, network), tally.port);
  onTestFinished(() => connector.removeConnector());
  await connector.startProcess();
  await connector.pairBooks((await company.callFunction('pairConnector', {})).pairingCode, books);
  const getRandom = createRandom(7);
  const editBooks = createRandomEditor(books, getLocalDate(new Date()), getRandom);

  for (const remainingStepCount of range(10).reverse()) {
    await sleep(getRandom(1200));
    await connector.killProcess();
    range(4).forEach(editBooks);
    network.isUp = remainingStepCount === 0 || getRandom(4) > 0;
    books.isOpen = remainingStepCount === 0 || getRandom(4) > 0;
    await connector.startProcess();
  }

  // The bundled file reads the real clock, and a post-dated voucher counts from midnight, so each attempt takes the date.
  await vi.waitFor(
    async () => expect(await readBalances(company)).toEqual(getExpectedBalances(books, getLocalDate(new Date()))),
    { timeout: 60_000, interval: 250 },
  );
});
