import type { NotificationKind } from '@chukta/core';

import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/components/ui/tone';

export const KIND_ICONS: Record<NotificationKind, { icon: IconName; tone: Tone }> = {
  PaymentReceived: { icon: 'arrow-down-left', tone: 'primary' },
  ReminderFailed: { icon: 'alert-circle', tone: 'danger' },
  PromiseMissed: { icon: 'calendar', tone: 'warning' },
  ConnectorStale: { icon: 'monitor', tone: 'warning' },
  BankDetailChanged: { icon: 'credit-card', tone: 'info' },
};
