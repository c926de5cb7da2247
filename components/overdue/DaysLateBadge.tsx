import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';

export function DaysLateBadge({ daysLate }: { daysLate: number }): ReactNode {
  const { t } = useTranslation();
  return <Badge tone={daysLate > 60 ? 'danger' : 'warning'} label={t('common.daysLate', { count: daysLate })} />;
}
