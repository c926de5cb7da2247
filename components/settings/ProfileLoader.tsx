import type { User } from '@chukta/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PendingScreen } from '@/components/shell/PendingScreen';
import { useProfile } from '@/db/profile';

/** `title` shows while the profile loads. */
export function ProfileLoader({ title, children }: { title: string; children: (user: User) => ReactNode }): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile();
  if (profile.data) return children(profile.data);
  return <PendingScreen title={title} source={profile} errorTitle={t('profile.loadFailed')} />;
}
