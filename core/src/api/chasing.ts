import { z } from 'zod';

import { instantSchema } from '../dates/time-zone';
import { idSchema } from '../entities/fields';
import { disputeSchema } from '../entities/invoice';
import { callOutcomeSchema, noteSchema } from '../entities/note';
import { customerCommandSchema } from './customers';
import { emptyResponseSchema } from './endpoint';

const noteRequestSchema = customerCommandSchema
  .extend({
    ...noteSchema.pick({ text: true, promise: true }).shape,
    noteId: idSchema,
    kind: z.enum([...callOutcomeSchema.options, 'Note', 'HoldEnded']),
    /** When the user wrote it, which is before the request if it waited offline. */
    createdAt: instantSchema.nullish(),
  })
  .refine(({ kind, text }) => kind !== 'Note' || text !== '', { path: ['text'], error: 'required' })
  .refine(({ kind, promise }) => (kind === 'Promise') === Boolean(promise), { path: ['promise'], error: 'required' });

const invoiceCommandSchema = customerCommandSchema.extend({ invoiceId: idSchema });

export const chasingApi = {
  addNote: { request: noteRequestSchema, response: emptyResponseSchema },
  disputeInvoice: {
    request: invoiceCommandSchema.extend({ reason: disputeSchema.shape.reason }),
    response: emptyResponseSchema,
  },
  resolveDispute: { request: invoiceCommandSchema, response: emptyResponseSchema },
};

export type ChasingErrorReason = 'promise-date-invalid' | 'promise-amount-zero' | 'invoice-disputed';
