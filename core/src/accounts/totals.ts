import type { Sums, Totals } from '../entities/summary';

export function createEmptyTotals(): Totals {
  return {
    customerCount: 0,
    owingCustomerCount: 0,
    unallocated: 0,
    unmatchedPaymentCount: 0,
    balanceByDueDate: {},
    openCountByDueDate: {},
    projectedByDate: {},
    salesByMonth: {},
    collectedByMonth: {},
    daysToPayByMonth: {},
    paidCountByMonth: {},
    unconvertedBalances: {},
    unconvertedCreditByCurrency: {},
    unconvertedSales: {},
    unconvertedCollections: {},
    customerCountByGrade: {},
    balanceByGrade: {},
  };
}

/** Adds `value` to `sums[key]` in place, and removes the key when its sum reaches zero. */
export function addToSums(sums: Sums, key: string, value: number): void {
  const total = (sums[key] ?? 0) + value;
  if (total === 0) delete sums[key];
  else sums[key] = total;
}

interface SumTree {
  [key: string]: number | SumTree;
}

/** Returns `left + factor × right`, without zero sums and empty branches. */
function addSumTrees(left: SumTree, right: SumTree, factor: number): SumTree {
  const result = { ...left };
  for (const [key, rightValue] of Object.entries(right)) {
    const total =
      typeof rightValue === 'number'
        ? ((left[key] ?? 0) as number) + factor * rightValue
        : addSumTrees((left[key] ?? {}) as SumTree, rightValue, factor);
    const isEmpty = typeof total === 'number' ? total === 0 : Object.keys(total).length === 0;
    if (isEmpty) delete result[key];
    else result[key] = total;
  }
  return result;
}

export function addTotals(left: Totals, right: Totals): Totals {
  return { ...createEmptyTotals(), ...addSumTrees(left, right, 1) };
}

export function subtractTotals(left: Totals, right: Totals): Totals {
  return { ...createEmptyTotals(), ...addSumTrees(left, right, -1) };
}
