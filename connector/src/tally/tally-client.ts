import { setTimeout as sleep } from 'node:timers/promises';

import { ImportError, parseTallyDocument, type TallyCompany, type TallyDocument } from '@chukta/importers';
import { Mutex } from 'es-toolkit';

import { SourceError } from '../connector-error';
import { createCompactCopy } from '../sync/compact-copy';
import { renderRequest, type CollectionRequest } from './requests';

const COMPANY_FIELDS = ['NAME', 'GUID', 'COMPANYNUMBER', 'BOOKSFROM', 'ALTVCHID', 'ALTMSTID'];
/** Tally's own window does not respond while it answers. A longer request than this is noticeable there. */
const SLOW_REQUEST_MS = 300;
const STATUS_TIMEOUT_MS = 5000;

/** The XML port of one Tally on this computer. All companies share it, so Tally gets one request at a time. */
export class TallyClient {
  private readonly mutex = new Mutex();
  private nextRequestTime = 0;
  private hasTimedOut = false;

  constructor(
    private readonly port: number,
    private readonly timeoutMs: number,
  ) {}

  async listCompanies(): Promise<TallyCompany[]> {
    const { companies } = await this.exportCollection({ type: 'Company', fields: COMPANY_FIELDS });
    return companies;
  }

  async exportCollection(request: CollectionRequest): Promise<TallyDocument> {
    await this.mutex.acquire();
    try {
      return parseReply(await this.postRequest(renderRequest(request)));
    } finally {
      this.mutex.release();
    }
  }

  /** After a slow request, Tally is left to its user for as long as that request took. */
  private async postRequest(xml: string): Promise<Uint8Array> {
    const delayMs = this.nextRequestTime - performance.now();
    if (delayMs > 0) await sleep(delayMs);
    // Tally goes on with an abandoned export, and would queue another behind it.
    if (this.hasTimedOut) await this.fetchBytes('/status', {}, Math.min(STATUS_TIMEOUT_MS, this.timeoutMs));

    const startTime = performance.now();
    const headers = { 'Content-Type': 'text/xml; charset=utf-16' };
    const body = Buffer.from(xml, 'utf16le');
    const bytes = await this.fetchBytes('/', { method: 'POST', headers, body }, this.timeoutMs);
    const durationMs = performance.now() - startTime;
    if (durationMs > SLOW_REQUEST_MS) this.nextRequestTime = performance.now() + durationMs;
    return bytes;
  }

  private async fetchBytes(path: string, init: RequestInit, timeoutMs: number): Promise<Uint8Array> {
    const signal = AbortSignal.timeout(timeoutMs);
    try {
      const response = await fetch(`http://127.0.0.1:${this.port}${path}`, { ...init, redirect: 'manual', signal });
      return new Uint8Array(await response.arrayBuffer());
    } catch {
      if (signal.aborted) {
        throw new SourceError('tally-busy', 'Tally is not answering. Close any message that is open in Tally.');
      }
      throw new SourceError(
        'tally-unreachable',
        `Start Tally. If it is running, press F1 there, open Settings › Connectivity, and set it to act as Both on port ${this.port}.`,
      );
    } finally {
      this.hasTimedOut = signal.aborted;
    }
  }
}

function parseReply(bytes: Uint8Array): TallyDocument {
  try {
    return createCompactCopy(parseTallyDocument(bytes));
  } catch (error) {
    if (!(error instanceof ImportError)) throw error;
    if (error.reason === 'company-not-open') throw new SourceError('company-not-open', error.message);
    if (error.reason === 'xml-truncated' || error.reason === 'file-empty') {
      throw new SourceError('tally-busy', 'Tally’s answer was incomplete. If this goes on, restart Tally.');
    }
    throw new SourceError('books-unreadable', error.message);
  }
}
