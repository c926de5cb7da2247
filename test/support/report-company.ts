import {
  addTotals,
  computeReport,
  createEmptyTotals,
  DEFAULT_SETTINGS,
  getCompanyPath,
  getDocumentPath,
  getSingletonPath,
  type CallableRequest,
  type DocumentReader,
  type ExchangeRate,
  type LedgerEntry,
  type ReconciledAccount,
  type Reminder,
  type ReportFigure,
  type ReportName,
} from '@chukta/core';

import { listAccountDocuments, type DocumentEntry } from '@/demo/account-documents';
import { MemorySource } from '@/demo/memory-source';

import { assertIndexed } from './index-check';

const COMPANY_ID = 'company';
const NOW = new Date('2027-01-08T06:00:00.000Z');

interface OtherRecords {
  ledgerEntries?: Partial<LedgerEntry>[];
  reminders?: Partial<Reminder>[];
  rates?: ExchangeRate[];
}

/** Computes a company's reports on 2027-01-08 from `source`, and checks each query against the indexes. */
export function createReportClient(source: DocumentReader, companyId = COMPANY_ID) {
  const reader: DocumentReader = {
    getDocument: (path) => source.getDocument(path),
    listDocuments(query) {
      assertIndexed(query);
      return source.listDocuments(query);
    },
  };
  const getReport = <Name extends ReportName>(name: Name, fields: Omit<CallableRequest<Name>, 'companyId'>) =>
    computeReport(name, { ...fields, companyId }, { reader, now: NOW });
  const listRecords = async (figure: ReportFigure) =>
    (await getReport('listFigureRecords', { figure, rowRange: null })).rows;
  return { getReport, listRecords };
}

/** Holds the given records in memory. Ledger entries and reminders take defaults for the fields that they lack. */
export function createReportCompany(
  accounts: ReconciledAccount[],
  { ledgerEntries = [], reminders = [], rates = [] }: OtherRecords = {},
) {
  const toEntries = (name: 'ledgerEntries' | 'reminders', records: object[], defaults: object) =>
    records
      .map((fields, index) => ({ id: `${name}-${index}`, customerId: 'customer', ...defaults, ...fields }))
      .map((record): DocumentEntry => [getDocumentPath(COMPANY_ID, name, record.id), record]);

  const source = new MemorySource();
  source.setDocuments([
    [getCompanyPath(COMPANY_ID), { id: COMPANY_ID, baseCurrency: 'INR' }],
    [getSingletonPath(COMPANY_ID, 'settings'), DEFAULT_SETTINGS],
    [getSingletonPath(COMPANY_ID, 'rates'), { rates }],
    ...listAccountDocuments(COMPANY_ID, accounts),
    ...toEntries('ledgerEntries', ledgerEntries, { debit: 0, credit: 0, currency: 'INR', narration: '' }),
    ...toEntries('reminders', reminders, { customerName: 'Kaveri Hardware', channel: 'Email', status: 'Sent' }),
  ]);
  const totals = accounts.map(({ customer }) => customer.totals).reduce(addTotals, createEmptyTotals());
  return { ...createReportClient(source), totals };
}
