import type { Reminder } from '@chukta/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { ChangeTransition } from '@/components/ui/ChangeTransition';
import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/components/ui/tone';

const STATUS_STYLES: Record<Reminder['status'], { tone: Tone; icon: IconName }> = {
  Queued: { tone: 'info', icon: 'clock' },
  Sent: { tone: 'primary', icon: 'check' },
  Delivered: { tone: 'primary', icon: 'check-circle' },
  Failed: { tone: 'danger', icon: 'alert-circle' },
  Skipped: { tone: 'neutral', icon: 'skip-forward' },
};

export function ReminderBadge({ status, label }: { status: Reminder['status']; label?: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <ChangeTransition value={status}>
      <Badge {...STATUS_STYLES[status]} label={label ?? t(`reminders.status.${status}`)} />
    </ChangeTransition>
  );
}
