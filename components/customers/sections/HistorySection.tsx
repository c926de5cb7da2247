import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptySection } from '@/components/records/DetailParts';
import { ReminderRow } from '@/components/reminders/ReminderRow';
import { PagedList } from '@/components/ui/PagedList';
import { useCustomerHistory } from '@/db/customer-history';

import type { SectionProps } from './section-props';

export function HistorySection({ customer, header }: SectionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <PagedList
      source={useCustomerHistory(customer.id)}
      header={header}
      errorTitle={t('customers.historyFailed')}
      renderRow={(reminder) => <ReminderRow reminder={reminder} />}
      emptyView={<EmptySection icon="send" message={t('customers.historyEmpty')} />}
    />
  );
}
