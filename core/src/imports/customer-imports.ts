import { sortBy } from 'es-toolkit';

import type { AccountChange } from '../accounts/account-changes';
import { normalizeName } from '../accounts/customer-search';
import type { Contact } from '../entities/contact';
import type { Customer, CustomerInput } from '../entities/customer';
import type { InvoiceInput } from '../entities/invoice';
import type { PaymentInput } from '../entities/payment';

/** A record that an earlier file gave and this one withdraws. */
interface WithdrawnRecord {
  customerName: string;
  externalRef: string;
}

/** What a file says about one customer. `customer.id` is the stored customer's, when there is one. */
export interface CustomerImport {
  customer: CustomerInput;
  contacts: Contact[];
  invoices: InvoiceInput[];
  payments: PaymentInput[];
  withdrawnRefs: Set<string>;
}

interface FileContent {
  /** As `toAccountChanges` gives them, customers first. */
  changes: AccountChange[];
  withdrawnRecords: WithdrawnRecord[];
  isOutstandingReport: boolean;
}

/** Sorts a file's records by customer, in the order of IDs. A customer of a stored one's name is that customer. */
export function listCustomerImports(file: FileContent, storedCustomers: Customer[]): CustomerImport[] {
  const storedById = new Map(storedCustomers.map((customer) => [customer.id, customer]));
  // Where a Manual and a Sync customer share a name, the Sync one is set last and stands.
  const storedByName = new Map(
    sortBy(storedCustomers, ['source']).map((customer) => [customer.normalizedName, customer]),
  );
  const importsById = new Map<string, CustomerImport>();
  const importsByFileId = new Map<string, CustomerImport>();

  function getImport(customer: CustomerInput): CustomerImport {
    const customerImport = importsById.get(customer.id) ?? {
      customer,
      contacts: [],
      invoices: [],
      payments: [],
      withdrawnRefs: new Set(),
    };
    importsById.set(customer.id, customerImport);
    return customerImport;
  }

  for (const change of file.changes) {
    if (change.collection === 'customers' && change.record) {
      const stored = storedById.get(change.id) ?? storedByName.get(normalizeName(change.record.name));
      const customerImport = getImport({ ...change.record, id: stored?.id ?? change.id });
      customerImport.contacts.push(...(change.syncedContacts ?? []));
      importsByFileId.set(change.id, customerImport);
    }
    if (change.collection === 'invoices' && change.record)
      importsByFileId.get(change.record.customerId)?.invoices.push(change.record);
    if (change.collection === 'payments' && change.record)
      importsByFileId.get(change.record.customerId)?.payments.push(change.record);
  }
  for (const { customerName, externalRef } of file.withdrawnRecords) {
    const stored = storedByName.get(normalizeName(customerName));
    if (stored) getImport({ ...stored, closingBalance: null }).withdrawnRefs.add(externalRef);
  }
  // An outstanding report also speaks of the customers that it does not name.
  for (const stored of file.isOutstandingReport ? storedCustomers : []) {
    if (stored.source === 'Manual') getImport({ ...stored, closingBalance: null });
  }
  return sortBy([...importsById.values()], [({ customer }) => customer.id]);
}
