import { chunk, groupBy, uniq } from 'es-toolkit';

import { getDateInTimeZone, type Instant } from '../dates/time-zone';
import { MIN_OFFSET_DAYS } from '../entities/followup-step';
import type { Invoice } from '../entities/invoice';
import type { Channel } from '../entities/reminder';
import type { Settings } from '../entities/settings';
import { countTowardCap, createWeekRemindersQuery, getWeekStart } from '../reminders/weekly-cap';
import { getCollectionPath } from '../storage/paths';
import { createOverdueQuery } from '../storage/queries';
import { MAX_IN_VALUE_COUNT, type DocumentReader } from '../storage/query';
import { loadHoldSources } from './holds';
import type { FollowupAccount, FollowupContext } from './plan-reminders';
import { listActiveSteps } from './steps';

const REACHABLE_RANGE = { minDaysLate: MIN_OFFSET_DAYS, maxDaysLate: Infinity };

export interface FollowupEnvironment {
  now: Date;
  /** The channels that the deployment has configured. */
  channels: Channel[];
  remainingMessageCount: number;
}

interface FollowupScope extends FollowupEnvironment {
  companyId: string;
  settings: Settings;
  /** Later than `now` in a preview. */
  runAt: Date;
  /** Limits the result to these customers. */
  customerIds?: string[];
  /** A step to treat as enabled. */
  trialStepId?: string | null;
}

/** Reads the arguments of `planReminders`. Without an active step it reads no account. */
export async function loadFollowups(
  reader: DocumentReader,
  { companyId, settings, runAt, now, customerIds, ...scope }: FollowupScope,
): Promise<{ accounts: FollowupAccount[]; context: FollowupContext }> {
  const [storedSteps, holdSources] = await Promise.all([
    reader.listDocuments({ path: getCollectionPath(companyId, 'followupSteps') }),
    loadHoldSources(reader, companyId),
  ]);
  const schedule = storedSteps.map((step) => (step.id === scope.trialStepId ? { ...step, enabled: true } : step));
  const today = getDateInTimeZone(runAt, settings.timezone);
  const context = {
    now,
    today,
    ...holdSources,
    steps: listActiveSteps(schedule, scope.channels),
    maxRemindersPerWeek: settings.maxRemindersPerWeek,
    repeatDays: settings.repeatDays,
    minChaseAmount: settings.minChaseAmount,
    remainingMessageCount: scope.remainingMessageCount,
  };
  if (context.steps.length === 0) return { accounts: [], context };

  const invoices = await reader.listDocuments(
    createOverdueQuery(companyId, { today, range: REACHABLE_RANGE, customerIds }),
  );
  const weekStart = getWeekStart(runAt, settings.timezone);
  return { accounts: await loadAccounts(reader, { companyId, customerIds, weekStart }, invoices), context };
}

/** Reads the accounts that owe `invoices`, and no others. */
export async function loadOwingAccounts(
  reader: DocumentReader,
  companyId: string,
  invoices: Invoice[],
  weekStart: Instant,
): Promise<FollowupAccount[]> {
  const idGroups = chunk(uniq(invoices.map(({ customerId }) => customerId)), MAX_IN_VALUE_COUNT);
  const accountGroups = await Promise.all(
    idGroups.map((customerIds) => loadAccounts(reader, { companyId, customerIds, weekStart }, invoices)),
  );
  return accountGroups.flat();
}

/** Returns the accounts that owe `invoices`, among `customerIds` or else the whole company, from three queries. */
async function loadAccounts(
  reader: DocumentReader,
  { companyId, customerIds, weekStart }: { companyId: string; customerIds?: string[]; weekStart: Instant },
  invoices: Invoice[],
): Promise<FollowupAccount[]> {
  const [customers, contacts, reminders] = await Promise.all([
    reader.listDocuments({
      path: getCollectionPath(companyId, 'customers'),
      filters: customerIds && [['id', 'in', customerIds]],
    }),
    reader.listDocuments({
      path: getCollectionPath(companyId, 'contacts'),
      filters: customerIds && [['customerId', 'in', customerIds]],
    }),
    reader.listDocuments(createWeekRemindersQuery(companyId, customerIds, weekStart)),
  ]);
  const invoicesByCustomerId = groupBy(invoices, ({ customerId }) => customerId);
  const contactsByCustomerId = groupBy(contacts, ({ customerId }) => customerId);
  const remindersByCustomerId = groupBy(reminders, ({ customerId }) => customerId);

  const accounts = customers.map((customer) => ({
    customer,
    contacts: contactsByCustomerId[customer.id] ?? [],
    invoices: invoicesByCustomerId[customer.id] ?? [],
    weekReminderCount: countTowardCap(remindersByCustomerId[customer.id] ?? []),
  }));
  return accounts.filter((account) => account.invoices.length > 0);
}
