import { compact, maxBy, orderBy, partition, sumBy, uniqBy } from 'es-toolkit';

import { getDaysLate } from '../accounts/ageing';
import { getOverview, type OpenBalance } from '../accounts/overview';
import { createCustomerListQuery } from '../customers/customer-list';
import type { CalendarDate } from '../dates/calendar-date';
import { getDateInTimeZone } from '../dates/time-zone';
import type { Customer } from '../entities/customer';
import type { Settings } from '../entities/settings';
import type { Amount } from '../money/amounts';
import type { DocumentReader } from '../storage/query';
import { getUndisputedTotals } from './disputes';
import { isSaysPaidActive } from './notes';
import { getPromiseStatus } from './promises';

export type ChaseReason = 'promise-missed' | 'query' | 'unallocated-money' | 'no-contact' | 'reminder-failed' | 'late';

type LastContact = NonNullable<Customer['lastCall'] | Customer['lastManualReminder']>;

export interface WorklistEntry {
  customer: Customer;
  reason: ChaseReason;
  /** Without disputed invoices, as is `daysLate`. */
  overdue: OpenBalance;
  daysLate: number;
  lastContact: LastContact | undefined;
}

export interface Worklist {
  entries: WorklistEntry[];
  /** The customers that someone has called or reminded today. */
  doneCount: number;
  remainingAmount: Amount;
}

export interface WorklistCandidates {
  customers: Customer[];
  /** True when the company has overdue customers beyond these. */
  isTruncated: boolean;
}

interface WorklistContext {
  today: CalendarDate;
  settings: Pick<Settings, 'timezone' | 'minChaseAmount'>;
}

/** Reads the `limit` overdue customers with the largest balances, and as many with a missed promise or a query. */
export async function loadWorklistCandidates(
  reader: DocumentReader,
  { companyId, today, limit }: { companyId: string; today: CalendarDate; limit: number },
): Promise<WorklistCandidates> {
  const query = createCustomerListQuery(companyId, { filter: 'overdue', sort: 'balance', searchText: '' }, today);
  const [overdue, ...flagged] = await Promise.all([
    reader.listDocuments({ ...query, limit: limit + 1 }),
    reader.listDocuments({ path: query.path, filters: [['promiseStatus', '==', 'Missed']], limit }),
    reader.listDocuments({ path: query.path, filters: [['hasOpenQuery', '==', true]], limit }),
  ]);
  return {
    customers: uniqBy([...flagged.flat(), ...overdue.slice(0, limit)], ({ id }) => id),
    isTruncated: overdue.length > limit,
  };
}

/** Orders the customers to chase: missed promises, then queries, then by overdue amount, then by lateness. */
export function buildWorklist(customers: Customer[], context: WorklistContext): Worklist {
  const [done, remaining] = partition(
    customers,
    (customer) => wasContactedToday(customer, context) && !customer.hasOpenQuery,
  );
  const entries = orderBy(
    remaining.map((customer) => createEntry(customer, context.today)).filter((entry) => needsChasing(entry, context)),
    [
      ({ reason }) => reason === 'promise-missed',
      ({ reason }) => reason === 'query',
      ({ overdue }) => overdue.amount,
      ({ daysLate }) => daysLate,
    ],
    ['desc'],
  );
  return { entries, doneCount: done.length, remainingAmount: sumBy(entries, ({ overdue }) => overdue.amount) };
}

/** A call or a reminder sent by hand counts. An automatic reminder does not, nor one that failed. */
export function wasContactedToday({ lastCall, lastManualReminder }: Customer, context: WorklistContext): boolean {
  const contacts = compact([lastCall, !lastManualReminder?.hasFailed && lastManualReminder]);
  return contacts.some(({ createdAt }) => getDateInTimeZone(createdAt, context.settings.timezone) === context.today);
}

function createEntry(customer: Customer, today: CalendarDate): WorklistEntry {
  const totals = getUndisputedTotals(customer);
  const [dueDate = today] = Object.keys(totals.openCountByDueDate).sort();
  const contacts = compact([customer.lastCall, customer.lastManualReminder, customer.lastAutoReminder]);
  const lastContact = maxBy(contacts, ({ createdAt }) => Date.parse(createdAt));
  return {
    customer,
    reason: getChaseReason(customer, lastContact, today),
    overdue: getOverview(totals, today).overdue,
    daysLate: getDaysLate({ dueDate }, today),
    lastContact,
  };
}

function getChaseReason(customer: Customer, lastContact: LastContact | undefined, today: CalendarDate): ChaseReason {
  if (getPromiseStatus(customer, today) === 'Missed') return 'promise-missed';
  if (customer.hasOpenQuery) return 'query';
  if (customer.totals.unmatchedPaymentCount > 0) return 'unallocated-money';
  if (!customer.hasContact) return 'no-contact';
  return lastContact && 'hasFailed' in lastContact && lastContact.hasFailed ? 'reminder-failed' : 'late';
}

function needsChasing({ customer, overdue }: WorklistEntry, { today, settings }: WorklistContext): boolean {
  if (customer.hasOpenQuery) return true;
  if (getPromiseStatus(customer, today) === 'Open' || isSaysPaidActive(customer, today)) return false;
  if (Object.keys(overdue.unconverted).length > 0) return true;
  const owedAmount = overdue.amount - customer.totals.unallocated;
  return owedAmount > 0 && owedAmount >= settings.minChaseAmount;
}
