import type { Invoice } from '@chukta/core';
import { useTranslation } from 'react-i18next';

import { useCommands, useOutboxCommands } from '@/db/commands';
import { useCompany } from '@/db/company-scope';
import { useWeekReminderCount } from '@/db/reminder';
import { useUserScope } from '@/db/user-scope';
import { useAction, type Action } from '@/hooks/use-action';
import { useIsOnline } from '@/hooks/use-is-online';
import { playHaptic } from '@/services/haptics';
import { requestConfirmation } from '@/store/confirmation';
import { showToast } from '@/store/toast';

/** Queues a reminder for `invoice` on the default channel. At the weekly cap it asks first. */
export function useSendReminder(invoice: Invoice, onQueued?: () => void): Action {
  const { t } = useTranslation();
  const { outbox } = useUserScope();
  const { enqueueCommand } = useCommands();
  const isOnline = useIsOnline();
  const limit = useCompany().settings.maxRemindersPerWeek;
  const used = useWeekReminderCount(invoice.customerId).data ?? 0;
  const failedItems = useOutboxCommands('sendReminder').filter(
    ({ request, failure }) => failure && request.invoiceId === invoice.id,
  );

  function confirmOverride(): Promise<boolean> {
    const message = t('reminders.capMessage', { customer: invoice.customerName, used, limit });
    return requestConfirmation({ title: t('reminders.capTitle'), message, confirmLabel: t('reminders.capConfirm') });
  }

  return useAction(async () => {
    const overrideCap = used >= limit;
    if (overrideCap && !(await confirmOverride())) return;

    const item = await enqueueCommand(
      'sendReminder',
      { customerId: invoice.customerId, invoiceId: invoice.id, overrideCap },
      { title: t('reminders.outboxTitle', { number: invoice.number }), subtitle: invoice.customerName },
    );
    for (const { id } of failedItems) await outbox.removeItem(id);
    playHaptic('success');
    if (!isOnline)
      showToast(t('reminders.queuedOffline'), {
        label: t('common.undo'),
        onPress: () => void outbox.removeItem(item.id),
      });
    onQueued?.();
  });
}
