import { toDecimal, type SyncInvoice, type SyncLedgerEntry, type SyncPayment } from '@chukta/core';

import { getCurrencyCode, type TallyAmount } from '../parsing/amounts';

type MoneyFields = Pick<SyncInvoice, 'amount' | 'currency' | 'amountBase'>;

export function toMoneyFields({ value, symbol, baseValue }: TallyAmount): MoneyFields {
  const amount = toDecimal(Math.abs(value));
  if (symbol === null) return { amount };
  return { amount, currency: getCurrencyCode(symbol), amountBase: toDecimal(Math.abs(baseValue)) };
}

/** A credit names its bill whatever the bill's type, so that an advance meets the sale that later uses it. */
export function toCreditFields(amount: TallyAmount, billName: string): MoneyFields & Pick<SyncPayment, 'invoiceRefs'> {
  const fields = toMoneyFields(amount);
  return billName ? { ...fields, invoiceRefs: [{ number: billName, amount: fields.amount }] } : fields;
}

export function toLedgerColumns({ baseValue }: TallyAmount): Pick<SyncLedgerEntry, 'debit' | 'credit'> {
  return { debit: toDecimal(Math.max(-baseValue, 0)), credit: toDecimal(Math.max(baseValue, 0)) };
}
