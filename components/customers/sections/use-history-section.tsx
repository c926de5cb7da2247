import type { Customer } from '@chukta/core';
import { useTranslation } from 'react-i18next';

import { TimelineRow } from '@/components/chasing/TimelineRow';
import { useTimeline } from '@/db/note';

import { createSection, type Section } from './section';

export function useHistorySection(customer: Customer, isShown: boolean): Section {
  const { t } = useTranslation();
  return createSection(
    useTimeline(customer.id, isShown),
    (record) => <TimelineRow record={record} customer={customer} />,
    {
      errorTitle: t('chasing.timelineFailed'),
      empty: { icon: 'clock', message: t('chasing.timelineEmpty') },
    },
  );
}
