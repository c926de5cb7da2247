// Sends an SMS in Hindi through a real Kannel with the documented profile, and reads its delivery report.
// It needs Debian's `kannel` and `kannel-extras`.
import assert from 'node:assert/strict';
import { spawn, type ChildProcess } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { Hono } from 'hono';

import kannelProfile from '@/docs/gateways/sms-kannel.json';
import { smsProfileSchema } from '@/functions/src/channels/channel-config';
import { parseGatewayReport, sendGatewayMessage } from '@/functions/src/channels/gateway';
import { createSignedUrl, readLinkToken } from '@/functions/src/channels/signed-links';

import { startHttpServer } from '../fakes/http-server';

const CONFIG_PATH = join(__dirname, 'kannel.conf');
const TIMEOUT_SECONDS = 30;
/** Longer than one UCS-2 segment. */
const TEXT = 'नमस्ते कावेरी हार्डवेयर, बिल INV-1 के ₹5,000.00 बकाया हैं। कृपया आज ही भुगतान करें। धन्यवाद।';
const REMINDER = { companyId: 'company', id: 'reminder' };

const children: ChildProcess[] = [];

async function waitUntil(isReady: () => boolean, describeFailure: () => string) {
  const deadline = Date.now() + TIMEOUT_SECONDS * 1000;
  while (!isReady()) {
    if (Date.now() > deadline) throw new Error(`timeout after ${TIMEOUT_SECONDS} s: ${describeFailure()}`);
    await sleep(100);
  }
}

/** Returns a function that gives the program's log so far. */
async function startProgram(path: string, args: string[], readyPattern: RegExp) {
  assert(existsSync(path), `${path} is missing; install the packages kannel and kannel-extras`);
  const child = spawn(path, args);
  children.push(child);
  let log = '';
  child.stderr.on('data', (chunk) => (log += chunk));
  await waitUntil(
    () => readyPattern.test(log),
    () => `${path} did not start\n${log}`,
  );
  return () => log;
}

/** `fakesmsc` logs each segment as form-encoded UTF-16BE. */
function readReceivedText(log: string) {
  const encodedText = [...log.matchAll(/Got message \d+: <.* (?:data|ucs-2) (\S+)>/g)]
    .map((match) => match[1])
    .join('');
  return Buffer.from(unescape(encodedText.replaceAll('+', ' ')), 'latin1')
    .swap16()
    .toString('utf16le');
}

async function checkKannel(reports: Record<string, string>[], callbackPort: number) {
  await startProgram('/usr/sbin/bearerbox', [CONFIG_PATH], /Start-up done/);
  await startProgram('/usr/sbin/smsbox', [CONFIG_PATH], /Connected to bearerbox/);
  const smscArgs = ['-H', '127.0.0.1', '-r', '13102', '-m', '0', '1 2 text unused'];
  const getSmscLog = await startProgram('/usr/lib/kannel/test/fakesmsc', smscArgs, /fakesmsc starting/);

  const config = { functionsUrl: `http://127.0.0.1:${callbackPort}`, signingKey: 'test-only' };
  const profile = smsProfileSchema.parse({ ...kannelProfile, url: 'http://127.0.0.1:13113/cgi-bin/sendsms' });
  const callbackUrl = createSignedUrl(config, 'reportDelivery', REMINDER);
  await sendGatewayMessage(profile, { to: '+919876543210', text: TEXT, callbackUrl }, TIMEOUT_SECONDS);

  await waitUntil(
    () => readReceivedText(getSmscLog()) === TEXT,
    () => `the SMSC did not receive the text\n${getSmscLog()}`,
  );
  await waitUntil(
    () => reports.length > 0,
    () => 'no delivery report arrived',
  );
  assert.deepEqual(readLinkToken(config, 'reportDelivery', reports[0]?.token), REMINDER);
  assert.deepEqual(parseGatewayReport(profile, reports[0]), { status: 'Delivered' });
}

async function runCheck() {
  const reports: Record<string, string>[] = [];
  const app = new Hono().get('/reportDelivery', (context) => {
    reports.push(context.req.query());
    return context.text('');
  });
  const server = await startHttpServer(app, 0);
  try {
    await checkKannel(reports, server.port);
    console.log('Kannel delivered the Hindi SMS and reported it.');
  } finally {
    for (const child of children) child.kill('SIGKILL');
    await server.stopServer();
  }
}

void runCheck();
