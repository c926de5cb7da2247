import { attempt } from 'es-toolkit';
import { z } from 'zod';

import { DeliveryError, type DeliveryFailure } from './delivery-error';

/** Node's `fetch` gives these when no connection was made, so that nothing was submitted. */
const connectionErrorSchema = z.object({
  cause: z.object({
    code: z.enum(['ECONNREFUSED', 'ENOTFOUND', 'EAI_AGAIN', 'EHOSTUNREACH', 'ENETUNREACH', 'UND_ERR_CONNECT_TIMEOUT']),
  }),
});

export interface ProviderResponse {
  status: number;
  isOk: boolean;
  text: string;
  /** Null when `text` is not JSON. */
  json: unknown;
}

/** Throws a `DeliveryError` when no response arrives. The error omits `url`, which can hold a password. */
export async function callProvider(url: string, init: RequestInit, timeoutSeconds: number): Promise<ProviderResponse> {
  try {
    const response = await fetch(url, {
      ...init,
      redirect: 'manual',
      signal: AbortSignal.timeout(timeoutSeconds * 1000),
    });
    const text = await response.text();
    const [, json] = attempt((): unknown => JSON.parse(text));
    return { status: response.status, isOk: response.ok, text, json };
  } catch (error) {
    const connectionError = connectionErrorSchema.safeParse(error).data;
    if (connectionError) throw new DeliveryError('refused-temporarily', connectionError.cause.code);
    throw new DeliveryError('outcome-unknown', `no complete response within ${timeoutSeconds} s`);
  }
}

export function classifyHttpStatus(status: number): DeliveryFailure {
  if (status === 429 || status === 503) return 'refused-temporarily';
  // Another server error can follow the provider's acceptance of the message.
  if (status >= 500) return 'outcome-unknown';
  return [401, 402, 403, 404].includes(status) ? 'channel-fault' : 'refused-permanently';
}
