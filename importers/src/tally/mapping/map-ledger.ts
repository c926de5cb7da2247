import {
  createEmptySyncRecords,
  toDecimal,
  type Amount,
  type CalendarDate,
  type SyncCustomer,
  type SyncRecords,
} from '@chukta/core';

import { locateErrors } from '../../import-error';
import { concatRecords } from '../../import-result';
import type { KnownLedger } from '../chart/known-ledgers';
import { getRemainder, isForeignSymbol, parseAmount } from '../parsing/amounts';
import { mapBalance } from './map-balance';

export function mapCustomer(ledger: KnownLedger): SyncCustomer {
  const { externalRef, name, contacts } = ledger;
  return { externalRef, name, contacts, closingBalance: locateErrors(name, () => getClosingBalance(ledger)) };
}

/** Tally revalues a foreign-currency ledger, so its balance would never equal the sum of its records. */
function getClosingBalance({ closingBalance, currencySymbol = '' }: KnownLedger): number | undefined {
  if (closingBalance === undefined || isForeignSymbol(currencySymbol)) return undefined;
  const { symbol, baseValue } = parseAmount(closingBalance);
  // Subtracting from 0 avoids -0.
  return symbol === null ? toDecimal(0 - baseValue) : undefined;
}

/** Returns the records of the ledger's opening bills, and of the part of its opening balance that they leave. */
export function mapOpening(ledger: KnownLedger, openingDate: CalendarDate): SyncRecords {
  const { opening, externalRef: customerRef, creditPeriod = '' } = ledger;
  if (!opening) return createEmptySyncRecords();

  return locateErrors(ledger.name, () => {
    const balances = opening.bills.map((bill, billIndex) => ({
      externalRef: `${customerRef}/opening/${billIndex}`,
      billName: bill.name,
      date: bill.date ?? openingDate,
      creditPeriod: bill.creditPeriod || creditPeriod,
      amount: parseAmount(bill.amount),
    }));
    if (opening.balance !== undefined) {
      const billAmounts = balances.map((balance) => balance.amount);
      const amount = getRemainder(parseAmount(opening.balance), billAmounts);
      balances.push({ externalRef: `${customerRef}/opening`, billName: '', date: openingDate, creditPeriod, amount });
    }
    return concatRecords(balances.map((balance) => mapBalance({ ...balance, customerRef })));
  });
}

/**
 * For books that continue an earlier year, whose records already hold `carriedBalance` (positive for a debt):
 * returns only the amount by which the ledger's opening balance differs from it.
 */
export function mapOpeningDifference(
  ledger: KnownLedger,
  openingDate: CalendarDate,
  carriedBalance: Amount,
): SyncRecords {
  const { externalRef: customerRef, creditPeriod = '' } = ledger;
  return locateErrors(ledger.name, () => {
    const opening = parseAmount(ledger.opening?.balance ?? '');
    // The difference of a foreign-currency ledger is a revaluation, which the customer does not owe.
    if (opening.symbol !== null || isForeignSymbol(ledger.currencySymbol ?? '')) return createEmptySyncRecords();
    const value = opening.baseValue + carriedBalance;
    return mapBalance({
      externalRef: `${customerRef}/opening/${openingDate}`,
      customerRef,
      billName: '',
      date: openingDate,
      creditPeriod,
      amount: { value, symbol: null, baseValue: value },
    });
  });
}
