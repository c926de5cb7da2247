import { formatInTimeZone, type Reminder } from '@chukta/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useCompany } from '@/db/company-scope';

import { ReminderBadge } from './ReminderBadge';

export function ReminderRow({ reminder }: { reminder: Reminder }): ReactNode {
  const { t } = useTranslation();
  const timeText = formatInTimeZone(reminder.createdAt, useCompany().settings.timezone, 'd MMM yyyy, h:mm aaa');
  return (
    <ListRow
      title={t(`reminders.channels.${reminder.channel}`)}
      subtitle={reminder.error ? `${timeText}\n${t(`reminders.causes.${reminder.error}`)}` : timeText}
      trailing={<ReminderBadge status={reminder.status} />}
    />
  );
}
