import { prorateAmount, type Amount, type SyncPayment } from '@chukta/core';
import { sumBy } from 'es-toolkit';

import type { Chart } from '../chart/chart';
import { getRemainder, isCredit, isDebit } from '../parsing/amounts';
import type { TallyVoucher } from '../parsing/vouchers';
import { toCreditFields } from './money-fields';
import type { Posting } from './postings';

/** Returns the payments for the credits among a voucher's `postings`. */
export function mapCredits(postings: Posting[], voucher: TallyVoucher, chart: Chart): SyncPayment[] {
  const credits = postings.filter(({ amount }) => isCredit(amount));
  const voucherKind = chart.getVoucherKind(voucher.typeName);
  if (voucherKind === 'Receipt') return splitReceipt(credits, voucher, sumDeductions(postings, voucher, chart));
  return credits.map((credit) =>
    toPayment(credit, voucher, voucherKind === 'CreditNote' ? 'CreditNote' : 'Adjustment'),
  );
}

/** Returns what a receipt debits to neither cash nor bank, such as tax deducted at source, in the base currency. */
function sumDeductions(postings: Posting[], receipt: TallyVoucher, chart: Chart): Amount {
  const otherLines = receipt.lines.filter(
    ({ ledgerName }) => !chart.isCashOrBank(ledgerName) && !chart.findCustomer(ledgerName),
  );
  const debits = [...otherLines, ...postings].filter(({ amount }) => isDebit(amount));
  return sumBy(debits, ({ amount }) => -amount.baseValue);
}

/** Shares `deductionTotal` among `credits` by their amounts. Prorating what remains loses no hundredth to rounding. */
function splitReceipt(credits: Posting[], receipt: TallyVoucher, deductionTotal: Amount): SyncPayment[] {
  let remainingCredit = sumBy(credits, ({ amount }) => amount.baseValue);
  let remainingDeduction = Math.min(deductionTotal, remainingCredit);
  const payments: SyncPayment[] = [];
  for (const credit of credits) {
    const { amount, externalRef } = credit;
    const baseValue = prorateAmount(remainingDeduction, amount.baseValue, remainingCredit);
    remainingCredit -= amount.baseValue;
    remainingDeduction -= baseValue;

    const deducted = { ...amount, value: prorateAmount(amount.value, baseValue, amount.baseValue), baseValue };
    const received = getRemainder(amount, [deducted]);
    if (isCredit(received)) payments.push(toPayment({ ...credit, amount: received }, receipt, 'Receipt'));
    if (isCredit(deducted)) {
      const deduction = { ...credit, externalRef: `${externalRef}/deduction`, amount: deducted };
      payments.push(toPayment(deduction, receipt, 'Adjustment'));
    }
  }
  return payments;
}

function toPayment(credit: Posting, voucher: TallyVoucher, kind: SyncPayment['kind']): SyncPayment {
  return {
    externalRef: credit.externalRef,
    customerRef: credit.customer.externalRef,
    kind,
    date: voucher.date,
    reference: voucher.reference || undefined,
    ...toCreditFields(credit.amount, credit.name),
  };
}
