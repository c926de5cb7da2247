import type { Instant } from '@chukta/core';
import { addDays } from 'date-fns/addDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { Timestamp } from 'firebase-admin/firestore';

/** Firestore's TTL policy deletes such a document up to a day late, so no rule depends on `deleteAt`. */
export interface Expiring {
  deleteAt: Timestamp;
}

export function getExpiry(now: Date, retentionDays: number): Expiring {
  return { deleteAt: Timestamp.fromDate(addDays(now, retentionDays)) };
}

export function countMinutesUntil(instant: Instant, now: Date): number {
  return differenceInMinutes(instant, now, { roundingMethod: 'ceil' });
}
