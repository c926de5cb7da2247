import { useTranslation } from 'react-i18next';

import { dismissScreens } from '@/components/ui/navigation';
import { usePendingSignIn } from '@/db/auth';
import { removePushDevice } from '@/db/device';
import { useUserScope } from '@/db/user-scope';
import { useAction, type Action } from '@/hooks/use-action';
import { useServices } from '@/services/services';
import { deleteSharedFiles } from '@/services/share-file';
import { requestConfirmation } from '@/store/confirmation';
import { usePreferences } from '@/store/preferences';
import { hideToast, showToast } from '@/store/toast';

/** Returns a function that ends the session and removes the user's data from the device, without asking. */
function useEndSession(): () => Promise<void> {
  const { authenticator } = useServices();
  const { clearDeviceData } = useUserScope();

  return async () => {
    await clearDeviceData();
    deleteSharedFiles();
    hideToast();
    usePendingSignIn.setState({ identifier: null });
    usePreferences.setState({ isAppLockEnabled: false });
    dismissScreens();
    await authenticator.signOut();
  };
}

export function useEndDeletedSession(): () => Promise<void> {
  const { t } = useTranslation();
  const endSession = useEndSession();

  return async () => {
    await endSession();
    showToast(t('profile.deletion.done'));
  };
}

export function useSignOut(): Action {
  const { t } = useTranslation();
  const scope = useUserScope();
  const endSession = useEndSession();

  return useAction(async () => {
    const { length: count } = await scope.outbox.loadItems();
    const isConfirmed = await requestConfirmation({
      title: t('settings.signOutTitle'),
      message: count > 0 ? t('settings.signOutUnsent', { count }) : t('settings.signOutMessage'),
      confirmLabel: t('settings.signOut'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await removePushDevice(scope);
    await endSession();
  });
}
