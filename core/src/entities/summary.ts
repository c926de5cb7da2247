import { z } from 'zod';

export const sumsSchema = z.record(z.string(), z.int());

/** Sums by date, month, grade or currency. A key whose sum is zero is absent. */
export type Sums = z.infer<typeof sumsSchema>;

/** Figures that add up over customers. Amounts are in the base currency unless they are keyed by currency. */
export const totalsSchema = z.object({
  customerCount: z.int(),
  owingCustomerCount: z.int(),
  /** Those of them without a usable contact. Absent when there is none. */
  unreachableCustomerCount: z.int().optional(),
  unallocated: z.int(),
  unmatchedPaymentCount: z.int(),
  balanceByDueDate: sumsSchema,
  openCountByDueDate: sumsSchema,
  projectedByDate: sumsSchema,
  salesByMonth: sumsSchema,
  collectedByMonth: sumsSchema,
  /** The days from invoice to payment, summed over the invoices that `paidCountByMonth` counts. */
  daysToPayByMonth: sumsSchema,
  paidCountByMonth: sumsSchema,
  /** Open balances that have no exchange rate, by currency and then by due date. */
  unconvertedBalances: z.record(z.string(), sumsSchema),
  unconvertedCreditByCurrency: sumsSchema,
  /** Sales and collections that have no exchange rate, by currency and then by month. */
  unconvertedSales: z.record(z.string(), sumsSchema),
  unconvertedCollections: z.record(z.string(), sumsSchema),
  /** A customer without a grade is in neither of these. */
  customerCountByGrade: sumsSchema,
  balanceByGrade: sumsSchema,
});
export type Totals = z.infer<typeof totalsSchema>;

export const summarySchema = z.object({
  /** Every writer of the company's accounts raises it, which makes this document the company's lock. */
  revision: z.int(),
  totals: totalsSchema,
});
export type Summary = z.infer<typeof summarySchema>;
