import { DomainError, type ErrorReason } from '@chukta/core';
import { z } from 'zod';

const firebaseErrorSchema = z.object({
  code: z.string(),
  details: z
    .object({ reason: z.string(), parameters: z.record(z.string(), z.union([z.string(), z.number()])) })
    .nullish(),
});

/** Throws the `DomainError` for a Firebase error. Any error that is not a refusal leaves the outcome unknown. */
export function throwDomainError(error: unknown): never {
  const { code = 'unknown', details } = firebaseErrorSchema.safeParse(error).data ?? {};
  const message = `the request failed with code ${code}`;
  if (details) throw new DomainError(details.reason as ErrorReason, message, details.parameters);
  throw new DomainError(code === 'permission-denied' ? 'permission-denied' : 'unavailable', message);
}
