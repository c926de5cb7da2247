import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AddMenu } from '@/components/home/AddMenu';
import { CompanyTitle } from '@/components/home/CompanyTitle';
import { Dashboard, DashboardSkeleton } from '@/components/home/Dashboard';
import { NotificationsButton } from '@/components/notifications/NotificationsButton';
import { IconButton } from '@/components/ui/IconButton';
import { LoadableView } from '@/components/ui/LoadableView';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useCompany } from '@/db/company-scope';
import { useOverview } from '@/db/summary';

export default function HomeRoute(): ReactNode {
  const { t } = useTranslation();
  const { canCollect } = useCompany();
  const overview = useOverview();

  return (
    <Screen
      titleView={<CompanyTitle />}
      pageTitle={t('shell.tabs.index')}
      source={overview}
      actions={
        <>
          {canCollect && <AddMenu />}
          <NotificationsButton />
          <IconButton icon="settings" label={t('settings.title')} onPress={() => router.push('/settings')} />
        </>
      }
    >
      <ScrollBody onRefresh={overview.refresh}>
        <LoadableView source={overview} errorTitle={t('home.loadFailed')} skeleton={<DashboardSkeleton />}>
          {(data) => <Dashboard overview={data} />}
        </LoadableView>
      </ScrollBody>
    </Screen>
  );
}
