import type { CalendarDate } from '@chukta/core';

import { mergeLedgers, type KnownLedger } from './chart/known-ledgers';
import { keepLastVersions } from './combine-files';
import type { TallyHistory } from './history';
import { isReceivable, type ReportBill } from './parsing/bills';
import type { TallyDocument } from './parsing/document';
import { getNameKey, type TallyCategory } from './parsing/masters';

interface MergedMasters extends Omit<TallyHistory, 'vouchers' | 'omittedCredits'> {
  openingDate: CalendarDate;
  /** The ledgers whose opening balance in the document was not taken. */
  ignoredOpeningNames: string[];
}

/** Returns the masters and the report that hold after `document`. `booksFrom` is null when no file states it. */
export function mergeHistory(
  history: TallyHistory,
  document: TallyDocument,
  booksFrom: CalendarDate | null,
  today: CalendarDate,
): MergedMasters {
  const startDate = booksFrom ?? getEarliestDate(document.vouchers, today);
  const earliestDate = getEarliestDate([...history.vouchers, ...document.vouchers], startDate);
  const hasEarlierVouchers = earliestDate < startDate;

  const knownOpenings = new Map(history.ledgers.map(({ externalRef, opening }) => [externalRef, opening]));
  const ignoredOpeningNames: string[] = [];
  // A later year's opening balance is the sum of the earlier vouchers, so taking both would count the debt twice.
  function keepKnownOpening(ledger: KnownLedger): KnownLedger {
    const opening = knownOpenings.get(ledger.externalRef) ?? (booksFrom ? undefined : ledger.opening);
    if (JSON.stringify(opening) !== JSON.stringify(ledger.opening)) ignoredOpeningNames.push(ledger.name);
    return { ...ledger, opening };
  }

  const ledgers = mergeLedgers(clearStaleBalances(history.ledgers, document), document.ledgers);
  const assumedOpeningDate = getEarlierDate(history.openingDate ?? earliestDate, earliestDate);
  return {
    groups: mergeCategories(history.groups, document.groups),
    voucherTypes: mergeCategories(history.voucherTypes, document.voucherTypes),
    ledgers: hasEarlierVouchers ? ledgers.map(keepKnownOpening) : ledgers,
    openingDate: booksFrom && !hasEarlierVouchers ? booksFrom : assumedOpeningDate,
    reportBills: mergeReportBills(history.reportBills, document.reportBills),
    ignoredOpeningNames,
  };
}

function getEarlierDate(first: CalendarDate, second: CalendarDate): CalendarDate {
  return first < second ? first : second;
}

function getEarliestDate(rows: { date: CalendarDate }[], limit: CalendarDate): CalendarDate {
  return rows.map(({ date }) => date).reduce(getEarlierDate, limit);
}

function mergeCategories(known: TallyCategory[], updates: TallyCategory[]): TallyCategory[] {
  return keepLastVersions([...known, ...updates], ({ name }) => getNameKey(name));
}

/** An earlier file's closing balance no longer holds once a voucher or a report changes the account. */
function clearStaleBalances(ledgers: KnownLedger[], { vouchers, reportBills }: TallyDocument): KnownLedger[] {
  const usedKeys = new Set(vouchers.flatMap(({ lines }) => lines.map(({ ledgerName }) => getNameKey(ledgerName))));
  return ledgers.map((ledger) =>
    reportBills.length > 0 || usedKeys.has(getNameKey(ledger.name)) ? { ...ledger, closingBalance: undefined } : ledger,
  );
}

/** Bills Receivable replaces the earlier report. Bills Payable alone, which has no debits, replaces only the credits. */
function mergeReportBills(known: ReportBill[], updates: ReportBill[]): ReportBill[] {
  if (updates.length === 0) return known;
  return updates.some(isReceivable) ? updates : [...known.filter(isReceivable), ...updates];
}
