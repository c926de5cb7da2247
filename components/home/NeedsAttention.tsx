import { formatMoney, type Connector } from '@chukta/core';
import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatUnassigned } from '@/components/customers/balance-text';
import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Column } from '@/components/ui/Stack';
import { MAX_FAILED_REMINDER_COUNT, useFailedReminderCount } from '@/db/attention';
import { useSingleton } from '@/db/company';
import { useCompany } from '@/db/company-scope';
import { useOverview } from '@/db/summary';
import { useWorklist } from '@/db/worklist';

type Item = ComponentProps<typeof ListRow> | null;

/** Lists what waits for the user. It renders nothing when nothing does. */
export function NeedsAttention(): ReactNode {
  const { t } = useTranslation();
  const items = compact([useChaseItem(), useSyncItem(), useUnmatchedItem(), useFailedItem(), useUnreachableItem()]);
  if (items.length === 0) return null;

  return (
    <Column gap="md" testID="needs-attention">
      <SectionHeading title={t('chasing.attention.title')} />
      <RowCard>
        {items.map((item) => (
          <ListRow key={item.icon} {...item} />
        ))}
      </RowCard>
    </Column>
  );
}

/** Home does not read the worklist. It shows its figures only while the cached copy is newer than the summary. */
function useChaseItem(): Item {
  const { t } = useTranslation();
  const { baseCurrency } = useCompany().company;
  const overview = useOverview();
  const { data, isTruncated, updatedAt } = useWorklist({ isEnabled: false });
  const link = { icon: 'phone-call', onPress: (): void => router.push('/chase') } as const;

  if (!data || isTruncated || updatedAt < overview.updatedAt) {
    if (!overview.data?.overdue.invoiceCount) return null;
    return { ...link, title: t('chasing.title'), subtitle: t('chasing.attention.chaseHint') };
  }
  if (data.entries.length === 0) return null;

  const missedCount = data.entries.filter(({ reason }) => reason === 'promise-missed').length;
  const amount = formatMoney(data.remainingAmount, baseCurrency);
  return {
    ...link,
    title: t('chasing.attention.chase', { count: data.entries.length }),
    subtitle: compact([
      missedCount > 0 && t('chasing.attention.missedPromises', { count: missedCount }),
      data.remainingAmount > 0 && t('chasing.attention.chaseAmount', { amount }),
    ]).join(' · '),
  };
}

function describeSyncProblem({ status, rejectedRecords }: Connector, t: TFunction): string | null {
  if (status === 'Error') return t('chasing.attention.syncError');
  if (status === 'Stale') return t('chasing.attention.syncStale');
  return rejectedRecords.length > 0 ? t('chasing.attention.syncRejected', { count: rejectedRecords.length }) : null;
}

function useSyncItem(): Item {
  const { t } = useTranslation();
  const { canAdminister } = useCompany();
  const connector = useSingleton('connector').data;
  const title = connector && describeSyncProblem(connector, t);
  if (!title) return null;
  return {
    icon: 'refresh-cw',
    tone: 'danger',
    title,
    subtitle: t('chasing.attention.syncHint'),
    onPress: canAdminister ? () => router.push('/connect') : undefined,
  };
}

function useUnmatchedItem(): Item {
  const { t } = useTranslation();
  const { baseCurrency } = useCompany().company;
  const totals = useSingleton('summary').data?.totals;
  if (!totals?.unmatchedPaymentCount) return null;
  return {
    icon: 'arrow-down-left',
    tone: 'info',
    title: t('chasing.attention.unmatched', { count: totals.unmatchedPaymentCount }),
    subtitle: t('chasing.attention.unmatchedHint', { amount: formatUnassigned(totals, baseCurrency) }),
    onPress: () => router.navigate('/payments?list=unmatched'),
  };
}

function useFailedItem(): Item {
  const { t } = useTranslation();
  const count = useFailedReminderCount();
  if (count === 0) return null;
  return {
    icon: 'alert-circle',
    tone: 'danger',
    title: t(count < MAX_FAILED_REMINDER_COUNT ? 'chasing.attention.failed' : 'chasing.attention.failedMany', {
      count,
    }),
    subtitle: t('chasing.attention.failedHint'),
    onPress: () => router.push('/reminders?status=Failed'),
  };
}

function useUnreachableItem(): Item {
  const { t } = useTranslation();
  const count = useSingleton('summary').data?.totals.unreachableCustomerCount ?? 0;
  if (count === 0) return null;
  return {
    icon: 'user-x',
    tone: 'warning',
    title: t('chasing.attention.noContact', { count }),
    subtitle: t('chasing.attention.noContactHint'),
    onPress: () => router.navigate('/customers?filter=noContact'),
  };
}
