import type { Account } from '../accounts/account';
import type { AccountEdit } from '../accounts/account-changes';
import type { ParsedRequest } from '../api';
import type { CustomerInput } from '../entities/customer';
import { assertManualCustomer, requireAccount } from './account-guards';
import { addContacts, assertContactLimit, planContactList } from './edit-contacts';

export function createManualCustomer(id: string, name: string): CustomerInput {
  return { id, name, externalRef: null, source: 'Manual', origin: 'Entry', closingBalance: null };
}

export function planSaveCustomer(
  request: ParsedRequest<'saveCustomer'>,
  account: Account | null,
  createContactId: () => string,
): AccountEdit {
  const { customerId, name } = request;
  if (request.isEdit) requireAccount(account, customerId);
  if (account && name !== account.customer.name) assertManualCustomer(account);

  const record = account ? { ...account.customer, name } : createManualCustomer(customerId, name);
  const contacts = addContacts(account?.contacts ?? [], request, createContactId);
  if (request.newContacts.length > 0) assertContactLimit(contacts);
  return {
    changes: [{ collection: 'customers', id: customerId, record }, ...planContactList(contacts).changes],
    shouldMatch: false,
  };
}

export function planRemoveCustomer({ customerId }: { customerId: string }, account: Account): AccountEdit {
  assertManualCustomer(account);
  return { changes: [{ collection: 'customers', id: customerId, record: null }], shouldMatch: false };
}

export function planAutomationPause(
  { automationPaused }: { automationPaused: boolean },
  account: Account,
): AccountEdit {
  return { account: { ...account, customer: { ...account.customer, automationPaused } }, shouldMatch: false };
}
