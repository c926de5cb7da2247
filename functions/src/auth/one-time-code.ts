import { randomInt } from 'node:crypto';

import {
  DomainError,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  type DocumentPath,
  type Instant,
} from '@chukta/core';
import { addMinutes } from 'date-fns/addMinutes';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';

import type { RequestContext } from '../runtime/callable';
import type { Transaction } from '../runtime/database';
import type { Dependencies } from '../runtime/dependencies';
import { countMinutesUntil, getExpiry, type Expiring } from '../runtime/expiry';
import { createHashedId, signText } from '../runtime/hashing';
import { requireHourlyCapacity } from '../runtime/rate-counter';

const MAX_FAILURE_COUNT = 5;
const LOCK_MINUTES = 15;

/** A code works only for the purpose that it was issued for. The limits on an identifier span all purposes. */
export type CodePurpose = 'sign-in' | 'verify-email' | 'delete-account';

interface Challenge extends Expiring {
  /** Null once the code is used or the identifier is locked. */
  codeHash: string | null;
  requestedAt: Instant;
  /** Carries over to a new code, so that asking for one grants no more guesses. */
  failureCount: number;
  lockedUntil: Instant | null;
}

function getChallengePath(identifier: string): DocumentPath<Challenge> {
  return `signInChallenges/${createHashedId(identifier)}`;
}

/** Stores the hash of a new code for `identifier`, which replaces any earlier one, and returns the code. */
export async function issueCode(context: RequestContext, identifier: string, purpose: CodePurpose): Promise<string> {
  const now = context.getNow();
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');

  await context.database.runTransaction(async (transaction) => {
    const challenge = await transaction.getDocument(getChallengePath(identifier));
    if (challenge) {
      assertUnlocked(challenge, now);
      assertIntervalElapsed(challenge, context.rateLimits.codeIntervalSeconds, now);
    }
    await countRequest(transaction, context, identifier);
    transaction.setDocument(getChallengePath(identifier), {
      codeHash: signText(`${purpose}/${identifier}/${code}`, context.config.signingKey),
      requestedAt: now.toISOString(),
      failureCount: challenge?.failureCount ?? 0,
      lockedUntil: null,
      ...getExpiry(now, 1),
    });
  });
  return code;
}

/** Uses up the code of `identifier`, or throws a `DomainError` that says why `code` is refused. */
export async function consumeCode(
  { config, database, getNow }: Dependencies,
  identifier: string,
  code: string,
  purpose: CodePurpose,
): Promise<void> {
  const now = getNow();
  const path = getChallengePath(identifier);

  // A wrong guess is returned and not thrown, because a throw would roll back its count.
  const refusal = await database.runTransaction(async (transaction) => {
    const challenge = await transaction.getDocument(path);
    if (challenge) assertUnlocked(challenge, now);
    if (!challenge?.codeHash || now >= addMinutes(challenge.requestedAt, SIGN_IN_CODE_LIFETIME_MINUTES)) {
      throw new DomainError('code-expired', 'identifier has no unused code that is still valid');
    }
    if (challenge.codeHash === signText(`${purpose}/${identifier}/${code}`, config.signingKey)) {
      transaction.updateDocument(path, { codeHash: null, failureCount: 0 });
      return null;
    }

    const failureCount = challenge.failureCount + 1;
    if (failureCount < MAX_FAILURE_COUNT) {
      transaction.updateDocument(path, { failureCount });
      const count = MAX_FAILURE_COUNT - failureCount;
      return new DomainError('code-incorrect', `code is incorrect; ${count} attempts remain`, { count });
    }
    const lockedUntil = addMinutes(now, LOCK_MINUTES).toISOString();
    transaction.updateDocument(path, { codeHash: null, failureCount: 0, lockedUntil });
    return createLockedError(lockedUntil, now);
  });
  if (refusal) throw refusal;
}

function assertUnlocked({ lockedUntil }: Challenge, now: Date): void {
  if (lockedUntil && lockedUntil > now.toISOString()) throw createLockedError(lockedUntil, now);
}

function createLockedError(lockedUntil: Instant, now: Date): DomainError {
  const parameters = { minutes: countMinutesUntil(lockedUntil, now) };
  return new DomainError('identifier-locked', `identifier is locked until ${lockedUntil}`, parameters);
}

function assertIntervalElapsed({ requestedAt }: Challenge, intervalSeconds: number, now: Date): void {
  const seconds = intervalSeconds - differenceInSeconds(now, requestedAt);
  if (seconds > 0) {
    throw new DomainError('code-requested-too-soon', `the limit is 1 code in ${intervalSeconds} s`, { seconds });
  }
}

async function countRequest(transaction: Transaction, context: RequestContext, identifier: string): Promise<void> {
  const { rateLimits, ipAddress, getNow } = context;
  const counters = await Promise.all([
    requireHourlyCapacity(transaction, `code/${identifier}`, rateLimits.codesPerIdentifierPerHour, getNow()),
    requireHourlyCapacity(transaction, `code/${ipAddress}`, rateLimits.codesPerIpAddressPerHour, getNow()),
  ]);
  for (const counter of counters) counter.incrementCount();
}
