import { getDateInTimeZone, type Customer, type Invoice } from '@chukta/core';
import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FooterButtons, type FooterButton } from '@/components/records/FooterButtons';
import { ReminderSheet } from '@/components/reminders/ReminderSheet';
import { useHasGatewayChannel, useSendReminder } from '@/components/reminders/use-send-reminder';
import { useCompany } from '@/db/company-scope';
import { useReminderState } from '@/db/reminder';

function useIsRemindedToday(invoice: Invoice): boolean {
  const { settings, today } = useCompany();
  const state = useReminderState(invoice);
  if (!state || state.status === 'Failed' || state.status === 'Skipped') return false;
  return state.status === 'Queued' || getDateInTimeZone(state.createdAt, settings.timezone) === today;
}

/**
 * Send reminder takes one tap. It opens the sheet instead without a contact, in the demo, and after today's first
 * reminder, so that a repeated tap sends no second message.
 */
export function InvoiceFooter({ invoice, customer }: { invoice: Invoice; customer?: Customer | null }): ReactNode {
  const { t } = useTranslation();
  const { canCollect } = useCompany();
  const send = useSendReminder(invoice);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isRemindedToday = useIsRemindedToday(invoice);
  const canSend = useHasGatewayChannel(invoice.customerId) && canCollect && customer?.hasContact !== false;

  const paymentButton: FooterButton = {
    icon: 'plus',
    label: t('payments.kinds.Receipt'),
    accessibilityLabel: t('payments.add'),
    onPress: () => router.push(`/payments/new?invoiceId=${invoice.id}`),
  };
  const reminderButton: FooterButton = {
    icon: 'send',
    label: t('invoices.sendReminder'),
    onPress: canSend && !isRemindedToday ? send.start : () => setIsSheetOpen(true),
  };

  return (
    <>
      <FooterButtons
        buttons={compact([
          canCollect && customer?.source === 'Manual' && paymentButton,
          !invoice.dispute && reminderButton,
        ])}
      />
      {isSheetOpen && <ReminderSheet invoice={invoice} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
