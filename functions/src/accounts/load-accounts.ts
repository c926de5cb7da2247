import {
  getCollectionPath,
  getDocumentPath,
  getSingletonPath,
  MAX_IN_VALUE_COUNT,
  type Account,
  type AccountChange,
  type AccountContext,
  type CompanyCollections,
  type CustomerScore,
  type DocumentPath,
} from '@chukta/core';
import { chunk, difference, groupBy, keyBy, uniq } from 'es-toolkit';

import { readCompanyState } from '../companies/company-state';
import type { Reader } from '../runtime/database';

export interface StoredAccount extends Account {
  score: CustomerScore | undefined;
}

export async function loadAccountContext(reader: Reader, companyId: string, now: Date): Promise<AccountContext> {
  const [{ company, settings, today }, rateTable] = await Promise.all([
    readCompanyState(reader, companyId, now),
    reader.getDocument(getSingletonPath(companyId, 'rates')),
  ]);
  return {
    companyId,
    baseCurrency: company.baseCurrency,
    defaultCreditDays: settings.defaultCreditDays,
    rates: rateTable?.rates ?? [],
    today,
  };
}

/** Loads the accounts that exist. A customer that is not stored costs no query, which keeps a first sync fast. */
export async function loadAccounts(reader: Reader, companyId: string, customerIds: string[]): Promise<StoredAccount[]> {
  const customers = await reader.getDocuments(customerIds.map((id) => getDocumentPath(companyId, 'customers', id)));
  const storedIds = customers.map(({ id }) => id);

  async function loadRecords<Name extends 'contacts' | 'invoices' | 'payments' | 'allocations'>(
    name: Name,
  ): Promise<Record<string, CompanyCollections[Name][]>> {
    const pages = await Promise.all(
      chunk(storedIds, MAX_IN_VALUE_COUNT).map((ids) =>
        reader.listDocuments({ path: getCollectionPath(companyId, name), filters: [['customerId', 'in', ids]] }),
      ),
    );
    return groupBy(pages.flat(), ({ customerId }) => customerId);
  }

  const [contacts, invoices, payments, allocations, scores] = await Promise.all([
    loadRecords('contacts'),
    loadRecords('invoices'),
    loadRecords('payments'),
    loadRecords('allocations'),
    reader.getDocuments(storedIds.map((id) => getDocumentPath(companyId, 'customerScores', id))),
  ]);
  const scoresById = keyBy(scores, ({ id }) => id);
  return customers.map((customer) => ({
    customer,
    contacts: contacts[customer.id] ?? [],
    invoices: invoices[customer.id] ?? [],
    payments: payments[customer.id] ?? [],
    allocations: allocations[customer.id] ?? [],
    score: scoresById[customer.id],
  }));
}

/** Loads the accounts, besides `accounts`, that hold a record which `changes` move or delete. */
export async function loadFormerAccounts(
  reader: Reader,
  companyId: string,
  changes: AccountChange[],
  accounts: StoredAccount[],
): Promise<StoredAccount[]> {
  const paths = (['contacts', 'invoices', 'payments'] as const).flatMap(
    (name): DocumentPath<{ customerId: string }>[] => {
      const changedIds = changes.filter(({ collection }) => collection === name).map(({ id }) => id);
      const loadedIds = accounts.flatMap((account) => account[name].map(({ id }) => id));
      return difference(uniq(changedIds), loadedIds).map((id) => getDocumentPath(companyId, name, id));
    },
  );
  const records = await reader.getDocuments(paths);
  return loadAccounts(reader, companyId, uniq(records.map(({ customerId }) => customerId)));
}
