import { partition, sumBy } from 'es-toolkit';
import { z } from 'zod';

import { instantSchema } from '../dates/time-zone';
import { idSchema } from '../entities/fields';
import type { Language } from '../entities/language';
import { channelSchema } from '../entities/reminder';
import { DomainError } from '../errors';
import { formatInvoiceNumbers, formatTotalBalance } from '../reminders/compose-message';
import { getSingletonPath } from '../storage/paths';
import type { DocumentReader } from '../storage/query';
import { holdSchema } from './holds';
import { loadFollowups, type FollowupEnvironment } from './load-followups';
import { countOutgoingMessages, planReminders, type CustomerPlan } from './plan-reminders';
import { getNextRunAt } from './run-time';

const MAX_LISTED_CUSTOMER_COUNT = 200;

const entrySchema = z.object({ customerId: idSchema, customerName: z.string() });

export const followupPreviewSchema = z.object({
  runAt: instantSchema,
  /** The counts cover the whole run; the lists, the most overdue customers. */
  messageCount: z.int(),
  customerCount: z.int(),
  heldCount: z.int(),
  isTruncated: z.boolean(),
  hasDefaultDueDates: z.boolean(),
  messages: z.array(
    entrySchema.extend({
      channel: channelSchema,
      templateId: idSchema,
      invoiceCount: z.int(),
      invoiceText: z.string(),
      amountText: z.string(),
      isOverCap: z.boolean(),
    }),
  ),
  holds: z.array(entrySchema.extend({ hold: holdSchema })),
});
export type FollowupPreview = z.infer<typeof followupPreviewSchema>;

/** Returns what the next daily run would do with the records as they are now. It writes nothing. */
export async function previewFollowups(
  reader: DocumentReader,
  { companyId, trialStepId }: { companyId: string; trialStepId?: string | null },
  environment: FollowupEnvironment,
): Promise<FollowupPreview> {
  const settings = await reader.getDocument(getSingletonPath(companyId, 'settings'));
  if (!settings) throw new DomainError('company-not-found', `company ${companyId} has no settings`);
  const runAt = getNextRunAt(environment.now, settings);
  const scope = { ...environment, companyId, settings, trialStepId, runAt: new Date(runAt) };
  const { accounts, context } = await loadFollowups(reader, scope);
  const [heldPlans, activePlans] = partition(planReminders(accounts, context), ({ hold }) => hold !== null);

  return {
    runAt,
    messageCount: sumBy(activePlans, ({ messages }) => countOutgoingMessages(messages)),
    customerCount: activePlans.filter(({ messages }) => countOutgoingMessages(messages) > 0).length,
    heldCount: heldPlans.length,
    isTruncated: Math.max(activePlans.length, heldPlans.length) > MAX_LISTED_CUSTOMER_COUNT,
    hasDefaultDueDates: accounts.some(({ invoices }) => invoices.some(({ isDueDateDefault }) => isDueDateDefault)),
    messages: activePlans
      .slice(0, MAX_LISTED_CUSTOMER_COUNT)
      .flatMap((plan) => describeMessages(plan, settings.messageLanguage)),
    holds: heldPlans
      .slice(0, MAX_LISTED_CUSTOMER_COUNT)
      .flatMap(({ customer, hold }) => (hold ? [{ customerId: customer.id, customerName: customer.name, hold }] : [])),
  };
}

function describeMessages({ customer, messages }: CustomerPlan, language: Language): FollowupPreview['messages'] {
  return messages.map(({ channel, templateId, invoices, isOverCap }) => ({
    customerId: customer.id,
    customerName: customer.name,
    channel,
    templateId,
    invoiceCount: invoices.length,
    invoiceText: formatInvoiceNumbers(invoices, language),
    amountText: formatTotalBalance(invoices, language),
    isOverCap,
  }));
}
