import { getCompanyPath } from '@chukta/core';
import { createEmptyImportHistory, importHistorySchema } from '@chukta/importers';
import { z } from 'zod';

import { loadChunkedJson, saveChunkedJson } from '../companies/chunked-json';
import type { Reader, Transaction } from '../runtime/database';

const importStateSchema = z.object({
  formatVersion: z.literal(1),
  /** The company's own documents take the place of the history's customers and invoices. */
  history: importHistorySchema.omit({ customers: true, invoices: true }),
  /** What each Tally voucher gave, which a later file may withdraw. */
  recordsByTallySource: z.record(z.string(), z.array(z.object({ customerName: z.string(), externalRef: z.string() }))),
});
export type ImportState = z.infer<typeof importStateSchema>;

function getStatePath(companyId: string): string {
  return `${getCompanyPath(companyId)}/importState`;
}

export async function loadImportState(reader: Reader, companyId: string): Promise<ImportState> {
  const state = await loadChunkedJson(reader, getStatePath(companyId));
  if (!state) return { formatVersion: 1, history: createEmptyImportHistory(), recordsByTallySource: {} };
  return importStateSchema.parse(state);
}

/** Reads, so it must precede the transaction's other writes. */
export function saveImportState(transaction: Transaction, companyId: string, state: ImportState): Promise<void> {
  return saveChunkedJson(transaction, getStatePath(companyId), state);
}
