import type { CalendarDate } from '@chukta/core';
import { z } from 'zod';

import { ImportError } from '../../import-error';
import { isDebit, parseAmount } from './amounts';
import { parseDate, parseDayNumber } from './dates';
import { findChild, getAttribute, getText, type XmlElement } from './elements';

/** A row of Bills Receivable or Bills Payable. */
export const reportBillSchema = z.object({
  partyName: z.string(),
  name: z.string(),
  date: z.string(),
  /** As Tally wrote it, as is `pendingAmount`. */
  dueDate: z.string(),
  pendingAmount: z.string(),
});
export type ReportBill = z.infer<typeof reportBillSchema>;

export function isReceivable({ pendingAmount }: ReportBill): boolean {
  return isDebit(parseAmount(pendingAmount));
}

/** Returns the date of the bill that a `BILLALLOCATIONS.LIST` names; null when it states none. */
export function parseBillDate(allocation: XmlElement): CalendarDate | null {
  const text = getText(allocation, 'BILLDATE');
  return text ? parseDate(text) : parseDayNumber(getAttribute(findChild(allocation, 'BILLCREDITPERIOD'), 'JD'));
}

/** A row is a `BILLFIXED` and its following siblings. */
export function parseReportBills(envelope: XmlElement): ReportBill[] {
  const bills: ReportBill[] = [];
  for (const element of envelope.children) {
    if (element.name === 'BILLFIXED') bills.push(parseFixedColumns(element));
    const bill = bills.at(-1);
    if (bill && element.name === 'BILLCL') bill.pendingAmount = element.text;
    if (bill && element.name === 'BILLDUE') bill.dueDate = element.text;
  }
  return bills;
}

function parseFixedColumns(element: XmlElement): ReportBill {
  const name = getText(element, 'BILLREF');
  const partyName = getText(element, 'BILLPARTY');
  if (!partyName) {
    throw new ImportError('value-invalid', `Bill "${name}" names no party. Export Bills Receivable for all ledgers.`);
  }
  return { partyName, name, date: parseDate(getText(element, 'BILLDATE')), dueDate: '', pendingAmount: '' };
}
