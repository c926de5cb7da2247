import { getDateInTimeZone } from '../dates/time-zone';
import type { Customer } from '../entities/customer';
import type { Invoice } from '../entities/invoice';
import type { Channel } from '../entities/reminder';
import type { Settings } from '../entities/settings';
import { findHold, loadHoldSources, type Hold, type HoldContext } from '../followups/holds';
import { loadOwingAccounts } from '../followups/load-followups';
import { isBelowMinimum, type FollowupAccount } from '../followups/plan-reminders';
import { getDefaultChannel, listUsableChannels } from '../reminders/recipients';
import { getWeekStart } from '../reminders/weekly-cap';
import type { DocumentReader } from '../storage/query';
import { isRemindable } from './disputes';
import { wasContactedToday } from './worklist';

export const MAX_SELECTED_INVOICE_COUNT = 200;

export type Exclusion = Hold | 'disputed' | 'below-minimum' | 'contacted-today' | 'weekly-cap';

export interface BulkReminderPlan {
  messages: { customer: Customer; channel: Channel; invoices: Invoice[] }[];
  exclusions: { customer: Customer; cause: Exclusion }[];
}

interface BulkContext extends HoldContext {
  settings: Settings;
}

/** Plans one reminder for each customer. Nobody reads each message, so the holds of automation apply. */
export function planBulkReminders(accounts: FollowupAccount[], context: BulkContext): BulkReminderPlan {
  const plan: BulkReminderPlan = { messages: [], exclusions: [] };
  for (const account of accounts) {
    const { customer, contacts } = account;
    const invoices = account.invoices.filter(isRemindable);
    const channel = getDefaultChannel(listUsableChannels(contacts, context.channels), customer.lastChannel);
    const cause = findExclusion({ ...account, invoices }, context);
    if (channel && !cause) plan.messages.push({ customer, channel, invoices });
    else plan.exclusions.push({ customer, cause: cause ?? 'no-contact' });
  }
  return plan;
}

function findExclusion(account: FollowupAccount, context: BulkContext): Exclusion | null {
  if (account.invoices.length === 0) return 'disputed';
  const hold = findHold(account, context);
  if (hold) return hold;
  if (isBelowMinimum(account.invoices, context.settings.minChaseAmount)) return 'below-minimum';
  if (wasContactedToday(account.customer, context)) return 'contacted-today';
  return account.weekReminderCount >= context.settings.maxRemindersPerWeek ? 'weekly-cap' : null;
}

export async function loadBulkReminderPlan(
  reader: DocumentReader,
  invoices: Invoice[],
  { companyId, ...context }: Pick<BulkContext, 'now' | 'channels' | 'settings'> & { companyId: string },
): Promise<BulkReminderPlan> {
  const { now, settings } = context;
  const [accounts, holdSources] = await Promise.all([
    loadOwingAccounts(reader, companyId, invoices, getWeekStart(now, settings.timezone)),
    loadHoldSources(reader, companyId),
  ]);
  return planBulkReminders(accounts, { ...context, ...holdSources, today: getDateInTimeZone(now, settings.timezone) });
}
