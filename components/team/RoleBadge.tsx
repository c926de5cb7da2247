import type { Role } from '@chukta/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import type { Tone } from '@/components/ui/tone';

const ROLE_TONES: Record<Role, Tone> = { Owner: 'primary', Collector: 'info', Viewer: 'neutral' };

export function RoleBadge({ role }: { role: Role }): ReactNode {
  const { t } = useTranslation();
  return <Badge tone={ROLE_TONES[role]} label={t(`companies.roles.${role}`)} />;
}
