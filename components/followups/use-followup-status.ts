import {
  findHold,
  findNextFollowup,
  getDateInTimeZone,
  getSingletonPath,
  listActiveSteps,
  listReceivableSteps,
  type Customer,
} from '@chukta/core';
import { startOfMinute } from 'date-fns/startOfMinute';
import { useTranslation } from 'react-i18next';

import { formatShortDate } from '@/components/reports/labels';
import { useCompany } from '@/db/company-scope';
import { useContacts } from '@/db/contact';
import { useFollowupSteps, useNextRunAt } from '@/db/followup';
import { useLiveDocument } from '@/db/live-reads';
import { combineLoadables } from '@/db/loadable';
import { useChannelSetup } from '@/db/message-setup';
import { useRemindableInvoices } from '@/db/reminder';
import { useClock } from '@/hooks/use-clock';

/** Returns the customer's next automatic reminder, or the hold with its cause and remedy. Empty while it loads. */
export function useFollowupStatus(customer: Customer): string {
  const { t } = useTranslation();
  const { companyId, settings, today } = useCompany();
  const { channels } = useChannelSetup();
  const now = new Date(useClock((instant) => startOfMinute(instant).getTime(), 60_000));
  const runDate = getDateInTimeZone(useNextRunAt(), settings.timezone);
  const { data } = combineLoadables({
    schedule: useFollowupSteps(),
    contacts: useContacts(customer.id),
    invoices: useRemindableInvoices(customer.id),
    connector: useLiveDocument(getSingletonPath(companyId, 'connector')),
    activity: useLiveDocument(getSingletonPath(companyId, 'activity')),
  });
  if (customer.automationPaused) return t('followups.holds.paused');
  if (!data) return '';

  const { schedule, contacts, invoices, connector, activity } = data;
  const steps = listActiveSteps(schedule, channels);
  if (steps.length === 0) return t('followups.statusOff');
  if (invoices.length === 0) return t('followups.statusIdle');

  const hold = findHold(
    { customer, contacts },
    { now, today: runDate, connector, activity, channels: steps.map(({ channel }) => channel) },
  );
  if (hold) return t('followups.statusHeld', { cause: t(`followups.holds.${hold}`) });

  if (customer.dailyLimitDate === today) return t('followups.statusHeld', { cause: t('followups.holds.daily-limit') });

  const next = findNextFollowup(invoices, { ...settings, steps: listReceivableSteps(steps, contacts) }, runDate);
  return next
    ? t(`followups.statusNext.${next.channel}`, { date: formatShortDate(next.date) })
    : t('followups.statusIdle');
}
