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
  const lastSyncText = elapsed ? t('connector.lastSync', { elapsed }) : t('connector.waiting');
  const statusText = t(`connector.status.${connector.status}`);
  // Beside a chevron, the longest badge leaves the title no room on a narrow phone.
  const hasBadge = !onPress || connector.status !== 'Never';
  return (
    <ListRow
      icon="monitor"
      tone={tone}
      title={title}
      subtitle={connector.isSyncing && connector.status === 'Online' ? t('connector.syncing') : lastSyncText}
      trailing={hasBadge && <Badge tone={tone} label={statusText} />}
      trailingLabel={statusText}
      onPress={onPress}
    />
  );
}
