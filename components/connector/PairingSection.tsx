import type { Connector } from '@chukta/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { StatusView } from '@/components/ui/StatusView';

import { PairingCard } from './PairingCard';
import { PairingSteps } from './PairingSteps';
import { UnpairButton } from './UnpairButton';

/** Shows a code until a computer pairs, and afterwards only when the Owner asks for another. */
export function PairingSection({ connector: { deviceName, pairedAt } }: { connector: Connector }): ReactNode {
  const { t } = useTranslation();
  const [replacedPairedAt, setReplacedPairedAt] = useState<string | null>(null);

  if (pairedAt && pairedAt !== replacedPairedAt) {
    return (
      <RowCard>
        <StatusView
          icon="check"
          title={t('connector.pairedTitle', { deviceName })}
          message={t('connector.pairedMessage')}
        >
          <Button variant="soft" label={t('connector.pairAnother')} onPress={() => setReplacedPairedAt(pairedAt)} />
          <UnpairButton deviceName={deviceName} />
        </StatusView>
      </RowCard>
    );
  }

  return (
    <>
      <PairingCard />
      {deviceName !== null && <Notice message={t('connector.pairAnotherHint', { deviceName })} />}
      <PairingSteps />
    </>
  );
}
