import { DomainError, type ErrorParameters, type ErrorReason } from '@chukta/core';

import { errors } from './en/errors';
import { i18n } from './i18n';

export function isErrorReason(text: string): text is ErrorReason {
  return Object.hasOwn(errors, text);
}

/** A newer server can send a reason that this release does not know. */
export function describeReason(reason: string, parameters: ErrorParameters = {}): string {
  return i18n.t(`errors.${isErrorReason(reason) ? reason : 'server-error'}`, parameters);
}

export function describeError(error: unknown): string {
  return error instanceof DomainError ? describeReason(error.reason, error.parameters) : describeReason('server-error');
}

/** A field's message is a schema's `ErrorReason`, or is already in the user's words. */
export function describeFieldError(error: { message?: string } | undefined): string | undefined {
  return error?.message && isErrorReason(error.message) ? describeReason(error.message) : error?.message;
}
