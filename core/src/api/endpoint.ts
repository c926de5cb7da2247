import { z } from 'zod';

import { idSchema } from '../entities/fields';

export const FUNCTIONS_REGION = 'asia-south1';

/** The client generates it, and the server applies a request with a given `requestId` once. */
export const requestIdSchema = z.string().min(1).max(200);

export const companyRequestSchema = z.object({ companyId: idSchema });

/** The base of every send and edit. A request with these fields can wait in the app's outbox. */
export const commandSchema = companyRequestSchema.extend({ requestId: requestIdSchema });

export const emptyResponseSchema = z.object({});
