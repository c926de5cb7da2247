import {
  emptyResponseSchema,
  pairingResponseSchema,
  syncResultSchema,
  type ConnectorProblem,
  type PairingResponse,
  type SyncMessage,
  type SyncResult,
} from '@chukta/core';
import { attempt, retry } from 'es-toolkit';
import type { z } from 'zod';

import { ConnectorError } from '../connector-error';
import type { ConnectorDependencies } from '../dependencies';
import type { Pairing } from '../state/pairings';
import { createRefusalError } from './refusals';
import { parseServerUrl } from './server-url';

const MAX_RETRY_COUNT = 3;

interface JsonRequest {
  serverUrl: string;
  endpoint: string;
  body: unknown;
  headers?: Record<string, string>;
  timeoutMs: number;
}

/** Never retries, because a code works once. */
export function redeemPairingCode(
  serverUrl: string,
  pairingCode: string,
  { deviceName, requestTimeoutMs: timeoutMs }: ConnectorDependencies,
): Promise<PairingResponse> {
  const body = { pairingCode, deviceName };
  return postJson({ serverUrl, endpoint: 'redeemPairingCode', body, timeoutMs }, pairingResponseSchema);
}

/** Retries a temporary failure with the same `message.batchId`, which the server applies once. */
export function ingestBatch(
  pairing: Pairing,
  message: SyncMessage,
  dependencies: ConnectorDependencies,
): Promise<SyncResult> {
  const request = createDeviceRequest(pairing, 'ingestBatch', message, dependencies);
  return retry(() => postJson(request, syncResultSchema), {
    retries: MAX_RETRY_COUNT,
    delay: (retryIndex) => dependencies.retryDelayMs * 2 ** retryIndex,
    shouldRetry: (error) => error instanceof ConnectorError && error.isTemporary,
  });
}

export async function reportProblem(
  pairing: Pairing,
  problem: ConnectorProblem,
  dependencies: ConnectorDependencies,
): Promise<void> {
  await postJson(
    createDeviceRequest(pairing, 'reportConnectorProblem', { problem }, dependencies),
    emptyResponseSchema,
  );
}

export async function unpairDevice(pairing: Pairing, dependencies: ConnectorDependencies): Promise<void> {
  await postJson(createDeviceRequest(pairing, 'unpairDevice', {}, dependencies), emptyResponseSchema);
}

function createDeviceRequest(
  { serverUrl, deviceToken }: Pairing,
  endpoint: string,
  body: unknown,
  { requestTimeoutMs: timeoutMs }: ConnectorDependencies,
): JsonRequest {
  return { serverUrl, endpoint, body, headers: { Authorization: `Bearer ${deviceToken}` }, timeoutMs };
}

async function postJson<T>(request: JsonRequest, resultSchema: z.ZodType<T>): Promise<T> {
  const { status, text } = await fetchText(request);
  const [, body] = attempt((): unknown => JSON.parse(text));
  const result = resultSchema.safeParse(body);
  if (status === 200 && result.success) return result.data;
  throw createRefusalError(status, body);
}

async function fetchText(request: JsonRequest): Promise<{ status: number; text: string }> {
  const serverUrl = parseServerUrl(request.serverUrl);
  const signal = AbortSignal.timeout(request.timeoutMs);
  try {
    const response = await fetch(`${serverUrl}/${request.endpoint}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', ...request.headers },
      body: JSON.stringify(request.body),
      // A redirect would take the body to an address that `parseServerUrl` has not checked.
      redirect: 'manual',
      signal,
    });
    return { status: response.status, text: await response.text() };
  } catch {
    const cause = signal.aborted ? 'did not answer in time' : 'cannot be reached';
    const message = `The server at ${serverUrl} ${cause}. Check the internet connection and try again.`;
    throw new ConnectorError(message, true);
  }
}
