import {
  createEmptySyncRecords,
  MAX_NARRATION_LENGTH,
  type CalendarDate,
  type SyncLedgerEntry,
  type SyncRecords,
} from '@chukta/core';

import { locateErrors } from '../../import-error';
import type { Chart } from '../chart/chart';
import { getVoucherLabel, type TallyVoucher } from '../parsing/vouchers';
import { mapCredits } from './map-credits';
import { mapDebits } from './map-debits';
import { toLedgerColumns } from './money-fields';
import { listPostings } from './postings';

export function isWithheld(voucher: TallyVoucher, today: CalendarDate): boolean {
  return voucher.isPostDated && voucher.date > today;
}

/** Returns all records that `voucher` stands for on `today`. It depends on no other voucher. */
export function mapVoucher(voucher: TallyVoucher, chart: Chart, today: CalendarDate): SyncRecords {
  if (isWithheld(voucher, today) || chart.getVoucherKind(voucher.typeName) === 'NonPosting') {
    return createEmptySyncRecords();
  }
  const postings = listPostings(voucher, chart);
  return locateErrors(`${getVoucherLabel(voucher)} of ${voucher.date}`, () => ({
    customers: [],
    invoices: mapDebits(postings, voucher, chart),
    payments: mapCredits(postings, voucher, chart),
    ledger: mapLedgerEntries(voucher, chart),
  }));
}

function mapLedgerEntries(voucher: TallyVoucher, chart: Chart): SyncLedgerEntry[] {
  const isSale = chart.getVoucherKind(voucher.typeName) === 'Sale';
  return voucher.lines.flatMap(({ ledgerName, amount }, lineIndex) => {
    const customer = chart.findCustomer(ledgerName);
    const isCashSale = isSale && chart.isCashOrBank(ledgerName);
    if (!customer && !isCashSale) return [];
    return {
      externalRef: `${voucher.guid}/${lineIndex}`,
      customerRef: customer?.externalRef,
      date: voucher.date,
      voucherType: voucher.typeName,
      ...toLedgerColumns(amount),
      narration: voucher.narration.slice(0, MAX_NARRATION_LENGTH),
    };
  });
}
