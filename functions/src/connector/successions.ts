import {
  canAdoptCustomer,
  createCustomerRecordsQuery,
  getCollectionPath,
  getDocumentPath,
  MAX_IN_VALUE_COUNT,
  normalizeName,
  type AccountChange,
  type Customer,
  type CustomerInput,
  type Succession,
  type SyncContext,
  type SyncMessage,
} from '@chukta/core';
import { chunk } from 'es-toolkit';

import { lockCompany } from '../companies/company-state';
import type { Database, Reader } from '../runtime/database';

const FILE_ORIGINS: Customer['origin'][] = ['File', 'Import'];
const HISTORY_COLLECTIONS = ['reminders', 'notes'] as const;

type SyncTarget = Pick<SyncContext, 'companyId' | 'origin'> & Pick<SyncMessage, 'replacesAccounts'>;

/** Finds the stored accounts that the customers among `changes` replace. A routine live sync costs one query. */
export async function findSuccessions(
  reader: Reader,
  target: SyncTarget,
  changes: AccountChange[],
): Promise<Succession[]> {
  const { companyId, origin, replacesAccounts } = target;
  const incoming = changes.flatMap((change) => (change.collection === 'customers' ? (change.record ?? []) : []));
  if (incoming.length === 0) return [];
  if (origin === 'Live' && !replacesAccounts && !(await hasFileCustomer(reader, companyId))) return [];

  const successions = await Promise.all([
    findReplacements(reader, target, incoming),
    findAdoptions(reader, companyId, incoming),
  ]);
  return successions.flat();
}

async function hasFileCustomer(reader: Reader, companyId: string): Promise<boolean> {
  const path = getCollectionPath(companyId, 'customers');
  const customers = await reader.listDocuments({ path, filters: [['origin', 'in', FILE_ORIGINS]], limit: 1 });
  return customers.length > 0;
}

/** Finds the accounts that are replaced under their own ID. A file may hold a part of the books, so it only adds. */
async function findReplacements(
  reader: Reader,
  { companyId, origin, replacesAccounts }: SyncTarget,
  incoming: CustomerInput[],
): Promise<Succession[]> {
  if (origin !== 'Live' && !replacesAccounts) return [];
  const stored = await reader.getDocuments(incoming.map(({ id }) => getDocumentPath(companyId, 'customers', id)));
  const replaced = stored.filter((customer) => replacesAccounts || FILE_ORIGINS.includes(customer.origin));
  return Promise.all(replaced.map(({ id }) => createReplacement(reader, companyId, id)));
}

export async function createReplacement(reader: Reader, companyId: string, customerId: string): Promise<Succession> {
  const entries = await reader.listDocuments(createCustomerRecordsQuery(companyId, 'ledgerEntries', customerId));
  return { customerId, formerId: customerId, formerLedgerEntryIds: entries.map(({ id }) => id) };
}

export function isAdoption({ customerId, formerId }: Succession): boolean {
  return customerId !== formerId;
}

/** Finds the customers of another source that have the name of one among `incoming`. */
async function findAdoptions(reader: Reader, companyId: string, incoming: CustomerInput[]): Promise<Succession[]> {
  const path = getCollectionPath(companyId, 'customers');
  const incomingByName = new Map(incoming.map((customer) => [normalizeName(customer.name), customer]));
  const incomingIds = new Set(incoming.map(({ id }) => id));
  const pages = await Promise.all(
    chunk([...incomingByName.keys()], MAX_IN_VALUE_COUNT).map((names) =>
      reader.listDocuments({ path, filters: [['normalizedName', 'in', names]] }),
    ),
  );
  return pages.flat().flatMap((former) => {
    const successor = incomingByName.get(former.normalizedName);
    if (!successor || incomingIds.has(former.id) || !canAdoptCustomer(successor, former)) return [];
    return { customerId: successor.id, formerId: former.id, formerLedgerEntryIds: [] };
  });
}

/** Runs before the former customers are deleted, so that a retry after a crash still finds them. */
export async function moveHistory(database: Database, companyId: string, successions: Succession[]): Promise<void> {
  const successorIds = new Map(
    successions.filter(isAdoption).map(({ customerId, formerId }) => [formerId, customerId]),
  );

  for (const formerIds of chunk([...successorIds.keys()], MAX_IN_VALUE_COUNT)) {
    for (const name of HISTORY_COLLECTIONS) {
      await database.runTransaction(async (transaction) => {
        await lockCompany(transaction, companyId);
        const path = getCollectionPath(companyId, name);
        const documents = await transaction.listDocuments({ path, filters: [['customerId', 'in', formerIds]] });
        for (const { id, customerId } of documents) {
          transaction.updateDocument(getDocumentPath(companyId, name, id), {
            customerId: successorIds.get(customerId),
          });
        }
      });
    }
  }
}
