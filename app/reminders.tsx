import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ReminderRow } from '@/components/reminders/ReminderRow';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { StatusView } from '@/components/ui/StatusView';
import { useReminderHistory } from '@/db/reminder';

const STATUSES = ['Failed', 'Skipped', 'Queued', 'Sent', 'Delivered'] as const;

export default function ReminderHistoryRoute(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ status?: string }>();
  const [status, setStatus] = useState(STATUSES.find((value) => value === params.status));
  const reminders = useReminderHistory({ status });
  const options = [
    { value: undefined, label: t('reminders.allStatuses') },
    ...STATUSES.map((value) => ({ value, label: t(`reminders.status.${value}`) })),
  ];

  const emptyView = status ? (
    <StatusView
      icon="filter"
      tone="neutral"
      title={t('reminders.noMatchTitle')}
      message={t('reminders.noMatchMessage')}
    >
      <Button variant="soft" label={t('reminders.showAll')} onPress={() => setStatus(undefined)} />
    </StatusView>
  ) : (
    <StatusView icon="send" title={t('reminders.emptyTitle')} message={t('reminders.emptyMessage')}>
      <Button variant="soft" label={t('reminders.openOverdue')} onPress={() => router.dismissTo('/overdue')} />
    </StatusView>
  );

  return (
    <Screen
      title={t('reminders.historyTitle')}
      source={reminders}
      toolbar={<ChipGroup label={t('reminders.historyFilter')} options={options} value={status} onChange={setStatus} />}
    >
      <PagedList
        source={reminders}
        errorTitle={t('reminders.historyFailed')}
        emptyView={emptyView}
        renderRow={(reminder) => <ReminderRow reminder={reminder} showsCustomer />}
      />
    </Screen>
  );
}
