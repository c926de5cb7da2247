import type { z } from 'zod';

import type { ApiErrorReason } from './api';

/** The messages of the zod schemas that several features share. */
export type ValidationReason =
  | 'required'
  | 'too-long'
  | 'id-invalid'
  | 'email-invalid'
  | 'mobile-invalid'
  | 'amount-invalid'
  | 'amount-negative'
  | 'amount-too-large'
  | 'amount-too-precise'
  | 'currency-invalid'
  | 'date-invalid'
  | 'date-out-of-range'
  | 'time-invalid'
  | 'time-zone-invalid';

export type CommonErrorReason =
  | 'invalid-request'
  | 'unauthenticated'
  | 'permission-denied'
  | 'rate-limited'
  | 'company-not-found'
  | 'customer-not-found'
  | 'invoice-not-found'
  | 'account-too-large'
  | 'server-error'
  /** The server did not answer, so the request may or may not have been applied. */
  | 'unavailable'
  /** The device has no connection, so the request was not made. */
  | 'offline';

export type ErrorReason = ValidationReason | CommonErrorReason | ApiErrorReason;

/** Values for the placeholders of the text that users see for a reason. */
export type ErrorParameters = Record<string, string | number>;

/** An expected refusal. `message` is for developers; the app maps `reason` to the user's words. */
export class DomainError extends Error {
  override readonly name = 'DomainError';

  constructor(
    readonly reason: ErrorReason,
    message: string,
    readonly parameters: ErrorParameters = {},
  ) {
    super(message);
  }
}

/** Returns `<field>: <cause>` for the first issue of `error`. */
export function describeValidationError(error: z.ZodError): string {
  const [issue] = error.issues;
  return `${issue?.path.join('.') || 'value'}: ${issue?.message ?? 'invalid'}`;
}

export function parseRequest<T>(schema: z.ZodType<T>, value: unknown): T {
  const result = schema.safeParse(value);
  if (!result.success) throw new DomainError('invalid-request', describeValidationError(result.error));
  return result.data;
}
