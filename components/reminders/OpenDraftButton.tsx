import type { PhoneChannel } from '@chukta/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { Notice } from '@/components/ui/Notice';
import type { Action } from '@/hooks/use-action';
import { useIsOnline } from '@/hooks/use-is-online';

export function OpenDraftButton({
  channel,
  action,
}: {
  channel: PhoneChannel;
  action: Action<[PhoneChannel]>;
}): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  return (
    <>
      {!isOnline && <Notice tone="warning" icon="wifi-off" message={t('reminders.phone.offline')} />}
      <ErrorText message={action.errorMessage} />
      <Button
        icon="external-link"
        label={t(`reminders.phone.open.${channel}`)}
        onPress={() => action.start(channel)}
        isLoading={action.isRunning}
        isDisabled={!isOnline}
      />
    </>
  );
}
