import type { Customer } from '@chukta/core';
import { useTranslation } from 'react-i18next';

import { ReminderRow } from '@/components/reminders/ReminderRow';
import { useCustomerHistory } from '@/db/customer-history';

import { createSection, type Section } from './section';

export function useHistorySection(customer: Customer): Section {
  const { t } = useTranslation();
  return createSection(useCustomerHistory(customer.id), (reminder) => <ReminderRow reminder={reminder} />, {
    errorTitle: t('customers.historyFailed'),
    empty: { icon: 'send', message: t('customers.historyEmpty') },
  });
}
