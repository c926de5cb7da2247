import {
  currencySchema,
  toDecimal,
  type Amount,
  type CalendarDate,
  type SyncInvoice,
  type SyncPayment,
  type SyncRecords,
} from '@chukta/core';
import { sumBy } from 'es-toolkit';

import { getCustomerRef, type Entry } from './entry';
import type { Line } from './line';
import { isSettled } from './line-types';
import { MAX_NUMBER_LENGTH } from './parse-entry';

const MAX_REFERENCE_LENGTH = 1000;
const UNNUMBERED_BILL = 'On account';

type EntryRecords = Pick<SyncRecords, 'invoices' | 'payments'>;
type MoneyFields = Pick<SyncPayment, 'customerRef' | 'date' | 'amount' | 'currency' | 'amountBase'>;

/** Returns every `externalRef` that the entry with `key` can give. */
export function listEntryRefs(key: string): [own: string, settlement: string, withheld: string] {
  return [key, `Settlement|${key}`, `Withheld|${key}`];
}

/** `fileDate` is the day on which the file's balances were true. */
export function toEntryRecords(entry: Entry, key: string, fileDate: CalendarDate): SyncRecords {
  const { invoices, payments } =
    entry.side === 'Debit' ? toDebitRecords(entry, key, fileDate) : toCreditRecords(entry, key);
  return { customers: [], invoices, payments, ledger: [] };
}

function toDebitRecords(entry: Entry & { side: 'Debit' }, key: string, fileDate: CalendarDate): EntryRecords {
  const [line] = entry.lines;
  const [externalRef, settlementRef] = listEntryRefs(key);
  const number = entry.number || UNNUMBERED_BILL;
  const [dueDate, paidDate] = [line.getDate('dueDate'), line.getDate('paidDate')];
  if (paidDate && paidDate > fileDate) line.rejectValue('paidDate', 'date-in-future');
  const balance = getBalance(line, entry.amount);

  const invoice: SyncInvoice = {
    externalRef,
    ...getMoneyFields(entry, entry.amount),
    number,
    kind: entry.kind,
    ...(dueDate && { dueDate }),
    ...(balance !== null && { statedBalance: { amount: toDecimal(balance), date: fileDate } }),
  };
  const paidAmount = entry.amount - (balance ?? entry.amount);
  if (!paidDate || paidAmount === 0) return { invoices: [invoice], payments: [] };

  const receipt: SyncPayment = {
    externalRef: settlementRef,
    ...getMoneyFields(entry, paidAmount),
    date: paidDate,
    kind: 'Receipt',
    invoiceRefs: [{ number, amount: toDecimal(paidAmount) }],
  };
  return { invoices: [invoice], payments: [receipt] };
}

/** Returns null when the row does not say how much is paid. An overpaid invoice has nothing left. */
function getBalance(line: Line, amount: Amount): Amount | null {
  const balance = line.getAmount('balance');
  if (balance !== null)
    return balance > amount ? line.rejectValue('balance', 'balance-exceeds-amount') : Math.max(0, balance);
  if (isSettled(line.getText('status'))) return 0;

  const paidAmount = line.getAmount('paidAmount');
  if (paidAmount !== null) return Math.max(0, amount - Math.abs(paidAmount));
  if (/part/i.test(line.getText('status'))) line.rejectValue('status', 'balance-unknown');
  return line.getDate('paidDate') ? 0 : null;
}

function toCreditRecords(entry: Entry & { side: 'Credit' }, key: string): EntryRecords {
  const { lines, amount, kind } = entry;
  const [line] = lines;
  const [externalRef, , withheldRef] = listEntryRefs(key);
  const reference = line.getText('reference').slice(0, MAX_REFERENCE_LENGTH);
  const unusedAmount = line.getAmount('unusedAmount') ?? line.getAmount('balance');
  const invoiceRefs = listInvoiceRefs(lines, line.values.appliedAmount === undefined ? 'amount' : 'appliedAmount');

  const payments: SyncPayment[] = [
    {
      externalRef,
      ...getMoneyFields(entry, amount),
      kind,
      ...(reference && { reference }),
      ...(invoiceRefs.length > 0 && { invoiceRefs }),
      ...(unusedAmount !== null && { unusedAmount: toDecimal(Math.min(amount, Math.abs(unusedAmount))) }),
    },
  ];
  const withheldAmount = sumBy(lines, (each) => Math.abs(each.getAmount('withheldAmount') ?? 0));
  if (withheldAmount > 0) {
    const withheldRefs = listInvoiceRefs(lines, 'withheldAmount');
    payments.push({
      externalRef: withheldRef,
      ...getMoneyFields(entry, withheldAmount),
      kind: 'Adjustment',
      invoiceRefs: withheldRefs,
    });
  }
  return { invoices: [], payments };
}

function listInvoiceRefs(
  lines: Line[],
  field: 'amount' | 'appliedAmount' | 'withheldAmount',
): NonNullable<SyncPayment['invoiceRefs']> {
  return lines
    .map((line) => ({
      number: line.getText('invoiceNumber', MAX_NUMBER_LENGTH),
      amount: toDecimal(Math.abs(line.getAmount(field) ?? 0)),
    }))
    .filter(({ number, amount }) => number !== '' && amount > 0);
}

function getMoneyFields({ lines: [line], customerName, date }: Entry, amount: Amount): MoneyFields {
  const fields = { customerRef: getCustomerRef(customerName), date, amount: toDecimal(amount) };
  const currencyText = line.getText('currency');
  if (currencyText === '') return fields;

  const currency = currencySchema.safeParse(currencyText).data ?? line.rejectValue('currency', 'currency-invalid');
  const rate = line.getNumber('exchangeRate') ?? 0;
  // Exports write a rate of 1 for the base currency and where no rate was entered.
  return { ...fields, currency, ...(rate > 0 && rate !== 1 && { amountBase: toDecimal(Math.round(amount * rate)) }) };
}
