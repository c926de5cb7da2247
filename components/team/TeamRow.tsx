import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useTeam } from '@/db/team';

export function TeamRow(): ReactNode {
  const { t } = useTranslation();
  const team = useTeam().data;
  const counts = team && { count: team.members.length, invitedCount: team.invitations.length };

  return (
    <ListRow
      icon="users"
      title={t('team.title')}
      subtitle={counts && t(counts.invitedCount > 0 ? 'team.memberAndInvitedCount' : 'team.memberCount', counts)}
      onPress={() => router.push('/settings/team')}
    />
  );
}
