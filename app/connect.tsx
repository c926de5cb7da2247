import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectorRow } from '@/components/connector/ConnectorRow';
import { PairingSection } from '@/components/connector/PairingSection';
import { RejectedRecords } from '@/components/connector/RejectedRecords';
import { PermissionGuard } from '@/components/shell/PermissionGuard';
import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { LoadableView } from '@/components/ui/LoadableView';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useSingleton } from '@/db/company';

export default function ConnectRoute(): ReactNode {
  const { t } = useTranslation();
  const source = useSingleton('connector');
  const isPaired = Boolean(source.data?.pairedAt);

  return (
    <PermissionGuard permission="administer">
      <Screen
        title={t('connector.title')}
        source={source}
        footer={
          <Button
            variant={isPaired ? 'solid' : 'plain'}
            label={t(isPaired ? 'connector.openHome' : 'connector.later')}
            onPress={() => router.dismissTo('/')}
          />
        }
      >
        <ScrollBody>
          <LoadableView source={source} errorTitle={t('connector.loadFailed')}>
            {(connector) => (
              <>
                {connector.lastError && (
                  <Notice
                    tone="danger"
                    icon="alert-triangle"
                    message={t(`connector.problems.${connector.lastError}`, { deviceName: connector.deviceName })}
                  />
                )}
                <PairingSection connector={connector} />
                <RowCard>
                  <ConnectorRow title={t('connector.rowTitle')} />
                  <ListRow
                    icon="upload"
                    tone="info"
                    title={t('connector.otherSoftware')}
                    subtitle={t('connector.otherSoftwareHint')}
                    onPress={() => router.push('/import')}
                  />
                </RowCard>
                <RejectedRecords records={connector.rejectedRecords} />
              </>
            )}
          </LoadableView>
        </ScrollBody>
      </Screen>
    </PermissionGuard>
  );
}
