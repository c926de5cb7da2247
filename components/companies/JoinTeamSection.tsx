import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Stack';
import { TextLink } from '@/components/ui/TextLink';
import { useProfile } from '@/db/profile';

/** What a user without a company can do besides creating one. They cannot open Settings. */
export function JoinTeamSection(): ReactNode {
  const { t } = useTranslation();
  const user = useProfile().data;
  if (!user) return null;

  return (
    <>
      <RowCard>
        <ListRow
          icon="users"
          title={t('companies.joinTitle')}
          subtitle={user.email ? t('companies.joinWithEmail', { email: user.email }) : t('companies.joinWithoutEmail')}
          onPress={user.email ? undefined : () => router.push('/settings/email')}
        />
      </RowCard>
      <Row justify="center">
        <TextLink
          color="textSecondary"
          label={t('profile.deletion.title')}
          onPress={() => router.push('/settings/delete-account')}
        />
      </Row>
    </>
  );
}
