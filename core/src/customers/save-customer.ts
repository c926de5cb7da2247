import type { Account } from '../accounts/account';
import type { AccountChange, AccountEdit } from '../accounts/account-changes';
import type { ParsedRequest } from '../api';
import { createContact } from '../entities/contact';
import type { CustomerInput } from '../entities/customer';
import { DomainError } from '../errors';

export function planSaveCustomer(
  request: ParsedRequest<'saveCustomer'>,
  account: Account | null,
  createContactId: () => string,
): AccountEdit {
  const { customerId, name } = request;
  if (account?.customer.source === 'Sync' && name !== account.customer.name) {
    throw new DomainError('customer-synced', `customer ${customerId} has source Sync, so the books own its name`);
  }

  const newCustomer = {
    id: customerId,
    externalRef: null,
    source: 'Manual',
    origin: 'Entry',
    closingBalance: null,
  } as const;
  const record: CustomerInput = { ...(account?.customer ?? newCustomer), name };
  const contactChanges = request.newContacts
    .filter(({ value }) => !account?.contacts.some((contact) => contact.value === value && !contact.isRemoved))
    .map((address): AccountChange => {
      const id = createContactId();
      return { collection: 'contacts', id, record: createContact({ ...address, id, customerId, source: 'Manual' }) };
    });
  return { changes: [{ collection: 'customers', id: customerId, record }, ...contactChanges], shouldMatch: false };
}
