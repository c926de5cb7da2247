import { calendarDateSchema, sheetMappingSchema, syncRecordSchemas } from '@chukta/core';
import { z } from 'zod';

import { knownCustomerSchema } from './sheets/customer-directory';
import { createEmptyTallyHistory, tallyHistorySchema } from './tally';

/** What a company's earlier files said. */
export const importHistorySchema = z.object({
  tally: tallyHistorySchema,
  /** The user's corrections and answers, by a hash of the sheet's headers. */
  mappingsByHeaderHash: z.record(z.string(), sheetMappingSchema),
  /** The day on which each spreadsheet was first read. Its balances keep that date when it is read again. */
  datesByFileHash: z.record(z.string(), calendarDateSchema),
  customers: z.array(knownCustomerSchema),
  invoices: z.array(syncRecordSchemas.invoices),
});
export type ImportHistory = z.infer<typeof importHistorySchema>;

export function createEmptyImportHistory(): ImportHistory {
  return {
    tally: createEmptyTallyHistory(),
    mappingsByHeaderHash: {},
    datesByFileHash: {},
    customers: [],
    invoices: [],
  };
}
