import { formatMoney, type Template } from '@chukta/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useCompany } from '@/db/company-scope';
import { useFollowupSettings } from '@/db/followup';
import { useChannelSetup } from '@/db/message-setup';

import { describeQuietHours } from './followup-text';
import { MessageLanguageRow } from './MessageLanguageRow';

export function LimitRows({ templates }: { templates: Template[] }): ReactNode {
  const { t } = useTranslation();
  const settings = useFollowupSettings();
  const { channels } = useChannelSetup();
  const { company, canAdminister } = useCompany();
  const { repeatDays, minChaseAmount } = settings;
  const openLimits = canAdminister ? () => router.push('/follow-ups/limits') : undefined;
  const templateCount = templates.filter(({ channel }) => channels.includes(channel)).length;

  const limitRows = [
    { icon: 'moon', title: t('followups.quietHours'), subtitle: describeQuietHours(t, settings) },
    {
      icon: 'shield',
      title: t('followups.weeklyLimit'),
      subtitle: t('followups.weeklySummary', { count: settings.maxRemindersPerWeek }),
    },
    {
      icon: 'repeat',
      title: t('followups.repeat'),
      subtitle: repeatDays ? t('followups.repeatSummary', { count: repeatDays }) : t('followups.off'),
    },
    {
      icon: 'filter',
      title: t('followups.minAmount'),
      subtitle: minChaseAmount
        ? t('followups.minAmountSummary', { amount: formatMoney(minChaseAmount, company.baseCurrency) })
        : t('followups.noMinAmount'),
    },
    {
      icon: 'calendar',
      title: t('followups.creditDays'),
      subtitle: t('common.days', { count: settings.defaultCreditDays }),
    },
    { icon: 'corner-up-left', title: t('followups.replyTo'), subtitle: settings.replyTo ?? t('followups.notSet') },
  ] as const;

  return (
    <>
      <SectionHeading title={t('followups.messagesAndLimits')} />
      <RowCard>
        <ListRow
          icon="file-text"
          tone="neutral"
          title={t('templates.title')}
          subtitle={t('templates.count', { count: templateCount })}
          onPress={() => router.push('/follow-ups/templates')}
        />
        <MessageLanguageRow />
        {limitRows.map((row) => (
          <ListRow key={row.icon} {...row} tone="neutral" onPress={openLimits} />
        ))}
      </RowCard>
    </>
  );
}
