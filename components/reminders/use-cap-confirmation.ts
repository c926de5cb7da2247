import type { Reminder } from '@chukta/core';
import { useTranslation } from 'react-i18next';

import { useCompany } from '@/db/company-scope';
import { useWeekReminderCount } from '@/db/reminder';
import { requestConfirmation } from '@/store/confirmation';

export type RemindedCustomer = Pick<Reminder, 'customerId' | 'customerName'>;

interface CapConfirmation {
  overrideCap: boolean;
  /** Returns whether to send. At the weekly cap it asks the user. */
  confirmSend: () => Promise<boolean>;
}

export function useCapConfirmation({ customerId, customerName }: RemindedCustomer): CapConfirmation {
  const { t } = useTranslation();
  const limit = useCompany().settings.maxRemindersPerWeek;
  const count = useWeekReminderCount(customerId).data ?? 0;
  const overrideCap = count >= limit;

  async function confirmSend(): Promise<boolean> {
    if (!overrideCap) return true;
    const message = t('reminders.capMessage', { customer: customerName, count, limit });
    return requestConfirmation({ title: t('reminders.capTitle'), message, confirmLabel: t('reminders.capConfirm') });
  }

  return { overrideCap, confirmSend };
}
