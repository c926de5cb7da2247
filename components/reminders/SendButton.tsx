import type { Channel } from '@chukta/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';

import { useQueueReminder, type ReminderTarget } from './use-send-reminder';

interface SendButtonProps {
  target: ReminderTarget;
  channel: Channel;
  onClose: () => void;
}

export function SendButton({ target, channel, onClose }: SendButtonProps): ReactNode {
  const { t } = useTranslation();
  const send = useQueueReminder(target, channel, onClose);
  return <Button icon="send" label={t(`reminders.send.${channel}`)} onPress={send.start} />;
}
