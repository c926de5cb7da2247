import type { Account } from '../accounts/account';
import { DomainError } from '../errors';

export function requireAccount(account: Account | null, customerId: string): Account {
  if (!account) {
    throw new DomainError('customer-not-found', `customer ${customerId} does not exist`);
  }
  return account;
}

/** The books own a synced customer's name, invoices and payments. */
export function assertManualCustomer({ customer }: Account): void {
  if (customer.source === 'Sync') {
    throw new DomainError('customer-synced', `customer ${customer.id} has source Sync, so the books own its records`);
  }
}
