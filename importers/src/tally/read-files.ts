import { countSyncRecords, type CalendarDate, type SyncRecords } from '@chukta/core';

import { concatRecords, type ImportResult, type InputFile } from '../import-result';
import { createChart } from './chart/chart';
import { combineFiles } from './combine-files';
import { createEmptyTallyHistory, type TallyHistory } from './history';
import { mapCustomer, mapOpening } from './mapping/map-ledger';
import { listBillKeys, mapReport } from './mapping/map-report';
import { isWithheld, mapVoucher } from './mapping/map-voucher';
import { mergeHistory } from './merge-history';
import { listNotes } from './notes';
import { updateOmittedCredits } from './omitted-credits';
import type { TallyVoucher } from './parsing/vouchers';
import { selectTallyCompany } from './select-company';

/** The source of the customers, their opening balances and the report's bills. A voucher's source is its GUID. */
const MASTERS_SOURCE = 'tally-masters';

export interface TallyReadOptions {
  today: CalendarDate;
  /** The name or the number of the Tally company, for files that fit several. */
  company?: string;
  history?: TallyHistory;
}

export interface TallyImportResult extends ImportResult {
  /** The `history` option for the company's next files. */
  history: TallyHistory;
}

/** Reads one company's files, in any order. Throws an ImportError, and gives no records, when any of them is refused. */
export function readTallyFiles(files: Iterable<InputFile>, options: TallyReadOptions): TallyImportResult {
  const { today, history = createEmptyTallyHistory() } = options;
  const document = combineFiles(files);
  const { vouchers } = document;
  const booksFrom = selectTallyCompany(document, options.company)?.booksFrom ?? null;
  const { ignoredOpeningNames, ...masters } = mergeHistory(history, document, booksFrom, today);
  const { openingDate, reportBills } = masters;
  const chart = createChart({ ...masters, vouchers });
  const omittedCredits = updateOmittedCredits(history.omittedCredits, vouchers, chart);

  const recordsBySource = new Map(vouchers.map((voucher) => [voucher.guid, mapVoucher(voucher, chart, today)]));
  const earlierVouchers = history.vouchers.filter(({ guid }) => !recordsBySource.has(guid));
  const knownVouchers = [...earlierVouchers, ...summarizeVouchers(vouchers, recordsBySource)];

  const customers = chart.ledgers.filter(({ isCustomer }) => isCustomer);
  // Without vouchers, only the report shows how much of an opening balance is still unpaid.
  const isReportOnly = knownVouchers.length === 0 && reportBills.length > 0;
  const openingRecords = concatRecords(isReportOnly ? [] : customers.map((ledger) => mapOpening(ledger, openingDate)));
  const voucherBillKeys = knownVouchers.flatMap(({ billKeys }) => billKeys);
  const currentBills = reportBills.filter(({ date }) => date <= today);
  const report = mapReport(currentBills, chart, { voucherBillKeys, openingRecords, openingDate });
  recordsBySource.set(MASTERS_SOURCE, {
    ...concatRecords([openingRecords, report.records]),
    customers: customers.map(mapCustomer),
  });

  const notes = listNotes({
    chart,
    companies: document.companies,
    assumedOpeningDate: !booksFrom && !history.openingDate && openingRecords.ledger.length > 0 ? openingDate : null,
    ignoredOpeningNames,
    withheldVoucherCount: vouchers.filter((voucher) => isWithheld(voucher, today)).length,
    missingVoucherCount: countWithinPeriod(earlierVouchers, vouchers),
    countedBillCount: report.countedBills.length,
    coveredBillCount: report.coveredCount,
  });
  const ledgers = chart.ledgers.filter(({ isCustomer, parent }) => isCustomer || parent !== undefined);
  return {
    recordsBySource,
    notes,
    history: { ...masters, ledgers, vouchers: knownVouchers, omittedCredits, reportBills: report.countedBills },
  };
}

function summarizeVouchers(
  vouchers: TallyVoucher[],
  recordsByGuid: Map<string, SyncRecords>,
): TallyHistory['vouchers'] {
  return vouchers.flatMap(({ guid, date }) => {
    const records = recordsByGuid.get(guid);
    return records && countSyncRecords(records) > 0 ? { guid, date, billKeys: listBillKeys(records) } : [];
  });
}

/** Counts the `earlierVouchers` dated from the first to the last of `vouchers`. */
function countWithinPeriod(earlierVouchers: TallyHistory['vouchers'], vouchers: TallyVoucher[]): number {
  const dates = vouchers.map(({ date }) => date).sort();
  const [firstDate, lastDate] = [dates[0], dates.at(-1)];
  if (!firstDate || !lastDate) return 0;
  return earlierVouchers.filter(({ date }) => date >= firstDate && date <= lastDate).length;
}
