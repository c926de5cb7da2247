import { getDefaultChannel, listUsableChannels, type Channel, type Invoice } from '@chukta/core';
import { useTranslation } from 'react-i18next';

import { useCommands, useOutboxCommands } from '@/db/commands';
import { useContacts } from '@/db/contact';
import { useChannelSetup } from '@/db/message-setup';
import { useUserScope } from '@/db/user-scope';
import { useAction, type Action } from '@/hooks/use-action';
import { useIsOnline } from '@/hooks/use-is-online';
import { playHaptic } from '@/services/haptics';
import { showToast } from '@/store/toast';

import { useCapConfirmation, type RemindedCustomer } from './use-cap-confirmation';

export interface ReminderTarget extends RemindedCustomer {
  /** Without it, the reminder covers all of the customer's overdue invoices. */
  invoice?: Invoice;
}

/** Returns whether the server has a default channel for the customer. True while their contacts are not loaded. */
export function useHasGatewayChannel(customerId: string): boolean {
  const contacts = useContacts(customerId).data;
  const { channels } = useChannelSetup();
  return !contacts || getDefaultChannel(listUsableChannels(contacts, channels), undefined) !== undefined;
}

/** Queues a reminder for `invoice` on the default channel. At the weekly cap it asks first. */
export function useSendReminder(invoice: Invoice): Action {
  return useQueueReminder({ customerId: invoice.customerId, customerName: invoice.customerName, invoice }, undefined);
}

export function useQueueReminder(
  target: ReminderTarget,
  channel: Channel | undefined,
  onConfirmed?: () => void,
): Action {
  const { t } = useTranslation();
  const { outbox } = useUserScope();
  const { enqueueCommand } = useCommands();
  const isOnline = useIsOnline();
  const { overrideCap, confirmSend } = useCapConfirmation(target);
  const { customerId, customerName, invoice } = target;
  const failedItems = useOutboxCommands(
    'sendReminder',
    ({ request, failure }) =>
      failure !== null && request.customerId === customerId && request.invoiceId === invoice?.id,
  );

  return useAction(async () => {
    if (!(await confirmSend())) return;
    onConfirmed?.();

    const title = invoice ? t('reminders.outboxTitle', { number: invoice.number }) : t('reminders.outboxTitleAll');
    const item = await enqueueCommand(
      'sendReminder',
      { customerId, invoiceId: invoice?.id, channel, overrideCap },
      { title, subtitle: customerName },
    );
    for (const { id } of failedItems) await outbox.removeItem(id);
    playHaptic('success');
    if (!isOnline)
      showToast(t('reminders.queuedOffline'), {
        label: t('common.undo'),
        onPress: () => void outbox.removeItem(item.id),
      });
  });
}
