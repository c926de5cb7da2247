import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { json } from 'node:stream/consumers';

import { countSyncRecords, validateSyncRecords, type SyncMessage } from '@chukta/core';
import { onTestFinished } from 'vitest';

import type { ConnectorDependencies } from '@/connector/src/dependencies';
import { runConnector } from '@/connector/src/program';
import { createDevConnectorDependencies } from '@/dev/connector-dependencies';

import { buildCollectionXml } from './tally-builders';
import { RecordStore } from './tally-record-store';

type Reply = { status: number; body: unknown } | 'default' | 'disconnect' | 'lost-response' | 'timeout';

export function buildRefusal(status: number, reason: string): Reply {
  return { status, body: { error: { reason, message: 'batchId: required' } } };
}

export function buildPairingReply(companyId = 'acme', companyName = 'Acme Traders') {
  return { status: 200, body: { companyId, companyName, deviceToken: `token-${companyId}` } };
}

function buildSyncReply(message: SyncMessage) {
  const { records, rejected } = validateSyncRecords(message);
  return { status: 200, body: { duplicate: false, acceptedCount: countSyncRecords(records), rejected } };
}

/** Starts a loopback server that gives the queued `replies` first, and then accepts every request. */
async function startServer() {
  const requests: { url?: string; authorization?: string; body: SyncMessage }[] = [];
  const replies: Reply[] = [];
  const store = new RecordStore();
  const server = createServer(async (request, response) => {
    const body = (await json(request)) as SyncMessage;
    requests.push({ url: request.url, authorization: request.headers.authorization, body });
    let reply = replies.shift() ?? 'default';
    if (request.url === '/ingestBatch' && (reply === 'default' || reply === 'lost-response')) store.applyBatch(body);
    if (reply === 'default') reply = request.url === '/ingestBatch' ? buildSyncReply(body) : buildPairingReply();
    if (reply === 'disconnect' || reply === 'lost-response') response.destroy();
    else if (reply !== 'timeout') response.writeHead(reply.status).end(JSON.stringify(reply.body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return { serverUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, requests, replies, store };
}

/** Gives the current test a connector with its own server and directories. */
export async function setUpConnector() {
  const server = await startServer();
  const workingDirectory = mkdtempSync(path.join(tmpdir(), 'chukta-connector-'));
  const configDirectory = path.join(workingDirectory, 'config');
  onTestFinished(() => rmSync(workingDirectory, { recursive: true }));

  const dependencies: ConnectorDependencies = {
    ...createDevConnectorDependencies(),
    defaultServerUrl: server.serverUrl,
    configDirectory,
    workingDirectory,
    deviceName: 'Accounts PC',
    retryDelayMs: 0,
    requestTimeoutMs: 20_000,
    getNow: () => new Date('2027-01-08T09:00:00Z'),
    pollIntervalMs: 10,
  };

  async function runCommand(commandArguments: string[], overrides: Partial<ConnectorDependencies> = {}) {
    const outputLines: string[] = [];
    const errorLines: string[] = [];
    const exitCode = await runConnector(commandArguments, {
      ...dependencies,
      writeOutput: (text) => outputLines.push(...text.split('\n')),
      writeError: (text) => errorLines.push(...text.split('\n')),
      ...overrides,
    });
    return { exitCode, outputLines, errorLines };
  }

  function writeFile(relativePath: string, content: string): string {
    const filePath = path.join(workingDirectory, relativePath);
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, content);
    return relativePath;
  }

  function sendRows(rows: string[], ...options: string[]) {
    return runCommand(['send', writeFile('books.xml', buildCollectionXml(rows)), ...options]);
  }

  return { ...server, dependencies, configDirectory, runCommand, writeFile, sendRows };
}

/** As `setUpConnector`, after a pairing that `requests` does not list. */
export async function setUpPairedConnector() {
  const connector = await setUpConnector();
  await connector.runCommand(['pair', 'ABCD2345']);
  connector.requests.length = 0;
  return connector;
}
