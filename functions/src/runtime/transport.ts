import { DomainError, FUNCTIONS_REGION, type CallableName, type ErrorReason } from '@chukta/core';
import {
  HttpsError,
  onCall,
  onRequest,
  type FunctionsErrorCode,
  type HttpsFunction,
  type Request,
} from 'firebase-functions/https';
import { error as logError } from 'firebase-functions/logger';

import type { Callable, RequestContext } from './callable';
import type { Dependencies } from './dependencies';

/** Sized for the largest account, which any writer may have to load whole. */
export const FUNCTION_OPTIONS = {
  region: FUNCTIONS_REGION,
  memory: '1GiB',
  timeoutSeconds: 540,
  concurrency: 20,
} as const;

/** These hold a whole file or a whole company in memory, about 600 MB at the limits, so few share an instance. */
const BULK_CALLABLE_NAMES: CallableName[] = [
  'previewImport',
  'importFiles',
  'getCashForecast',
  'getCollectionsReport',
  'getAgeingReport',
  'getLedgerTotals',
  'listFigureRecords',
  'exportLedger',
];
const BULK_FUNCTION_OPTIONS = { ...FUNCTION_OPTIONS, memory: '2GiB', concurrency: 2 } as const;

const ERROR_CODES_BY_REASON: Partial<Record<ErrorReason, FunctionsErrorCode>> = {
  'invalid-request': 'invalid-argument',
  'server-error': 'internal',
  unauthenticated: 'unauthenticated',
  'permission-denied': 'permission-denied',
  'company-not-found': 'not-found',
  'customer-not-found': 'not-found',
  'invoice-not-found': 'not-found',
  'rate-limited': 'resource-exhausted',
  'identifier-locked': 'resource-exhausted',
  'code-requested-too-soon': 'resource-exhausted',
};

export interface JsonRequest {
  body: unknown;
  byteCount: number;
  bearerToken: string | null;
}

export type JsonHandler = (request: JsonRequest, context: RequestContext) => Promise<object>;

export function serveCallable(
  name: CallableName,
  callable: Callable<CallableName>,
  getDependencies: () => Dependencies,
): HttpsFunction {
  const options = BULK_CALLABLE_NAMES.includes(name) ? BULK_FUNCTION_OPTIONS : FUNCTION_OPTIONS;
  return onCall(options, async ({ data, auth, rawRequest }) => {
    try {
      return await callable(data, {
        ...getDependencies(),
        userId: auth?.uid ?? null,
        ipAddress: getIpAddress(rawRequest),
      });
    } catch (error) {
      if (error instanceof DomainError) throw toHttpsError(error);
      // Without a reason, the client could not tell a fault here from a lost connection.
      logError(error);
      throw toHttpsError(new DomainError('server-error', 'the handler threw an unexpected error'));
    }
  });
}

/** Serves a JSON POST endpoint for programs other than the app. */
export function serveJson(handleRequest: JsonHandler, getDependencies: () => Dependencies): HttpsFunction {
  return onRequest(FUNCTION_OPTIONS, async (request, response) => {
    try {
      const context = { ...getDependencies(), userId: null, ipAddress: getIpAddress(request) };
      response.json(await handleRequest(toJsonRequest(request), context));
    } catch (error) {
      if (!(error instanceof DomainError)) throw error;
      const status = error.reason === 'batch-too-large' ? 413 : toHttpsError(error).httpErrorCode.status;
      response.status(status).json({ error: { reason: error.reason, message: error.message } });
    }
  });
}

function toJsonRequest(request: Request): JsonRequest {
  if (request.method !== 'POST') throw new DomainError('invalid-request', `method is ${request.method}, expected POST`);
  return {
    body: request.body,
    // `rawBody` is undefined for an empty body, whatever its type says.
    byteCount: request.rawBody?.length ?? 0,
    bearerToken: /^Bearer (\S+)$/i.exec(request.get('authorization') ?? '')?.[1] ?? null,
  };
}

function toHttpsError({ reason, message, parameters }: DomainError): HttpsError {
  return new HttpsError(ERROR_CODES_BY_REASON[reason] ?? 'failed-precondition', message, { reason, parameters });
}

/** Google's front end appends the caller's address to the header; earlier entries are the caller's own claim. */
function getIpAddress(request: Request): string {
  return request.get('x-forwarded-for')?.split(',').at(-1)?.trim() ?? 'unknown';
}
