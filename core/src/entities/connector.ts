import { z } from 'zod';

import { instantSchema } from '../dates/time-zone';
import { rejectedRecordSchema } from '../sync/message';

export const MAX_LISTED_REJECTION_COUNT = 50;

/** Why the connector cannot read the books. */
export const connectorProblemSchema = z.enum([
  'tally-unreachable',
  'tally-busy',
  'company-not-open',
  'company-split',
  'books-unreadable',
  'directory-unreadable',
  'file-unreadable',
]);
export type ConnectorProblem = z.infer<typeof connectorProblemSchema>;

export const connectorSchema = z.object({
  status: z.enum(['Never', 'Online', 'Stale', 'Error']),
  /** Null until a device has paired. */
  deviceName: z.string().nullable(),
  pairedAt: instantSchema.nullable(),
  /** The expiry of the pairing code that is waiting to be used. The code itself is stored only as a hash. */
  codeExpiresAt: instantSchema.nullable(),
  lastSyncAt: instantSchema.nullable(),
  lastError: connectorProblemSchema.nullable(),
  /** True between a batch with `hasMore` and the sync's last batch. */
  isSyncing: z.boolean(),
  /** Each stays listed until a later batch carries a valid record with its `externalRef`. */
  rejectedRecords: z.array(rejectedRecordSchema),
});
export type Connector = z.infer<typeof connectorSchema>;

export const UNPAIRED_CONNECTOR: Connector = {
  status: 'Never',
  deviceName: null,
  pairedAt: null,
  codeExpiresAt: null,
  lastSyncAt: null,
  lastError: null,
  isSyncing: false,
  rejectedRecords: [],
};
