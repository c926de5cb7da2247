import { addDays, type CalendarDate } from '../dates/calendar-date';
import { getDateInTimeZone } from '../dates/time-zone';
import type { Customer } from '../entities/customer';
import { callOutcomeSchema, type Note } from '../entities/note';
import type { User } from '../entities/user';
import { createPromise, getPromiseStatus, hasEverMissedPromise, type PromiseRecords } from './promises';

export const SAYS_PAID_HOLD_DAYS = 3;

/**
 * Returns the fields of `customer` that `note` changes. The app applies them too, while the note is in the outbox.
 * A note that waited offline can arrive after a teammate's later one, whose call, hold and promise then stand.
 */
export function getNoteChanges(
  customer: Customer,
  note: Note,
  timeZone: string,
  records: PromiseRecords,
): Partial<Customer> {
  const date = getDateInTimeZone(note.createdAt, timeZone);
  const outcome = callOutcomeSchema.safeParse(note.kind).data;
  const changes: Partial<Customer> = {};

  if (outcome && note.author && note.createdAt >= (customer.lastCall?.createdAt ?? '')) {
    changes.lastCall = { outcome, createdAt: note.createdAt };
  }
  if (note.kind === 'Query') changes.hasOpenQuery = true;
  else if (note.author && note.kind !== 'NoAnswer') changes.hasOpenQuery = false;

  const saysPaidUntil = addDays(date, SAYS_PAID_HOLD_DAYS);
  if (saysPaidUntil >= (customer.saysPaidUntil ?? '')) {
    if (note.kind === 'SaysPaid') changes.saysPaidUntil = saysPaidUntil;
    if (note.kind === 'HoldEnded') changes.saysPaidUntil = null;
  }

  if (customer.promise && customer.promise.createdDate > date) return changes;
  if (note.kind === 'HoldEnded' && getPromiseStatus(customer, date) === 'Open') changes.promiseStatus = 'Cancelled';
  if (note.promise) {
    changes.promise = createPromise({ ...note.promise, noteId: note.id, createdDate: date }, records);
    changes.promiseStatus = 'Open';
    changes.hasMissedEarlierPromise = hasEverMissedPromise(customer, date);
  }
  return changes;
}

export function isSaysPaidActive({ saysPaidUntil }: Customer, today: CalendarDate): boolean {
  return typeof saysPaidUntil === 'string' && today <= saysPaidUntil;
}

/** Returns how teammates see `user`. Without a name it shows only a part of the sign-in identifier. */
export function getAuthorName({ name, email, phone }: User): string {
  return name || (email?.split('@')[0] ?? `••••${phone?.slice(-4) ?? ''}`);
}
