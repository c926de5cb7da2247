import { z } from 'zod';

import { instantSchema } from '../dates/time-zone';
import { idSchema } from './fields';
import { promiseStatusSchema, promiseTermsSchema } from './payment-promise';

export const MAX_NOTE_LENGTH = 1000;

export const callOutcomeSchema = z.enum(['Spoke', 'NoAnswer', 'CallBack', 'SaysPaid', 'Promise']);
export type CallOutcome = z.infer<typeof callOutcomeSchema>;

/** One event on a customer's timeline, other than a reminder or a payment. */
export const noteSchema = z.object({
  id: idSchema,
  companyId: idSchema,
  customerId: idSchema,
  kind: z.enum([...callOutcomeSchema.options, 'Note', 'HoldEnded', 'Dispute', 'DisputeResolved', 'Query']),
  text: z.string().trim().max(MAX_NOTE_LENGTH, 'too-long'),
  /** Null when the customer wrote it on their statement page. */
  author: z.object({ userId: idSchema, name: z.string() }).nullable(),
  createdAt: instantSchema,
  promise: promiseTermsSchema.nullish(),
  /** Set once a later promise replaces this one. Until then the customer holds the status. */
  promiseStatus: promiseStatusSchema.optional(),
  /** The invoice of a dispute. */
  invoiceNumber: z.string().optional(),
});
export type Note = z.infer<typeof noteSchema>;
