import {
  addDays,
  type CalendarDate,
  type SyncCustomer,
  type SyncInvoice,
  type SyncLedgerEntry,
  type SyncPayment,
  type SyncRecords,
} from '@chukta/core';
import { kebabCase, range, sortBy, sumBy } from 'es-toolkit';

import { createIntegerGenerator, type IntegerGenerator } from './random';
import { SAMPLE_CUSTOMERS, type SampleCustomer } from './sample-customers';
import { createSpecialCases } from './sample-special-cases';

const HISTORY_DAYS = 548;
const FIRST_INVOICE_NUMBER = 1701;
const RANDOM_SEED = 2024;

interface Sale {
  customer: SampleCustomer;
  date: CalendarDate;
  amount: number;
}

/** Returns 18 months of an invented distributor's books that end on `today`, the same ones on every call. */
export function createSampleRecords(today: CalendarDate): SyncRecords {
  const drawInteger = createIntegerGenerator(RANDOM_SEED);
  const sales = sortBy(
    SAMPLE_CUSTOMERS.flatMap((customer) => listSales(customer, today, drawInteger)),
    ['date'],
  );

  const { customerNames, invoices, payments } = createSpecialCases(today);
  for (const [index, { customer, date, amount }] of sales.entries()) {
    const number = `INV-${FIRST_INVOICE_NUMBER + index}`;
    const dueDate = addDays(date, customer.creditDays);
    const invoice = { externalRef: number, customerRef: kebabCase(customer.name), number, date, dueDate, amount };
    invoices.push(invoice);
    payments.push(...listPayments(invoice, customer, drawInteger).filter((payment) => payment.date <= today));
  }

  const ledger = [...invoices.map(toDebitEntry), ...payments.map(toCreditEntry)];
  const names = [...SAMPLE_CUSTOMERS.map(({ name }) => name), ...customerNames];
  const customers = names.map((name, index) => toSyncCustomer(name, index, ledger));
  return { customers, invoices, payments, ledger };
}

function listSales(customer: SampleCustomer, today: CalendarDate, drawInteger: IntegerGenerator): Sale[] {
  return range(0, HISTORY_DAYS - customer.orderIntervalDays, customer.orderIntervalDays).map((daysAgo) => ({
    customer,
    date: addDays(today, -daysAgo - drawInteger(0, customer.orderIntervalDays - 1)),
    amount: Math.round((customer.invoiceSize * drawInteger(500, 1500)) / 10_000) * 10,
  }));
}

/** Most invoices are paid at once, some in two parts, and a few of a slow payer's only months later. */
function listPayments(invoice: SyncInvoice, customer: SampleCustomer, drawInteger: IntegerGenerator): SyncPayment[] {
  const extraDays = drawInteger(1, 100) <= 4 + customer.usualDaysLate / 2 ? drawInteger(30, 150) : 0;
  const usualDate = addDays(invoice.date, customer.creditDays + customer.usualDaysLate + drawInteger(-8, 8));
  const firstAmount = drawInteger(1, 5) === 1 ? Math.round(invoice.amount / 2000) * 1000 : 0;
  const parts = [
    { date: addDays(usualDate, -10), amount: firstAmount },
    { date: addDays(usualDate, extraDays), amount: invoice.amount - firstAmount },
  ];

  return parts
    .filter(({ amount }) => amount > 0)
    .map((part, index) => {
      const transfer = `${drawInteger(1, 4) === 1 ? 'Cheque' : 'NEFT'} ${drawInteger(100_000, 999_999)}`;
      const namesInvoice = firstAmount > 0 || drawInteger(1, 2) === 1;
      const reference = namesInvoice ? `${transfer} for ${invoice.number}` : transfer;
      return { ...part, externalRef: `RCT-${invoice.number}-${index}`, customerRef: invoice.customerRef, reference };
    });
}

function toDebitEntry({ externalRef, customerRef, date, amount, amountBase, number }: SyncInvoice): SyncLedgerEntry {
  const debit = amountBase ?? amount;
  return { externalRef, customerRef, date, voucherType: 'Sales', debit, credit: 0, narration: number };
}

function toCreditEntry({ externalRef, customerRef, date, amount, reference }: SyncPayment): SyncLedgerEntry {
  return { externalRef, customerRef, date, voucherType: 'Receipt', debit: 0, credit: amount, narration: reference };
}

/** The addresses are reserved for examples, and no Indian mobile number starts with 5. */
function toSyncCustomer(name: string, index: number, ledger: SyncLedgerEntry[]): SyncCustomer {
  const externalRef = kebabCase(name);
  const contacts = [
    { kind: 'Email', value: `accounts@${externalRef}.example` },
    { kind: 'Mobile', value: `+915550100${100 + index}` },
  ];
  return {
    externalRef,
    name,
    contacts: index % 10 === 9 ? [] : contacts,
    closingBalance: sumBy(ledger, (entry) => (entry.customerRef === externalRef ? entry.debit - entry.credit : 0)),
  };
}
