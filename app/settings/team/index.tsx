import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PermissionGuard } from '@/components/shell/PermissionGuard';
import { TeamList } from '@/components/team/TeamList';
import { Button } from '@/components/ui/Button';
import { LoadableView } from '@/components/ui/LoadableView';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useCompany } from '@/db/company-scope';
import { useTeam } from '@/db/team';

export default function TeamRoute(): ReactNode {
  return (
    <PermissionGuard permission="administer">
      <TeamScreen />
    </PermissionGuard>
  );
}

function TeamScreen(): ReactNode {
  const { t } = useTranslation();
  const { company } = useCompany();
  const team = useTeam();

  return (
    <Screen
      title={t('team.title')}
      subtitle={company.name}
      source={team}
      footer={<Button icon="user-plus" label={t('team.invite')} onPress={() => router.push('/settings/team/invite')} />}
    >
      <ScrollBody onRefresh={team.refresh}>
        <LoadableView source={team} errorTitle={t('team.loadFailed')}>
          {(data) => <TeamList team={data} />}
        </LoadableView>
      </ScrollBody>
    </Screen>
  );
}
