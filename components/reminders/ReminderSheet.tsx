import { composeMessage, DEFAULT_EMAIL_TEMPLATE, findRecipient, type Contact, type Invoice } from '@chukta/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { LoadableView } from '@/components/ui/LoadableView';
import { Sheet } from '@/components/ui/Sheet';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useCompany } from '@/db/company-scope';
import { useContacts } from '@/db/contact';
import { mapLoadable } from '@/db/loadable';
import { useWeekReminderCount } from '@/db/reminder';

import { BalanceWarning } from './BalanceWarning';
import { InvoiceReminders } from './InvoiceReminders';
import { MessagePreview } from './MessagePreview';
import { MissingContactForm } from './MissingContactForm';
import { useSendReminder } from './use-send-reminder';

interface ReminderSheetProps {
  invoice: Invoice;
  onClose: () => void;
}

export function ReminderSheet({ invoice, onClose }: ReminderSheetProps): ReactNode {
  const { t } = useTranslation();
  const limit = useCompany().settings.maxRemindersPerWeek;
  const used = useWeekReminderCount(invoice.customerId).data;
  const recipient = mapLoadable(
    useContacts(invoice.customerId),
    (contacts) => findRecipient(contacts, 'Email') ?? null,
  );

  return (
    <Sheet
      title={t('reminders.sheetTitle', { customer: invoice.customerName })}
      subtitle={used === undefined ? undefined : t('reminders.weekUsage', { used, limit })}
      onClose={onClose}
    >
      <BalanceWarning customerId={invoice.customerId} />
      <LoadableView source={recipient} errorTitle={t('reminders.loadFailed')} skeleton={<SkeletonBlock height={300} />}>
        {(contact) =>
          contact ? (
            <SendForm invoice={invoice} recipient={contact} onClose={onClose} />
          ) : (
            <MissingContactForm customerId={invoice.customerId} customerName={invoice.customerName} />
          )
        }
      </LoadableView>
      <InvoiceReminders invoiceId={invoice.id} />
    </Sheet>
  );
}

function SendForm({ invoice, recipient, onClose }: ReminderSheetProps & { recipient: Contact }): ReactNode {
  const { t } = useTranslation();
  const { company } = useCompany();
  const send = useSendReminder(invoice, onClose);
  const parts = composeMessage({
    templateBody: DEFAULT_EMAIL_TEMPLATE,
    companyName: company.name,
    customerName: invoice.customerName,
    invoices: [invoice],
    bankText: null,
  });

  return (
    <>
      <Column gap="sm">
        <Text variant="secondary" color="textSecondary">
          {t('reminders.recipient', { address: recipient.value })}
        </Text>
        <MessagePreview parts={parts} />
        <Text variant="caption" color="textSecondary">
          {t('reminders.noBankDetails')}
        </Text>
      </Column>
      <Button icon="send" label={t('reminders.sendEmail')} onPress={send.start} isLoading={send.isRunning} />
    </>
  );
}
