import { gunzipSync, gzipSync } from 'node:zlib';

import { getCompanyPath, getSingletonPath, type DocumentPath, type ReportCache } from '@chukta/core';

import { lockCompany } from '../companies/company-state';
import type { Dependencies } from '../runtime/dependencies';
import { getExpiry, type Expiring } from '../runtime/expiry';
import { createHashedId } from '../runtime/hashing';

/** Raise it when the shape or the meaning of a cached result changes. */
const FORMAT_VERSION = 2;
/** Firestore's limit on a document is 1 MiB. A larger result is computed on each request. */
const MAX_RESULT_BYTE_COUNT = 1_000_000;
/** A key holds the date, so no entry is read after its day. */
const RETENTION_DAYS = 1;

interface CacheEntry extends Expiring {
  formatVersion: number;
  revision: number;
  compressedJson: Uint8Array;
}

/** Keeps each result in a server-only document, until the summary's revision changes. */
export function createReportCache({ database, getNow }: Dependencies, companyId: string): ReportCache {
  return async <T>(key: unknown[], computeResult: () => Promise<T>): Promise<T> => {
    const path = getEntryPath(companyId, key);
    const [summary, entry] = await Promise.all([
      database.getDocument(getSingletonPath(companyId, 'summary')),
      database.getDocument(path),
    ]);
    if (entry?.formatVersion === FORMAT_VERSION && entry.revision === summary?.revision) {
      return JSON.parse(gunzipSync(entry.compressedJson).toString()) as T;
    }

    const result = await computeResult();
    const compressedJson = gzipSync(JSON.stringify(result));
    if (compressedJson.length > MAX_RESULT_BYTE_COUNT) return result;

    await database.runTransaction(async (transaction) => {
      const { revision } = await lockCompany(transaction, companyId);
      // The computation holds no lock, so a write during it may have left it with records of two revisions.
      if (revision !== summary?.revision) return;
      const expiry = getExpiry(getNow(), RETENTION_DAYS);
      transaction.setDocument(path, { formatVersion: FORMAT_VERSION, revision, compressedJson, ...expiry });
    });
    return result;
  };
}

function getEntryPath(companyId: string, key: unknown[]): DocumentPath<CacheEntry> {
  return `${getCompanyPath(companyId)}/reportCache/${createHashedId(JSON.stringify(key))}`;
}
