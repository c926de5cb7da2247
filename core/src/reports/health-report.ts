import type { z } from 'zod';

import { sumValues } from '../accounts/overview';
import { customerSchema, type Customer } from '../entities/customer';
import { gradeSchema, type Grade } from '../entities/customer-score';
import type { Totals } from '../entities/summary';
import type { Amount } from '../money/amounts';
import { getCollectionPath } from '../storage/paths';
import type { Filter, Query } from '../storage/query';
import type { ReportContext } from './report-context';

/** A smaller slowdown is within what a weekly payment run causes. */
const MIN_SLOWDOWN_DAYS = 7;

export const customerHealthSchema = customerSchema.pick({
  name: true,
  grade: true,
  balance: true,
  recentDaysLate: true,
  slowdownDays: true,
});
export type CustomerHealth = z.infer<typeof customerHealthSchema>;

interface GradeTotal {
  /** Null for the customers without enough history. */
  grade: Grade | null;
  customerCount: number;
  balance: Amount;
}

export function listGradeTotals(totals: Totals): GradeTotal[] {
  const gradedTotals = gradeSchema.options.map((grade) => ({
    grade,
    customerCount: totals.customerCountByGrade[grade] ?? 0,
    balance: totals.balanceByGrade[grade] ?? 0,
  }));
  const ungradedTotal = {
    grade: null,
    customerCount: totals.customerCount - sumValues(totals.customerCountByGrade),
    balance: sumValues(totals.balanceByDueDate) - sumValues(totals.balanceByGrade),
  };
  return [...gradedTotals, ungradedTotal];
}

/** Returns `part` as a whole percentage of `total`; 0 when `total` is 0. */
export function getSharePercent(part: number, total: number): number {
  return total === 0 ? 0 : Math.round((100 * part) / total);
}

/** Lists the customers with a balance in the base currency, the largest first. */
export function createDebtorsQuery(companyId: string): Query<Customer> {
  return createBalanceQuery(companyId, [['balance', '>', 0]]);
}

export function createGradeQuery(companyId: string, grade: Grade | null): Query<Customer> {
  return createBalanceQuery(companyId, [['grade', '==', grade]]);
}

/** Lists the customers who pay later than they used to, the greatest slowdown first. */
export function createSlowdownQuery(companyId: string): Query<Customer> {
  return {
    path: getCollectionPath(companyId, 'customers'),
    filters: [['slowdownDays', '>=', MIN_SLOWDOWN_DAYS]],
    orderBy: [['slowdownDays', 'desc']],
  };
}

export async function readCustomerHealth({ reader, companyId }: ReportContext): Promise<CustomerHealth[]> {
  const customers = await reader.listDocuments(createBalanceQuery(companyId, []));
  return customers.map(({ name, grade, balance, recentDaysLate, slowdownDays }) => ({
    name,
    grade,
    balance,
    recentDaysLate,
    slowdownDays,
  }));
}

function createBalanceQuery(companyId: string, filters: Filter<Customer>[]): Query<Customer> {
  return { path: getCollectionPath(companyId, 'customers'), filters, orderBy: [['balance', 'desc']] };
}
