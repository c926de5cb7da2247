import type { Customer } from '@chukta/core';
import { useTranslation } from 'react-i18next';

import { ReminderRow } from '@/components/reminders/ReminderRow';
import { useCustomerRecords } from '@/db/pending';
import { useReminderHistory } from '@/db/reminder';

import { createSection, type Section } from './section';

export function useHistorySection(customer: Customer): Section {
  const { t } = useTranslation();
  const reminders = useCustomerRecords(customer.id, useReminderHistory({ customerId: customer.id }));
  return createSection(reminders, (reminder) => <ReminderRow reminder={reminder} />, {
    errorTitle: t('customers.historyFailed'),
    empty: { icon: 'send', message: t('customers.historyEmpty') },
  });
}
