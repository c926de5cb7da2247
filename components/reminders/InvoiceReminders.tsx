import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/ui/Card';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Column } from '@/components/ui/Stack';
import { useInvoiceReminders } from '@/db/reminder';

import { ReminderRow } from './ReminderRow';

export function InvoiceReminders({ invoiceId }: { invoiceId: string }): ReactNode {
  const { t } = useTranslation();
  const reminders = useInvoiceReminders(invoiceId).data ?? [];
  if (reminders.length === 0) return null;

  return (
    <Column gap="sm">
      <SectionHeading title={t('reminders.history')} />
      <RowCard>
        {reminders.map((reminder) => (
          <ReminderRow key={reminder.id} reminder={reminder} />
        ))}
      </RowCard>
    </Column>
  );
}
