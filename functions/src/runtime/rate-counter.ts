import { DomainError, type DocumentPath, type Instant } from '@chukta/core';
import { addHours } from 'date-fns/addHours';

import type { Transaction } from './database';
import { createHashedId } from './hashing';
import { countMinutesUntil, getExpiry, type Expiring } from './expiry';

interface StoredCounter extends Expiring {
  count: number;
  windowEndsAt: Instant;
}

interface RateCounter {
  count: number;
  windowEndsAt: Instant;
  incrementCount: (amount?: number) => void;
}

/** Reads the count of `key` in a fixed window that starts with its first event. */
export async function readRateCounter(
  transaction: Transaction,
  { key, windowHours, now }: { key: string; windowHours: number; now: Date },
): Promise<RateCounter> {
  const path: DocumentPath<StoredCounter> = `rateCounters/${createHashedId(key)}`;
  const stored = await transaction.getDocument(path);
  const { count, windowEndsAt } =
    stored && stored.windowEndsAt > now.toISOString()
      ? stored
      : { count: 0, windowEndsAt: addHours(now, windowHours).toISOString() };

  return {
    count,
    windowEndsAt,
    incrementCount: (amount = 1) =>
      transaction.setDocument(path, { count: count + amount, windowEndsAt, ...getExpiry(now, 2) }),
  };
}

/** Returns the hourly counter of `key`, or throws when it has reached `limit`. */
export async function requireHourlyCapacity(
  transaction: Transaction,
  key: string,
  limit: number,
  now: Date,
): Promise<RateCounter> {
  const counter = await readRateCounter(transaction, { key, windowHours: 1, now });
  if (counter.count >= limit) {
    const minutes = countMinutesUntil(counter.windowEndsAt, now);
    throw new DomainError('rate-limited', `the limit is ${limit} attempts an hour`, { limit, minutes });
  }
  return counter;
}
