import { formatMoney } from '@chukta/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { CardGrid } from '@/components/ui/CardGrid';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { Column, Row } from '@/components/ui/Stack';
import { StatCard } from '@/components/ui/StatCard';
import { StatusView } from '@/components/ui/StatusView';
import { useCompany } from '@/db/company-scope';
import type { CompanyOverview } from '@/db/summary';
import { useIsWideLayout } from '@/hooks/use-layout';

import { MostOverdue } from './MostOverdue';
import { NeedsAttention } from './NeedsAttention';
import { OverdueCard } from './OverdueCard';
import { ProjectionCard } from './ProjectionCard';
import { ReceivableCard } from './ReceivableCard';

export function Dashboard({ overview }: { overview: CompanyOverview }): ReactNode {
  const isWide = useIsWideLayout();
  const hasCustomers = overview.totals.customerCount > 0;
  return (
    <>
      <CardGrid weights={hasCustomers ? [3, 4.2, 2.6] : [2, 1]}>
        <ReceivableCard overview={overview} />
        {hasCustomers && <OverdueCard overview={overview} />}
        <MonthStats overview={overview} />
      </CardGrid>
      {hasCustomers ? (
        <CardGrid weights={[6, 5]}>
          <ProjectionCard projectedByDate={overview.totals.projectedByDate} />
          <Column gap="md">
            <NeedsAttention />
          </Column>
        </CardGrid>
      ) : (
        <FirstStepCard />
      )}
      {isWide && <MostOverdue />}
    </>
  );
}

function MonthStats({ overview }: { overview: CompanyOverview }): ReactNode {
  const { t } = useTranslation();
  const { baseCurrency } = useCompany().company;
  // An empty company shows zeros throughout. Beside real balances, 0 days would read as prompt payment.
  const daysToPay = overview.totals.customerCount === 0 ? 0 : overview.avgDaysToPay;
  const cards = (
    <>
      <StatCard
        icon="arrow-down-left"
        label={t('home.collectedThisMonth')}
        value={formatMoney(overview.collectedThisMonth, baseCurrency)}
      />
      <StatCard
        icon="calendar"
        label={t('home.averageDaysToPay')}
        value={daysToPay === null ? '–' : t('common.days', { count: Math.round(daysToPay) })}
      />
    </>
  );
  return useIsWideLayout() ? (
    <Column gap="md" isFlexible>
      {cards}
    </Column>
  ) : (
    <Row gap="md" align="stretch" canWrap>
      {cards}
    </Row>
  );
}

function FirstStepCard(): ReactNode {
  const { t } = useTranslation();
  const { canAdminister, canCollect } = useCompany();
  return (
    <RowCard>
      <StatusView
        icon="link"
        title={t('home.emptyTitle')}
        message={t(canCollect ? 'home.emptyMessage' : 'home.emptyViewerMessage')}
      >
        {canAdminister && <Button label={t('home.connect')} onPress={() => router.push('/connect')} />}
        {canCollect && (
          <Button variant="soft" label={t('home.addCustomer')} onPress={() => router.push('/customers/new')} />
        )}
      </StatusView>
    </RowCard>
  );
}

export function DashboardSkeleton(): ReactNode {
  return (
    <>
      <SkeletonBlock height={114} />
      <SkeletonBlock height={140} />
      <Row justify="space-between">
        <SkeletonBlock width="48%" height={80} />
        <SkeletonBlock width="48%" height={80} />
      </Row>
      <SkeletonBlock height={212} />
    </>
  );
}
