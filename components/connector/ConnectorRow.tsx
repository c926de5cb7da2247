import type { Connector } from '@chukta/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import type { Tone } from '@/components/ui/tone';
import { useSingleton } from '@/db/company';
import { useElapsedText } from '@/hooks/use-elapsed-text';

export const CONNECTOR_STATUS_TONES: Record<Connector['status'], Tone> = {
  Never: 'neutral',
  Online: 'primary',
  Stale: 'warning',
  Error: 'danger',
};

export function ConnectorRow({ title, onPress }: { title: string; onPress?: () => void }): ReactNode {
  const { t } = useTranslation();
  const connector = useSingleton('connector').data;
  const elapsed = useElapsedText(connector?.lastSyncAt);
  if (!connector) return <ListRow icon="monitor" tone="neutral" title={title} onPress={onPress} />;

  const tone = CONNECTOR_STATUS_TONES[connector.status];
  const statusText = t(`connector.status.${connector.status}`);
  return (
    <ListRow
      icon="monitor"
      tone={tone}
      title={title}
      subtitle={elapsed ? t('connector.lastSync', { elapsed }) : t('connector.waiting')}
      trailing={<Badge tone={tone} label={statusText} />}
      trailingLabel={statusText}
      onPress={onPress}
    />
  );
}
