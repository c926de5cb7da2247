import { pick } from 'es-toolkit';

import type { Account } from '../accounts/account';
import type { AccountChange } from '../accounts/account-changes';
import type { Invoice, InvoiceInput } from '../entities/invoice';
import type { Succession } from './successions';

const IDENTITY_FIELDS = ['id', 'number', 'date', 'isOpen'] as const;
const STATE_FIELDS = ['dispute', 'firedSteps', 'lastReminder'] as const;

/** What users and follow-ups left on an invoice. `customerId` is that of the invoice that replaces it. */
export type InvoiceState = Pick<
  Invoice,
  'customerId' | (typeof IDENTITY_FIELDS)[number] | (typeof STATE_FIELDS)[number]
>;

interface CarryContext {
  /** The stored account of each `formerId`, and of each customer that the changes touch. */
  accounts: Account[];
  successions: Succession[];
  /** The states of the invoices that earlier batches of the sync deleted. */
  earlierStates: InvoiceState[];
}

export function listInvoiceStates(invoices: Invoice[], customerId: string): InvoiceState[] {
  return invoices
    .filter((invoice) => STATE_FIELDS.some((field) => invoice[field]))
    .map((invoice) => ({ ...pick(invoice, [...IDENTITY_FIELDS, ...STATE_FIELDS]), customerId }));
}

/** Returns the `states` for which `changes` hold no invoice with the same ID, or with the same number and date. */
export function listUnclaimedStates(states: InvoiceState[], changes: AccountChange[]): InvoiceState[] {
  const invoices = changes.flatMap((change) => (change.collection === 'invoices' ? (change.record ?? []) : []));
  const ids = new Set(invoices.map(({ id }) => id));
  const datedKeys = new Set(invoices.map(getDatedKey));
  return states.filter((state) => !ids.has(state.id) && !datedKeys.has(getDatedKey(state)));
}

/**
 * Gives each invoice among `changes` the state of the one that it replaces, so that a dispute stays and no step fires
 * again. That one has its ID, or else its number and date, or else its number and a balance.
 */
export function carryInvoiceStates(changes: AccountChange[], context: CarryContext): AccountChange[] {
  const states = [...context.earlierStates, ...listReplacedStates(changes, context)];
  if (states.length === 0) return changes;

  const storedInvoices = new Map(context.accounts.flatMap(({ invoices }) => invoices.map((each) => [each.id, each])));
  const statesById = new Map(states.map((state) => [state.id, state]));
  const statesByDatedKey = new Map(states.map((state) => [getDatedKey(state), state]));
  const openStates = listUnclaimedStates(states, changes).filter(({ isOpen }) => isOpen);
  const statesByNumberKey = new Map(openStates.map((state) => [getNumberKey(state), state]));

  return changes.map((change) => {
    if (change.collection !== 'invoices' || !change.record) return change;
    const { id, record } = change;
    const state =
      statesById.get(id) ?? statesByDatedKey.get(getDatedKey(record)) ?? statesByNumberKey.get(getNumberKey(record));
    if (!state) return change;
    return { ...change, record: { ...record, ...pick({ ...state, ...storedInvoices.get(id) }, STATE_FIELDS) } };
  });
}

/** Lists the states of all invoices of the former accounts, and of the other invoices that `changes` delete. */
function listReplacedStates(changes: AccountChange[], { accounts, successions }: CarryContext): InvoiceState[] {
  const deletions = changes.filter(({ collection, record }) => collection === 'invoices' && !record);
  const deletedIds = new Set(deletions.map(({ id }) => id));
  return accounts.flatMap(({ customer, invoices }) => {
    const succession = successions.find(({ formerId }) => formerId === customer.id);
    const replacedInvoices = succession ? invoices : invoices.filter(({ id }) => deletedIds.has(id));
    return listInvoiceStates(replacedInvoices, succession?.customerId ?? customer.id);
  });
}

function getNumberKey({ customerId, number }: Pick<InvoiceInput, 'customerId' | 'number'>): string {
  return `${customerId}/${number}`;
}

/** Numbers start again each financial year. */
function getDatedKey(invoice: Pick<InvoiceInput, 'customerId' | 'number' | 'date'>): string {
  return `${invoice.date}/${getNumberKey(invoice)}`;
}
