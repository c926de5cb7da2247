import { httpErrorSchema, type ErrorReason } from '@chukta/core';

import { ConnectorError, UnpairedError } from '../connector-error';

const NEW_CODE_REMEDY = 'Get a new code from Connect accounting in the app, and pair again.';

const REFUSAL_MESSAGES: Record<string, string> = {
  'pairing-code-incorrect': 'The pairing code is incorrect. Check it on Connect accounting in the app and try again.',
  'pairing-code-expired': `The pairing code has expired. ${NEW_CODE_REMEDY}`,
  'pairing-code-used': `The pairing code has already been used. ${NEW_CODE_REMEDY}`,
  'rate-limited': 'There were too many attempts from this network. Wait an hour and try again.',
  unauthenticated: `This computer is no longer paired with the company. ${NEW_CODE_REMEDY}`,
  'permission-denied': `This computer is not allowed to send to that company. ${NEW_CODE_REMEDY}`,
  'batch-too-large': 'The server refused a batch as too large. Update the connector and send again.',
} satisfies Partial<Record<ErrorReason, string>>;

/** Returns the error for a response that is not the expected result. */
export function createRefusalError(status: number, body: unknown): ConnectorError {
  if (status >= 500) {
    return new ConnectorError(`The server failed (HTTP ${status}). Try again in a few minutes.`, true);
  }
  const refusal = httpErrorSchema.safeParse(body).data?.error;
  // The hosting platform answers 429, without the contract's body, while it has no free instance.
  if (!refusal && status === 429) {
    return new ConnectorError('The server is busy. Try again in a few minutes.', true);
  }
  if (!refusal) {
    return new ConnectorError(`The answer (HTTP ${status}) is not from a Chukta server. Check the server address.`);
  }
  const message =
    REFUSAL_MESSAGES[refusal.reason] ??
    `The server refused the request as invalid (${refusal.message}). Update the connector and try again.`;
  return refusal.reason === 'unauthenticated' ? new UnpairedError(message) : new ConnectorError(message);
}
