import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecentSalesCard } from '@/components/reports/RecentSalesCard';
import { ReportTiles } from '@/components/reports/ReportTiles';
import { IconButton } from '@/components/ui/IconButton';
import { LoadableView } from '@/components/ui/LoadableView';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { useOverview } from '@/db/summary';

export default function ReportsRoute(): ReactNode {
  const { t } = useTranslation();
  const overview = useOverview();

  return (
    <Screen
      title={t('reports.title')}
      subtitle={t('reports.subtitle')}
      source={overview}
      actions={<IconButton icon="settings" label={t('settings.title')} onPress={() => router.push('/settings')} />}
    >
      <ScrollBody onRefresh={overview.refresh}>
        <LoadableView source={overview} errorTitle={t('home.loadFailed')} skeleton={<SkeletonBlock height={206} />}>
          {({ totals }) => <RecentSalesCard totals={totals} />}
        </LoadableView>
        <ReportTiles />
      </ScrollBody>
    </Screen>
  );
}
