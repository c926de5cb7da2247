import { normalizeInvoiceNumber, type CalendarDate, type SyncRecords } from '@chukta/core';
import { uniq } from 'es-toolkit';

import { locateErrors } from '../../import-error';
import { concatRecords } from '../../import-result';
import type { Chart } from '../chart/chart';
import { parseAmount } from '../parsing/amounts';
import type { ReportBill } from '../parsing/bills';
import { mapBalance } from './map-balance';

/** The other records of the company, which may hold the same debts as the report. */
interface Coverage {
  voucherBillKeys: string[];
  openingRecords: SyncRecords;
  openingDate: CalendarDate;
}

interface MappedReport {
  records: SyncRecords;
  /** The bills that `records` stand for. */
  countedBills: ReportBill[];
  /** The count of bills that a voucher or an opening balance already holds. */
  coveredCount: number;
}

/**
 * Records that share a key may be the same bill. The date is a key beside the name, because vouchers can be exported
 * without their bills' names.
 */
export function listBillKeys({ invoices, payments }: SyncRecords): string[] {
  const debitKeys = invoices.flatMap(({ customerRef, date, number }) =>
    [date, number].map((value) => `debit/${customerRef}/${normalizeInvoiceNumber(value)}`),
  );
  const creditKeys = payments.flatMap(({ customerRef, date, invoiceRefs }) =>
    [date, ...(invoiceRefs ?? []).map(({ number }) => number)].map(
      (value) => `credit/${customerRef}/${normalizeInvoiceNumber(value)}`,
    ),
  );
  return uniq([...debitKeys, ...creditKeys]);
}

/** Maps the customers' `bills` that no voucher and no opening balance accounts for. */
export function mapReport(bills: ReportBill[], chart: Chart, coverage: Coverage): MappedReport {
  const coveredKeys = new Set([...coverage.voucherBillKeys, ...listBillKeys(coverage.openingRecords)]);
  const refsWithOpening = new Set(coverage.openingRecords.ledger.map(({ customerRef }) => customerRef));

  const mappedBills = bills.flatMap((bill) => {
    const customerRef = chart.findCustomer(bill.partyName)?.externalRef;
    if (customerRef === undefined) return [];
    const records = locateErrors(`Bill ${bill.name} of ${bill.partyName}`, () => mapBill(bill, customerRef));
    const isInOpening = refsWithOpening.has(customerRef) && bill.date <= coverage.openingDate;
    return { bill, records, isCovered: isInOpening || listBillKeys(records).some((key) => coveredKeys.has(key)) };
  });
  const counted = mappedBills.filter(({ isCovered }) => !isCovered);
  return {
    records: concatRecords(counted.map(({ records }) => records)),
    countedBills: counted.map(({ bill }) => bill),
    coveredCount: mappedBills.length - counted.length,
  };
}

function mapBill({ name, date, dueDate, pendingAmount }: ReportBill, customerRef: string): SyncRecords {
  return mapBalance({
    externalRef: `${customerRef}/report/${date}/${name}`,
    customerRef,
    billName: name,
    date,
    creditPeriod: dueDate,
    amount: parseAmount(pendingAmount),
  });
}
