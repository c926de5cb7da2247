import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getDueBadge } from '@/components/invoices/invoice-badge';
import { Badge } from '@/components/ui/Badge';

export function DaysLateBadge({ daysLate }: { daysLate: number }): ReactNode {
  const { t } = useTranslation();
  return <Badge {...getDueBadge(daysLate, t)} />;
}
