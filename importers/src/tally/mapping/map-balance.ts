import { createEmptySyncRecords, type CalendarDate, type SyncRecords } from '@chukta/core';

import { isCredit, isDebit, type TallyAmount } from '../parsing/amounts';
import { getDueDate } from '../parsing/dates';
import { toCreditFields, toLedgerColumns, toMoneyFields } from './money-fields';

const OPENING_LABEL = 'Opening balance';

/** An amount that the books carry without the voucher that made it. */
interface CarriedBalance {
  externalRef: string;
  customerRef: string;
  /** Empty for an amount that belongs to no bill. */
  billName: string;
  date: CalendarDate;
  creditPeriod: string;
  amount: TallyAmount;
}

export function mapBalance({ billName, creditPeriod, amount, ...fields }: CarriedBalance): SyncRecords {
  const records = createEmptySyncRecords();
  const ledger = [{ ...fields, voucherType: OPENING_LABEL, ...toLedgerColumns(amount), narration: billName }];
  if (isDebit(amount)) {
    const number = billName || OPENING_LABEL;
    const dueDate = getDueDate(fields.date, creditPeriod);
    return {
      ...records,
      invoices: [{ ...fields, kind: 'Opening', number, dueDate, ...toMoneyFields(amount) }],
      ledger,
    };
  }
  if (isCredit(amount)) {
    return { ...records, payments: [{ ...fields, kind: 'Adjustment', ...toCreditFields(amount, billName) }], ledger };
  }
  return records;
}
