import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { tabulateReminders } from '@/components/reports/csv-tables';
import { ReminderOutcomes } from '@/components/reports/ReminderOutcomes';
import { ReportFrame } from '@/components/reports/ReportFrame';
import { Button } from '@/components/ui/Button';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { StatusView } from '@/components/ui/StatusView';
import { useCompany } from '@/db/company-scope';
import { useReport } from '@/db/reports';

const DAY_COUNTS = [30, 90];

export default function ReminderOutcomesRoute(): ReactNode {
  const { t } = useTranslation();
  const { company, today } = useCompany();
  const [dayCount, setDayCount] = useState(30);
  const outcomes = useReport('getRemindersReport', { dayCount });

  return (
    <ReportFrame
      title={t('reports.reminders.title')}
      source={outcomes}
      controls={
        <SegmentedControl
          label={t('reports.reminders.period')}
          options={DAY_COUNTS.map((count) => ({ value: count, label: t('reports.reminders.lastDays', { count }) }))}
          value={dayCount}
          onChange={setDayCount}
        />
      }
      isEmpty={({ total }) => total.sent + total.failed === 0}
      emptyView={
        <StatusView icon="send" title={t('reports.reminders.emptyTitle')} message={t('reports.reminders.emptyMessage')}>
          <Button
            variant="soft"
            label={t('reports.reminders.openOverdue')}
            onPress={() => router.dismissTo('/overdue')}
          />
        </StatusView>
      }
      listTables={(report) => [
        {
          title: `${t('reports.reminders.title')} ${today}`,
          loadRows: () => tabulateReminders(report, company.baseCurrency),
        },
      ]}
    >
      {(report) => <ReminderOutcomes report={report} dayCount={dayCount} />}
    </ReportFrame>
  );
}
