import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProfileForm } from '@/components/settings/ProfileForm';
import { ProfileLoader } from '@/components/settings/ProfileLoader';

export default function ProfileRoute(): ReactNode {
  const { t } = useTranslation();
  return <ProfileLoader title={t('profile.title')}>{(user) => <ProfileForm user={user} />}</ProfileLoader>;
}
