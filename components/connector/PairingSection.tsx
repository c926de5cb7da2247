import type { Connector } from '@chukta/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card, RowCard } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Column, Row } from '@/components/ui/Stack';
import { StatusView } from '@/components/ui/StatusView';
import { Text } from '@/components/ui/Text';
import { RADIUS } from '@/constants/theme';
import { createStyles } from '@/hooks/use-theme';

import { PairingCard } from './PairingCard';
import { UnpairButton } from './UnpairButton';

const STEP_NAMES = ['open', 'start', 'enter'] as const;

/** Shows a code until a computer pairs, and afterwards only when the Owner asks for another. */
export function PairingSection({ connector: { deviceName, pairedAt } }: { connector: Connector }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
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
      <Card gap="md">
        {STEP_NAMES.map((name, index) => (
          <Row key={name} gap="md" accessible>
            <Column align="center" justify="center" style={styles.stepNumber}>
              <Text variant="secondary" weight="bold" color="primary">
                {index + 1}
              </Text>
            </Column>
            <Text>{t(`connector.steps.${name}`)}</Text>
          </Row>
        ))}
      </Card>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  stepNumber: { minWidth: 26, minHeight: 26, borderRadius: RADIUS.pill, backgroundColor: colors.primarySoft },
}));
