import { z } from 'zod';

import { instantSchema } from '../dates/time-zone';
import { connectorProblemSchema } from '../entities/connector';
import { createRequiredTextSchema, idSchema } from '../entities/fields';
import { companyRequestSchema, emptyResponseSchema } from './endpoint';

export const PAIRING_CODE_LENGTH = 8;

/** The app shows the code in two groups, so people type it with a space or a hyphen. */
const pairingCodeSchema = z
  .string()
  .max(100)
  .transform((text) => text.replace(/[\s-]/g, '').toUpperCase());

export const pairingRequestSchema = z.object({
  pairingCode: pairingCodeSchema,
  deviceName: createRequiredTextSchema(100),
});

export const pairingResponseSchema = z.object({
  companyId: idSchema,
  companyName: z.string(),
  deviceToken: z.string(),
});
export type PairingResponse = z.infer<typeof pairingResponseSchema>;

export const problemReportSchema = z.object({ problem: connectorProblemSchema });

/** The body of every refusal by the endpoints that the connector calls. */
export const httpErrorSchema = z.object({ error: z.object({ reason: z.string(), message: z.string() }) });

export const connectorApi = {
  pairConnector: {
    request: companyRequestSchema,
    response: z.object({ pairingCode: z.string(), codeExpiresAt: instantSchema }),
  },
  unpairConnector: { request: companyRequestSchema, response: emptyResponseSchema },
};

export type ConnectorErrorReason =
  'pairing-code-incorrect' | 'pairing-code-expired' | 'pairing-code-used' | 'batch-too-large';
