import {
  DomainError,
  getCollectionPath,
  listCustomerImports,
  MAX_BATCH_RECORD_COUNT,
  MAX_IN_VALUE_COUNT,
  packGroups,
  toAccountChanges,
  validateSyncRecords,
  type AccountContext,
  type CustomerImport,
  type ImportRules,
  type OmittedRow,
  type ParsedRequest,
  type SyncRecords,
} from '@chukta/core';
import { concatRecords, type FilesResult } from '@chukta/importers';
import { omit } from 'es-toolkit';

import { loadAccountContext } from '../accounts/load-accounts';
import type { Dependencies } from '../runtime/dependencies';
import { createHashedId } from '../runtime/hashing';
import { loadImportState, type ImportState } from './import-state';
import { readUpload } from './read-upload';

/** An edit is a record with its ledger entry, so this many are as large as a sync batch. */
export const MAX_TRANSACTION_EDIT_COUNT = MAX_BATCH_RECORD_COUNT / 2;

interface PreparedImport {
  context: AccountContext;
  customerImports: CustomerImport[];
  rules: ImportRules;
  /** Undefined for Tally XML. */
  sheet: FilesResult['sheets'][number] | undefined;
  omittedRows: OmittedRow[];
  notes: string[];
  /** What to remember once the import has finished. */
  nextState: ImportState;
}

/** Reads the request's files and sorts their records by customer. Writes nothing. */
export async function prepareImport(
  request: ParsedRequest<'previewImport'>,
  { database, getNow }: Dependencies,
): Promise<PreparedImport> {
  const { companyId, mapping, shouldSettleUnlisted } = request;
  const [context, state, customers] = await Promise.all([
    loadAccountContext(database, companyId, getNow()),
    loadImportState(database, companyId),
    database.listDocuments({ path: getCollectionPath(companyId, 'customers') }),
  ]);
  const {
    recordsBySource,
    sheets: [sheet],
    notes,
    history,
  } = readUpload(request.files, {
    today: context.today,
    mapping,
    history: { ...state.history, invoices: [], customers: customers.map(({ name }) => ({ name, contacts: [] })) },
    syncedNames: new Set(
      customers.filter(({ source }) => source === 'Sync').map(({ normalizedName }) => normalizedName),
    ),
  });

  // Each invoice and payment gets a ledger entry of its own when it is planned.
  const { ledger, ...records } = concatRecords([...recordsBySource.values()]);
  const changes = toAccountChanges(requireValidRecords({ ...records, ledger: [] }), {
    ...context,
    source: 'Manual',
    origin: 'Import',
    createId: createHashedId,
  });
  const facts = sheet?.facts ?? {
    fileDate: context.today,
    isOutstandingReport: false,
    hasInvoiceTotals: true,
    rejectedNumbers: new Set<string>(),
  };
  const tallySources = sheet ? {} : summarizeSources(recordsBySource, records.customers);
  const withdrawnRecords =
    sheet?.cancelledRecords ?? Object.keys(tallySources).flatMap((source) => state.recordsByTallySource[source] ?? []);

  return {
    context,
    customerImports: listCustomerImports({ changes, withdrawnRecords, ...facts }, customers),
    rules: { ...facts, shouldSettleUnlisted },
    sheet,
    omittedRows:
      sheet?.omittedRows ??
      ledger
        .filter(({ customerRef }) => !customerRef)
        .map(({ voucherType, date }) => createOmission('not-receivable', `${voucherType} · ${date}`)),
    notes: sheet ? [] : notes,
    nextState: {
      ...state,
      history: omit(history, ['customers', 'invoices']),
      recordsByTallySource: { ...state.recordsByTallySource, ...tallySources },
    },
  };
}

/** Describes something left out that is not one row of a sheet. */
export function createOmission(cause: OmittedRow['cause'], excerpt: string): OmittedRow {
  return { rowNumber: null, cause, excerpt, column: '', value: '' };
}

function requireValidRecords(input: SyncRecords): ReturnType<typeof validateSyncRecords>['records'] {
  const {
    records,
    rejected: [rejection],
  } = validateSyncRecords(input);
  if (!rejection) return records;
  const message = `${rejection.collection} record ${rejection.externalRef} is invalid: ${rejection.reason}`;
  throw new DomainError('import-value-out-of-range', message);
}

function summarizeSources(
  recordsBySource: Map<string, SyncRecords>,
  customers: SyncRecords['customers'],
): ImportState['recordsByTallySource'] {
  const namesByRef = new Map(customers.map(({ externalRef, name }) => [externalRef, name]));
  return Object.fromEntries(
    [...recordsBySource].map(([source, { invoices, payments }]) => [
      source,
      [...invoices, ...payments].map(({ externalRef, customerRef }) => ({
        externalRef,
        customerName: namesByRef.get(customerRef) ?? '',
      })),
    ]),
  );
}

export function countImportItems({ contacts, invoices, payments }: CustomerImport): number {
  return 1 + contacts.length + invoices.length + payments.length;
}

/** Splits the customers into the groups that are loaded, and written, together. */
export function groupCustomerImports(customerImports: CustomerImport[]): CustomerImport[][] {
  return packGroups(customerImports, {
    getGroupKey: ({ customer }) => customer.id,
    getWeight: countImportItems,
    maxWeight: MAX_TRANSACTION_EDIT_COUNT,
    maxGroupCount: 2 * MAX_IN_VALUE_COUNT,
  });
}
