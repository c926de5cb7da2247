import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useInvoiceReminders } from '@/db/reminder';

/** Warns when the invoice's latest reminder shows as Failed but may have arrived. */
export function UnknownOutcomeWarning({ invoiceId }: { invoiceId: string }): ReactNode {
  const { t } = useTranslation();
  const latestReminder = useInvoiceReminders(invoiceId).data?.[0];
  if (latestReminder?.error !== 'outcome-unknown') return null;
  return <Notice tone="warning" icon="alert-triangle" message={t('reminders.unknownOutcomeWarning')} />;
}
