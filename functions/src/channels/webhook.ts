import { onRequest, type HttpsFunction } from 'firebase-functions/https';

import type { Dependencies } from '../runtime/dependencies';
import { FUNCTION_OPTIONS } from '../runtime/transport';

export interface WebhookRequest {
  method: string;
  query: Record<string, unknown>;
  headers: Record<string, unknown>;
  /** Parsed from JSON or a form. */
  body: unknown;
  /** Undefined for an empty body. */
  rawBody?: Buffer;
}

export interface WebhookResponse {
  status: number;
  body: string;
  /** Plain text by default. */
  contentType?: string;
  headers?: Record<string, string>;
}

type WebhookHandler = (request: WebhookRequest, dependencies: Dependencies) => Promise<WebhookResponse>;

export const FORBIDDEN_RESPONSE: WebhookResponse = { status: 403, body: 'This link is not valid.' };

/** Serves a provider or a customer, neither of whom signs in. `handleRequest` authenticates the request. */
export function serveWebhook(handleRequest: WebhookHandler, getDependencies: () => Dependencies): HttpsFunction {
  return onRequest(FUNCTION_OPTIONS, async (request, response) => {
    const { status, body, headers, contentType = 'text/plain' } = await handleRequest(request, getDependencies());
    response
      .status(status)
      .type(contentType)
      .set({ 'cache-control': 'no-store', ...headers })
      .send(body);
  });
}
