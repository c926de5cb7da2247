import { z } from 'zod';

import { calendarDateSchema } from '../dates/calendar-date';
import { invoiceKindSchema, type Invoice } from '../entities/invoice';
import { paymentKindSchema, type Payment } from '../entities/payment';
import { channelSchema } from '../entities/reminder';
import type { Sums } from '../entities/summary';
import { sumAmountsByCurrency } from './currency-sums';

/** One of the records behind a report's figure. */
export const reportRecordSchema = z.object({
  /** Unique among the figure's records, which an ID alone is not: an invoice and a payment can share one. */
  id: z.string(),
  entity: z.enum(['invoice', 'payment', 'reminder']),
  entityId: z.string(),
  kind: z.union([invoiceKindSchema, paymentKindSchema, channelSchema]),
  customerId: z.string(),
  customerName: z.string(),
  /** An invoice's number or a payment's reference. */
  reference: z.string().nullable(),
  /** The date that puts the record in the figure: its own, or the one on which it is due, expected or paid. */
  date: calendarDateSchema,
  /** What the record adds to the figure. Null for a reminder. */
  amount: z.int().nullable(),
  /** The base currency, unless `amount` is unconverted. */
  currency: z.string(),
  daysToPay: z.int().nullable(),
});
export type ReportRecord = z.infer<typeof reportRecordSchema>;

/** Returns a record of the whole amount of `source`, on its own date. */
export function toReportRecord(source: Invoice | Payment, baseCurrency: string, sign: 1 | -1 = 1): ReportRecord {
  const entity = 'number' in source ? 'invoice' : 'payment';
  return {
    id: `${entity}/${source.id}`,
    entity,
    entityId: source.id,
    kind: source.kind,
    customerId: source.customerId,
    customerName: source.customerName,
    reference: 'number' in source ? source.number : source.reference,
    date: source.date,
    amount: sign * (source.amountBase ?? source.amount),
    currency: source.amountBase === null ? source.currency : baseCurrency,
    daysToPay: null,
  };
}

/** Returns a record of the balance of `invoice`, on its due date. */
export function toBalanceRecord(invoice: Invoice, baseCurrency: string): ReportRecord {
  const amount = invoice.balanceBase ?? invoice.balance;
  return { ...toReportRecord(invoice, baseCurrency), date: invoice.dueDate, amount };
}

/** Returns the sum of `records` in each currency. */
export function sumRecords(records: ReportRecord[]): Sums {
  return sumAmountsByCurrency(records, ({ amount }) => amount ?? 0);
}
