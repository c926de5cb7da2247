import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { RADIUS } from '@/constants/theme';
import { useAction } from '@/hooks/use-action';
import { createStyles } from '@/hooks/use-theme';
import { useServices } from '@/services/services';
import { showToast } from '@/store/toast';

const STEP_NAMES = ['open', 'start', 'enter'] as const;

export function PairingSteps(): ReactNode {
  const { t } = useTranslation();
  const { connectorUrl } = useServices();
  const firstNumber = connectorUrl ? 2 : 1;

  return (
    <Card gap="md">
      {connectorUrl ? <DownloadStep url={connectorUrl} /> : null}
      {STEP_NAMES.map((name, index) => (
        <Row key={name} gap="md" accessible>
          <StepNumber number={firstNumber + index} />
          <Text>{t(`connector.steps.${name}`)}</Text>
        </Row>
      ))}
    </Card>
  );
}

function DownloadStep({ url }: { url: string }): ReactNode {
  const { t } = useTranslation();
  const copy = useAction(async () => {
    await setStringAsync(url);
    showToast(t('connector.linkCopied'));
  });

  return (
    <Row gap="md">
      <StepNumber number={1} />
      <Column isFlexible>
        <Text>{t('connector.steps.download')}</Text>
        <Text variant="secondary" color="textSecondary" selectable>
          {url}
        </Text>
      </Column>
      <IconButton icon="copy" label={t('connector.copyLink')} onPress={copy.start} />
    </Row>
  );
}

function StepNumber({ number }: { number: number }): ReactNode {
  const styles = useStyles();
  return (
    <Column align="center" justify="center" style={styles.stepNumber}>
      <Text variant="secondary" weight="bold" color="primary">
        {number}
      </Text>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  stepNumber: { minWidth: 26, minHeight: 26, borderRadius: RADIUS.pill, backgroundColor: colors.primarySoft },
}));
