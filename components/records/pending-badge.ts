import type { TFunction } from 'i18next';
import type { ComponentProps } from 'react';

import type { Badge } from '@/components/ui/Badge';

export type BadgeProps = ComponentProps<typeof Badge>;

export function getPendingBadge(t: TFunction): BadgeProps {
  return { tone: 'info', icon: 'clock', label: t('bookkeeping.pending') };
}
