import type { Grade } from '@chukta/core';
import type { TFunction } from 'i18next';

import type { BadgeProps } from '@/components/ui/Badge';

export const GRADE_TONES = { A: 'primary', B: 'info', C: 'warning', D: 'danger' } as const;

export function getGradeBadge(grade: Grade | null, t: TFunction): BadgeProps {
  return grade
    ? { tone: GRADE_TONES[grade], label: t('customers.grade', { grade }) }
    : { label: t('customers.ungraded') };
}
