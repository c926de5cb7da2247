import type { Reminder } from '@chukta/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useCommands, useOutboxCommands } from '@/db/commands';
import { useAction } from '@/hooks/use-action';
import { playHaptic } from '@/services/haptics';
import { requestConfirmation } from '@/store/confirmation';

import { ReminderBadge } from './ReminderBadge';
import { useCapConfirmation } from './use-cap-confirmation';

export function RetryButton({ reminder }: { reminder: Reminder }): ReactNode {
  const { t } = useTranslation();
  const { submitCommand } = useCommands();
  const { overrideCap, confirmSend } = useCapConfirmation(reminder);
  const isWaiting = useOutboxCommands('retryReminder').some(
    ({ request, failure }) => request.reminderId === reminder.id && !failure,
  );
  const customer = reminder.customerName;

  function confirmPossibleDuplicate(): Promise<boolean> {
    const message = t('reminders.retryUnknownMessage', { customer });
    return requestConfirmation({
      title: t('reminders.retryUnknownTitle'),
      message,
      confirmLabel: t('reminders.capConfirm'),
    });
  }

  const retry = useAction(async () => {
    if (reminder.error === 'outcome-unknown' && !(await confirmPossibleDuplicate())) return;
    if (!(await confirmSend())) return;
    await submitCommand(
      'retryReminder',
      { reminderId: reminder.id, overrideCap },
      { title: t('reminders.outboxTitleRetry'), subtitle: customer },
    );
    playHaptic('success');
  });

  if (isWaiting) return <ReminderBadge status="Queued" />;
  return (
    <Button
      isCompact
      variant="soft"
      icon="refresh-cw"
      label={t('reminders.retry')}
      accessibilityLabel={t('reminders.retryLabel', { customer })}
      onPress={retry.start}
    />
  );
}
