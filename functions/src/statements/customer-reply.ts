import {
  calendarDateSchema,
  getPromiseOffer,
  isPromiseDateAllowed,
  MAX_CUSTOMER_PROMISE_DAYS,
  MAX_NOTE_LENGTH,
  type Note,
  type Statement,
} from '@chukta/core';
import { z } from 'zod';

import { recordNote } from '../chasing/record-note';
import type { Transaction } from '../runtime/database';
import { createRandomId } from '../runtime/hashing';
import { readRateCounter } from '../runtime/rate-counter';
import { WORDINGS, type Wording } from './wording';

/** For one customer, over all of their links. */
const MAX_REPLIES_PER_DAY = 5;

/** What the page's forms post. `value` is the promised date or the text of the query. */
export const replySchema = z.object({
  kind: z.enum(['Promise', 'Query']),
  // A browser counts a line break as one character toward `maxlength`, and submits it as two.
  value: z.string().transform((value) => value.replaceAll('\r\n', '\n').trim()),
});
export type Reply = z.infer<typeof replySchema>;

export interface Refusal extends Reply {
  /** In the customer's words. */
  message: string;
}

/** Stores `reply` as a note on the customer and returns null, or returns why it was refused. */
export async function recordReply(
  transaction: Transaction,
  statement: Statement,
  reply: Reply,
  now: Date,
): Promise<Refusal | null> {
  const wording = WORDINGS[statement.language];
  const { companyId, id: customerId } = statement.customer;
  if (isRepeatedPromise(statement, reply)) return null;
  const message =
    reply.kind === 'Promise' ? findPromiseError(statement, reply.value) : findQueryError(reply.value, wording);
  if (message) return { ...reply, message };

  const key = `statementReplies/${companyId}/${customerId}`;
  const counter = await readRateCounter(transaction, { key, windowHours: 24, now });
  if (counter.count >= MAX_REPLIES_PER_DAY) {
    return { ...reply, message: wording.page.limitReached(MAX_REPLIES_PER_DAY) };
  }

  await recordNote(transaction, {
    id: createRandomId(),
    companyId,
    customerId,
    author: null,
    createdAt: now.toISOString(),
    ...getNoteContent(statement, reply),
  });
  counter.incrementCount();
  return null;
}

/** A double tap posts the form twice. */
function isRepeatedPromise({ customer }: Statement, { kind, value }: Reply): boolean {
  return kind === 'Promise' && customer.promiseStatus === 'Open' && customer.promise?.date === value;
}

function findPromiseError(statement: Statement, date: string): string | null {
  const wording = WORDINGS[statement.language];
  if (!getPromiseOffer(statement)) return wording.promise.unavailable;
  const isAllowed =
    calendarDateSchema.safeParse(date).success &&
    isPromiseDateAllowed(date, statement.today, MAX_CUSTOMER_PROMISE_DAYS);
  return isAllowed ? null : wording.promise.dateInvalid(MAX_CUSTOMER_PROMISE_DAYS);
}

function findQueryError(text: string, wording: Wording): string | null {
  if (text === '') return wording.query.empty;
  return text.length > MAX_NOTE_LENGTH ? wording.query.tooLong(MAX_NOTE_LENGTH) : null;
}

function getNoteContent(statement: Statement, { kind, value }: Reply): Pick<Note, 'kind' | 'text' | 'promise'> {
  if (kind === 'Query') return { kind, text: value };
  const offer = getPromiseOffer(statement);
  return { kind, text: '', promise: offer && { ...offer, date: value } };
}
