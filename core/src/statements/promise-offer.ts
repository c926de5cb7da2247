import { getPromiseStatus, hasEverMissedPromise } from '../chasing/promises';
import type { PromiseTerms } from '../entities/payment-promise';
import type { Statement } from './read-statement';

export const MAX_CUSTOMER_PROMISE_DAYS = 14;

export type PromiseOffer = Omit<PromiseTerms, 'date'>;

/**
 * Returns the amount for which the customer may promise a date on their statement page, or null. A promise holds
 * reminders, so a customer cannot move one, renew one that a member cancelled, or make one after missing one.
 */
export function getPromiseOffer({ company, customer, dues, today }: Statement): PromiseOffer | null {
  const isEarlierDateAhead = customer.promise !== undefined && customer.promise.date >= today;
  if (isEarlierDateAhead && getPromiseStatus(customer, today) !== 'Kept') return null;
  if (hasEverMissedPromise(customer, today)) return null;

  const offers = Object.entries(dues.overdue).map(([currency, amount]) => ({ currency, amount }));
  return offers.find(({ currency }) => currency === company.baseCurrency) ?? offers[0] ?? null;
}
