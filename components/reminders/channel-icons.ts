import type { Channel } from '@chukta/core';

import type { IconName } from '@/components/ui/Icon';

export const CHANNEL_ICONS: Record<Channel, IconName> = {
  Email: 'mail',
  WhatsApp: 'message-circle',
  SMS: 'message-square',
  Call: 'phone',
};
