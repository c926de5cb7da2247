import type { Connector } from '@chukta/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ColorDot } from '@/components/charts/ColorDot';
import { CompanySwitcher } from '@/components/companies/CompanySwitcher';
import { CONNECTOR_STATUS_TONES } from '@/components/connector/ConnectorRow';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TONE_COLORS } from '@/components/ui/tone';
import { Touchable } from '@/components/ui/Touchable';
import { useSingleton } from '@/db/company';
import { useCompany } from '@/db/company-scope';
import { useUserScope } from '@/db/user-scope';
import { useElapsedText } from '@/hooks/use-elapsed-text';
import { useColors } from '@/hooks/use-theme';

const STATUS_TEXT_KEYS = {
  Never: 'home.notConnected',
  Online: 'home.synced',
  Stale: 'home.syncStale',
  Error: 'home.syncError',
} as const;

export function CompanyTitle(): ReactNode {
  const { t } = useTranslation();
  const { isDemo } = useUserScope();
  const { company } = useCompany();
  const connector = useSingleton('connector').data;
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);

  return (
    <>
      <Touchable label={t('companies.switchLabel', { name: company.name })} onPress={() => setIsSwitcherOpen(true)}>
        <Row gap="xs">
          <Text variant="title" numberOfLines={2}>
            {company.name}
          </Text>
          <Icon name="chevron-down" />
        </Row>
        {isDemo ? (
          <Text variant="secondary" color="textSecondary">
            {t('demo.sampleData')}
          </Text>
        ) : (
          connector && <SyncStatus connector={connector} />
        )}
      </Touchable>
      {isSwitcherOpen && <CompanySwitcher onClose={() => setIsSwitcherOpen(false)} />}
    </>
  );
}

function SyncStatus({ connector: { status, lastSyncAt, isSyncing } }: { connector: Connector }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const elapsed = useElapsedText(lastSyncAt);

  return (
    <Row gap="xs">
      {status !== 'Never' && <ColorDot color={colors[TONE_COLORS[CONNECTOR_STATUS_TONES[status]].foreground]} />}
      <Text variant="secondary" color="textSecondary" numberOfLines={1}>
        {isSyncing && status === 'Online' ? t('home.syncing') : t(STATUS_TEXT_KEYS[status], { elapsed })}
      </Text>
    </Row>
  );
}
