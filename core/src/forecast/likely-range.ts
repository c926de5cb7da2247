import { sum, sumBy } from 'es-toolkit';

import type { Amount } from '../money/amounts';

/** 80% of a normal distribution lies within this many standard deviations of its mean. */
const RANGE_DEVIATION_COUNT = 1.2816;
/** The correlation between the payments of one customer's invoices. */
const CUSTOMER_CORRELATION = 0.5;
/** The standard deviation, relative to the forecast, of what moves all customers together. */
const COMMON_DEVIATION_RATIO = 0.02;

interface UncertainPayment {
  balance: Amount;
  /** The probability that `balance` is paid in the period. */
  probability: number;
}

/** A period's expected receipts, and the bounds of their 80% range. */
export interface LikelyRange {
  amount: Amount;
  lowAmount: Amount;
  highAmount: Amount;
}

export function getExpectedAmount({ balance, probability }: UncertainPayment): Amount {
  return Math.round(balance * probability);
}

export function getLikelyRange(paymentsByCustomer: UncertainPayment[][]): LikelyRange {
  const payments = paymentsByCustomer.flat();
  const amount = sumBy(payments, getExpectedAmount);
  const openBalance = sumBy(payments, ({ balance }) => balance);
  const variance = sumBy(paymentsByCustomer, getCustomerVariance) + (COMMON_DEVIATION_RATIO * amount) ** 2;
  const margin = Math.round(RANGE_DEVIATION_COUNT * Math.sqrt(variance));
  return { amount, lowAmount: Math.max(amount - margin, 0), highAmount: Math.min(amount + margin, openBalance) };
}

function getCustomerVariance(payments: UncertainPayment[]): number {
  const deviations = payments.map(({ balance, probability }) => balance * Math.sqrt(probability * (1 - probability)));
  const independentVariance = sumBy(deviations, (deviation) => deviation ** 2);
  return (1 - CUSTOMER_CORRELATION) * independentVariance + CUSTOMER_CORRELATION * sum(deviations) ** 2;
}
