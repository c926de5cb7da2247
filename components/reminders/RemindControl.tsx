import { getDateInTimeZone, type Invoice } from '@chukta/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Touchable } from '@/components/ui/Touchable';
import { useCompany } from '@/db/company-scope';
import { useOutboxReminderState, type ReminderState } from '@/db/reminder';

import { ReminderBadge } from './ReminderBadge';

const STATUS_TEXT_KEYS = {
  Queued: 'reminders.status.Queued',
  Sent: 'reminders.sentToday',
  Delivered: 'reminders.status.Delivered',
  Failed: 'reminders.failedRetry',
} as const;

interface RemindControlProps {
  invoice: Invoice;
  /** From `useStoredStateLookup`. A reminder in the outbox takes precedence. */
  storedState: ReminderState | undefined;
  onPress: () => void;
}

/** The Remind button of a row. It shows the latest reminder's status while that is open, failed or from today. */
export function RemindControl({ invoice, storedState, onPress }: RemindControlProps): ReactNode {
  const { t } = useTranslation();
  const { settings, today } = useCompany();
  const state = useOutboxReminderState(invoice) ?? storedState;
  const actionLabel = t('reminders.remindLabel', { customer: invoice.customerName, number: invoice.number });

  const isSent = state?.status === 'Sent' || state?.status === 'Delivered';
  if (
    !state ||
    state.status === 'Skipped' ||
    (isSent && getDateInTimeZone(state.createdAt, settings.timezone) < today)
  ) {
    return (
      <Button
        isCompact
        variant="soft"
        icon="send"
        label={t('reminders.remind')}
        accessibilityLabel={actionLabel}
        onPress={onPress}
      />
    );
  }

  const statusText = t(STATUS_TEXT_KEYS[state.status]);
  return (
    <Touchable label={`${statusText}. ${actionLabel}`} onPress={onPress}>
      <ReminderBadge key={invoice.id} status={state.status} label={statusText} />
    </Touchable>
  );
}
