import { once } from 'node:events';
import { get } from 'node:http';

import { describe, expect, it, onTestFinished } from 'vitest';

import { buildRefusal, buildPairingReply, setUpPairedConnector } from '@/test/support/tally-connector';
import { startTally } from '@/test/support/tally-sync';

import { loadPairings } from '../state/pairings';
import { startWindowServer } from './window-server';

const POLL_OPTIONS = { timeout: 20_000 };

async function setUpWindow(companyName?: string) {
  const connector = await setUpPairedConnector();
  const tally = await startTally(companyName);
  const { url, stopServer } = await startWindowServer(0, { ...connector.dependencies, defaultTallyPort: tally.port });
  onTestFinished(stopServer);

  const readPage = async (path = '/') => (await fetch(url + path)).text();
  const postForm = (path: string, fields = {}, origin = url) =>
    fetch(url + path, { method: 'POST', headers: { origin }, body: new URLSearchParams(fields) });

  async function startSyncing(companyId = 'acme') {
    const companyKey = `${tally.books.guid}/${tally.books.number}`;
    await postForm(`/companies/${companyId}/source/tally`, { port: tally.port, companyKey });
    await expect.poll(() => readPage(`/companies/${companyId}`), POLL_OPTIONS).toContain('Up to date');
  }
  return { ...connector, ...tally, url, readPage, postForm, startSyncing };
}

describe('access', () => {
  it.each(['https://example.com', 'http://127.0.0.1:1', 'null'])(
    'refuses a form from the origin %s',
    async (origin) => {
      const { postForm, requests } = await setUpWindow();

      const { status } = await postForm('/companies/acme/unpair', {}, origin);

      expect([status, requests]).toEqual([403, []]);
    },
  );

  it('refuses another host name', async () => {
    const { url } = await setUpWindow();

    const [response] = await once(get(url, { headers: { host: `example.com:${new URL(url).port}` } }), 'response');

    expect(response.statusCode).toBe(403);
  });
});

describe('setting up', () => {
  it('keeps a refused code in its field, with the cause', async () => {
    const { postForm, replies } = await setUpWindow();
    replies.push(buildRefusal(400, 'pairing-code-expired'));

    const response = await postForm('/pair', { code: 'WXYZ 6789' });

    expect(await response.text()).toMatch(/value="WXYZ 6789".*has expired/s);
  });

  it('shows a company’s name as text', async () => {
    const { readPage } = await setUpWindow('<b>Acme</b>');

    expect(await readPage()).toContain('&lt;b&gt;Acme&lt;/b&gt;');
  });

  it('refuses a directory that does not exist', async () => {
    const { postForm, configDirectory } = await setUpWindow();

    const response = await postForm('/companies/acme/source/directory', { path: `"${configDirectory}/missing"` });

    expect(await response.text()).toContain('missing does not exist');
  });

  it('syncs two companies, each with its own token', async () => {
    const { postForm, startSyncing, replies, requests } = await setUpWindow();
    await startSyncing();
    replies.push(buildPairingReply('zen', 'Zen Exports'));
    await postForm('/pair', { code: 'WXYZ6789' });

    await startSyncing('zen');

    expect(requests.flatMap(({ authorization }) => authorization ?? [])).toEqual([
      'Bearer token-acme',
      'Bearer token-zen',
    ]);
  });
});

describe('a syncing company', () => {
  it('says "Company not open" when Tally has none open', async () => {
    const { startSyncing, books, readPage } = await setUpWindow();
    await startSyncing();

    books.isOpen = false;

    await expect.poll(readPage, POLL_OPTIONS).toContain('Company not open');
  });

  it('sends after Resume what was saved during a pause', async () => {
    const { startSyncing, postForm, readPage, addReceipt, store } = await setUpWindow();
    await startSyncing();
    await postForm('/companies/acme/pause');
    addReceipt();
    expect(await readPage()).toContain('Paused');

    await postForm('/companies/acme/resume');

    await expect.poll(() => store.listRecords('payments'), POLL_OPTIONS).toHaveLength(1);
  });

  it('offers to pair again after the Owner unpaired it', async () => {
    const { startSyncing, postForm, readPage, replies } = await setUpWindow();
    await startSyncing();
    replies.push(buildRefusal(401, 'unauthenticated'));

    await postForm('/companies/acme/sync');

    await expect.poll(readPage, POLL_OPTIONS).toContain('No longer paired');
  });

  it('tells the server and forgets the token on Unpair', async () => {
    const { startSyncing, postForm, requests, configDirectory } = await setUpWindow();
    await startSyncing();

    await postForm('/companies/acme/unpair');

    expect([requests.at(-1).url, await loadPairings(configDirectory)]).toEqual(['/unpairDevice', []]);
  });

  it('refuses `send`', async () => {
    const { startSyncing, sendRows } = await setUpWindow();
    await startSyncing();

    expect((await sendRows([])).errorLines).toEqual([expect.stringContaining('already syncs by itself')]);
  });
});
