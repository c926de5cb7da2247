import {
  PAID_AFTER_REMINDER_DAY_COUNT,
  reminderTallySchema,
  toBaseTotal,
  type Channel,
  type ReminderFigures,
  type RemindersReport,
} from '@chukta/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PairedBarChart } from '@/components/charts/PairedBarChart';
import { Card, Divider } from '@/components/ui/Card';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { CHART_COLOR } from '@/constants/colors';
import { useCompany } from '@/db/company-scope';
import { useColors } from '@/hooks/use-theme';

import { Explanation } from './Explanation';
import { Figure, FigureGroup } from './Figure';
import { openFigureRecords } from './navigation';
import { useMoneyFormats } from './use-money-formats';

export function ReminderOutcomes({ report, dayCount }: { report: RemindersReport; dayCount: number }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);

  const rows = report.channels.map((row) => ({ ...row, name: t(`reminders.channels.${row.channel}`) }));
  const selected = selectedIndex === null ? undefined : rows[selectedIndex];
  const summary = selected
    ? t('reports.reminders.channelSummary', { channel: selected.name, sent: selected.sent, failed: selected.failed })
    : t('reports.reminders.summary', { count: report.total.sent, failed: report.total.failed });

  return (
    <>
      <Card gap="md">
        <Text weight="medium">{summary}</Text>
        <PairedBarChart
          summary={summary}
          labels={rows.map(({ name }) => name)}
          series={[
            { name: t('reports.reminders.tallies.sent'), color: CHART_COLOR, values: rows.map(({ sent }) => sent) },
            {
              name: t('reports.reminders.tallies.failed'),
              color: colors.danger,
              values: rows.map(({ failed }) => failed),
            },
          ]}
          formatTick={String}
          selectedIndex={selectedIndex}
          onSelect={setSelectedIndex}
          height={132}
        />
        <Divider />
        <OutcomeFigures figures={report.total} groupLabel={t('reports.reminders.allChannels')} dayCount={dayCount} />
        <Explanation>{t('reports.reminders.note')}</Explanation>
      </Card>
      {rows
        .filter(({ sent, failed }) => sent + failed > 0)
        .map((row) => (
          <Card key={row.channel} gap="sm">
            <SectionHeading title={row.name} />
            <OutcomeFigures figures={row} groupLabel={row.name} dayCount={dayCount} channel={row.channel} />
          </Card>
        ))}
    </>
  );
}

interface OutcomeFiguresProps {
  figures: ReminderFigures;
  groupLabel: string;
  dayCount: number;
  channel?: Channel;
}

function OutcomeFigures({ figures, groupLabel, dayCount, channel }: OutcomeFiguresProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useMoneyFormats();
  const paid = toBaseTotal(figures.paidByCurrency, useCompany().company.baseCurrency);

  return (
    <FigureGroup>
      {reminderTallySchema.options.map((tally) => (
        <Figure
          key={tally}
          groupLabel={groupLabel}
          label={t(`reports.reminders.tallies.${tally}`)}
          value={String(figures[tally])}
          onPress={
            figures[tally] > 0 ? () => openFigureRecords({ type: 'reminders', dayCount, channel, tally }) : undefined
          }
          isNarrow
        />
      ))}
      <Figure
        groupLabel={groupLabel}
        label={t('reports.reminders.paidAfter', { count: PAID_AFTER_REMINDER_DAY_COUNT })}
        value={formatAmount(paid.amount)}
        unconverted={paid.unconverted}
        onPress={() => openFigureRecords({ type: 'paidAfterReminder', dayCount, channel })}
      />
    </FigureGroup>
  );
}
