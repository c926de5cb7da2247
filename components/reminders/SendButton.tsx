import type { Channel } from '@chukta/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDemoExit } from '@/components/demo/demo-navigation';
import { Button } from '@/components/ui/Button';
import { useUserScope } from '@/db/user-scope';

import { useQueueReminder, type ReminderTarget } from './use-send-reminder';

interface SendButtonProps {
  target: ReminderTarget;
  channel: Channel;
  onClose: () => void;
}

/** In the demo, which sends nothing, it leads to sign-up. */
export function SendButton({ target, channel, onClose }: SendButtonProps): ReactNode {
  const { t } = useTranslation();
  const { isDemo } = useUserScope();
  const demoExit = useDemoExit();
  const send = useQueueReminder(target, channel, onClose);

  function exitDemo(): void {
    onClose();
    demoExit.onPress();
  }

  if (isDemo) return <Button label={demoExit.label} onPress={exitDemo} />;
  return <Button icon="send" label={t(`reminders.send.${channel}`)} onPress={send.start} isLoading={send.isRunning} />;
}
