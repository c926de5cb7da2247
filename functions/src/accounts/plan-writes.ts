import {
  getChangeCustomerId,
  getDocumentPath,
  listBalancingLedgerChanges,
  mergeAccountChanges,
  reconcileAccount,
  type Account,
  type AccountContext,
  type AccountEdit,
  type Customer,
  type ReconciledAccount,
  type RejectedChange,
} from '@chukta/core';
import { compact, difference, uniq } from 'es-toolkit';

import type { Reader } from '../runtime/database';
import { diffDocuments, type DocumentDiff } from './document-diff';
import { diffLedgerEntries } from './ledger-diff';
import { loadAccounts, loadFormerAccounts, type StoredAccount } from './load-accounts';

export interface AccountUpdate {
  /** The customers whose stored accounts `planEdit` receives. They are reconciled even without a change. */
  customerIds: string[];
  /** Pure, because a transaction may run it again. It refuses an edit by throwing a `DomainError`. */
  planEdit: (accounts: Account[], context: AccountContext) => AccountEdit;
}

export interface WritePlan {
  rejected: RejectedChange[];
  /** One entry for each customer in the group, changed or not. */
  customers: DocumentDiff<Customer>[];
  records: DocumentDiff[];
  /** The records were taken to be new without being read, so the plan holds only if none of them exists. */
  isOptimistic: boolean;
}

/** Reads what `update` touches, reconciles those accounts and returns the documents that differ. */
export async function planWrites(
  reader: Reader,
  context: AccountContext,
  update: AccountUpdate,
  canBeOptimistic: boolean,
): Promise<WritePlan> {
  const { companyId } = context;
  const requestedAccounts = await loadAccounts(reader, companyId, update.customerIds);
  const { account: editedAccount, changes = [], shouldMatch } = update.planEdit(requestedAccounts, context);

  const namedIds = difference(uniq(compact(changes.map(getChangeCustomerId))), update.customerIds);
  const namedAccounts = [...requestedAccounts, ...(await loadAccounts(reader, companyId, namedIds))];
  const isOptimistic = canBeOptimistic && namedAccounts.length === 0 && changes.every(({ record }) => record);
  const formerAccounts = isOptimistic ? [] : await loadFormerAccounts(reader, companyId, changes, namedAccounts);
  const before = [...namedAccounts, ...formerAccounts];

  const edited = before.map((account) =>
    account.customer.id === editedAccount?.customer.id ? editedAccount : account,
  );
  const { drafts, rejected } = mergeAccountChanges(edited, changes);
  const after = drafts.map((draft) => reconcileAccount(draft, context, shouldMatch));

  const acceptedChanges = difference(
    changes,
    rejected.map(({ change }) => change),
  );
  const customerIds = { before: listCustomerIds(before), after: listCustomerIds(after) };
  const ledgerChanges = [...acceptedChanges, ...listBalancingLedgerChanges(before, after)];
  const records = [
    ...diffRecords(companyId, before, after),
    ...(await diffLedgerEntries(reader, companyId, ledgerChanges, customerIds)),
  ];
  return { rejected, customers: pairCustomers(companyId, before, after), records, isOptimistic };
}

function listCustomerIds(accounts: Account[]): string[] {
  return accounts.map(({ customer }) => customer.id);
}

function pairCustomers(companyId: string, before: Account[], after: Account[]): DocumentDiff<Customer>[] {
  const beforeById = new Map(before.map(({ customer }) => [customer.id, customer]));
  const afterById = new Map(after.map(({ customer }) => [customer.id, customer]));
  return uniq(listCustomerIds([...before, ...after])).map((id) => ({
    path: getDocumentPath(companyId, 'customers', id),
    before: beforeById.get(id) ?? null,
    after: afterById.get(id) ?? null,
  }));
}

function diffRecords(companyId: string, before: StoredAccount[], after: ReconciledAccount[]): DocumentDiff[] {
  return [
    ...(['contacts', 'payments', 'allocations', 'invoices'] as const).flatMap((name) =>
      diffDocuments(
        companyId,
        name,
        before.map((account) => account[name]).flat(),
        after.map((account) => account[name]).flat(),
      ),
    ),
    ...diffDocuments(
      companyId,
      'customerScores',
      compact(before.map(({ score }) => score)),
      after.map(({ score }) => score),
    ),
  ];
}
