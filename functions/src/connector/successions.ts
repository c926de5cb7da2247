import {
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

const ADOPTABLE_ORIGINS: Customer['origin'][] = ['File', 'Import'];
const HISTORY_COLLECTIONS = ['reminders', 'notes'] as const;

/**
 * Finds the stored accounts that the customers among `changes` replace: their own with `replacesAccounts`, and for a
 * Live customer one that came from a file under the same ID or name. With nothing to adopt, it costs one query.
 */
export async function findSuccessions(
  reader: Reader,
  target: Pick<SyncContext, 'companyId' | 'origin'> & Pick<SyncMessage, 'replacesAccounts'>,
  changes: AccountChange[],
): Promise<Succession[]> {
  const { companyId, origin, replacesAccounts } = target;
  const incoming = changes.flatMap((change) => (change.collection === 'customers' ? (change.record ?? []) : []));
  const canAdopt = origin === 'Live' && incoming.length > 0 && (await hasAdoptableCustomer(reader, companyId));
  if (!canAdopt && !replacesAccounts) return [];

  const stored = await reader.getDocuments(incoming.map(({ id }) => getDocumentPath(companyId, 'customers', id)));
  const replaced = stored.filter((customer) => replacesAccounts || isAdoptable(customer));
  const replacements = await Promise.all(
    replaced.map(async ({ id }) => {
      const entries = await reader.listDocuments(createCustomerRecordsQuery(companyId, 'ledgerEntries', id));
      return { customerId: id, formerId: id, formerLedgerEntryIds: entries.map((entry) => entry.id) };
    }),
  );
  return canAdopt ? [...replacements, ...(await findAdoptions(reader, companyId, incoming))] : replacements;
}

function isAdoptable({ origin }: Customer): boolean {
  return ADOPTABLE_ORIGINS.includes(origin);
}

async function hasAdoptableCustomer(reader: Reader, companyId: string): Promise<boolean> {
  const path = getCollectionPath(companyId, 'customers');
  const customers = await reader.listDocuments({ path, filters: [['origin', 'in', ADOPTABLE_ORIGINS]], limit: 1 });
  return customers.length > 0;
}

async function findAdoptions(reader: Reader, companyId: string, incoming: CustomerInput[]): Promise<Succession[]> {
  const path = getCollectionPath(companyId, 'customers');
  const idsByName = new Map(incoming.map(({ id, name }) => [normalizeName(name), id]));
  const incomingIds = new Set(incoming.map(({ id }) => id));
  const pages = await Promise.all(
    chunk([...idsByName.keys()], MAX_IN_VALUE_COUNT).map((names) =>
      reader.listDocuments({ path, filters: [['normalizedName', 'in', names]] }),
    ),
  );
  return pages.flat().flatMap((former) => {
    const customerId = idsByName.get(former.normalizedName);
    if (!customerId || !isAdoptable(former) || incomingIds.has(former.id)) return [];
    return { customerId, formerId: former.id, formerLedgerEntryIds: [] };
  });
}

/** Runs before the former customers are deleted, so that a retry after a crash still finds them. */
export async function moveHistory(database: Database, companyId: string, successions: Succession[]): Promise<void> {
  const adoptions = successions.filter(({ customerId, formerId }) => customerId !== formerId);
  const successorIds = new Map(adoptions.map(({ customerId, formerId }) => [formerId, customerId]));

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
