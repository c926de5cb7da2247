import type { CalendarDate, SyncInvoice } from '@chukta/core';

import { ImportError } from '../../import-error';
import type { Chart } from '../chart/chart';
import { isCredit, isDebit } from '../parsing/amounts';
import { getDueDate } from '../parsing/dates';
import { getVoucherLabel, type TallyVoucher } from '../parsing/vouchers';
import { toMoneyFields } from './money-fields';
import type { Posting } from './postings';

/** Returns the invoices for the debits among a voucher's `postings`. */
export function mapDebits(postings: Posting[], voucher: TallyVoucher, chart: Chart): SyncInvoice[] {
  const debits = postings.filter(({ amount }) => isDebit(amount));
  if (debits.length === 0) return [];

  const kind = getInvoiceKind(voucher, chart);
  // Each voucher type counts from 1, so a journal's bare number would attract the receipts of a sale.
  const defaultNumber = kind === 'Sale' && voucher.number ? voucher.number : getVoucherLabel(voucher);
  return debits.map((debit) => ({
    externalRef: debit.externalRef,
    customerRef: debit.customer.externalRef,
    kind,
    number: debit.name || defaultNumber,
    date: voucher.date,
    dueDate: getDebitDueDate(debit, voucher.date),
    ...toMoneyFields(debit.amount),
  }));
}

function getInvoiceKind({ typeName, lines }: TallyVoucher, chart: Chart): SyncInvoice['kind'] {
  const voucherKind = chart.getVoucherKind(typeName);
  if (!voucherKind) {
    throw new ImportError(
      'voucher-type-unknown',
      `The voucher type "${typeName}" could be a bill or only an order. Export all masters and add that file.`,
    );
  }
  if (voucherKind === 'Sale') return 'Sale';
  const paysMoney = lines.some(({ ledgerName, amount }) => isCredit(amount) && chart.isCashOrBank(ledgerName));
  return paysMoney ? 'Reversal' : 'Adjustment';
}

function getDebitDueDate(debit: Posting, voucherDate: CalendarDate): CalendarDate | undefined {
  const billDate = debit.billDate ?? voucherDate;
  const dueDate = getDueDate(billDate, debit.creditPeriod || (debit.customer.creditPeriod ?? ''));
  // Without a due date, a debit against an earlier bill would start a new credit period.
  return dueDate ?? (debit.isAgainstReference && billDate < voucherDate ? billDate : undefined);
}
