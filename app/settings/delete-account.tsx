import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteAccountFlow } from '@/components/settings/DeleteAccountFlow';
import { ProfileLoader } from '@/components/settings/ProfileLoader';

export default function DeleteAccountRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <ProfileLoader title={t('profile.deletion.title')}>{(user) => <DeleteAccountFlow user={user} />}</ProfileLoader>
  );
}
