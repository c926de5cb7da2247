import type { TFunction } from 'i18next';

import type { BadgeProps } from '@/components/ui/Badge';

export function getPendingBadge(t: TFunction): BadgeProps {
  return { tone: 'info', icon: 'clock', label: t('bookkeeping.pending') };
}
