import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { Toggle } from '@/components/ui/Toggle';
import { useAction } from '@/hooks/use-action';
import { authenticateOwner, hasScreenLock } from '@/services/device-lock';
import { usePreferences } from '@/store/preferences';
import { showToast } from '@/store/toast';

export function AppLockRow(): ReactNode {
  const { t } = useTranslation();
  const isEnabled = usePreferences((preferences) => preferences.isAppLockEnabled);

  const change = useAction(async (isAppLockEnabled: boolean) => {
    if (isAppLockEnabled && !(await hasScreenLock())) showToast(t('settings.appLockUnavailable'));
    else if (await authenticateOwner(t('shell.unlockPrompt'))) usePreferences.setState({ isAppLockEnabled });
  });

  return (
    <ListRow
      icon="lock"
      tone="neutral"
      title={t('settings.appLock')}
      subtitle={t('settings.appLockHint')}
      trailing={<Toggle label={t('settings.appLock')} value={isEnabled} onChange={change.start} />}
    />
  );
}
