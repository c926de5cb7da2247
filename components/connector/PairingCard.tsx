import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Button } from '@/components/ui/Button';
import { Card, RowCard } from '@/components/ui/Card';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { Row } from '@/components/ui/Stack';
import { StatusView } from '@/components/ui/StatusView';
import { Text } from '@/components/ui/Text';
import { RADIUS } from '@/constants/theme';
import { usePairingCode, type PairingCode } from '@/db/connector';
import { useAction, type Action } from '@/hooks/use-action';
import { useCountdown } from '@/hooks/use-clock';
import { useIsOnline } from '@/hooks/use-is-online';
import { showToast } from '@/store/toast';

const QR_SIZE = 128;

export function PairingCard(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { code, regenerate } = usePairingCode();

  if (!isOnline) {
    return (
      <RowCard>
        <StatusView
          icon="wifi-off"
          tone="warning"
          title={t('connector.offlineTitle')}
          message={t('connector.offlineMessage')}
        />
      </RowCard>
    );
  }
  if (regenerate.errorMessage) {
    return (
      <RowCard>
        <StatusView icon="cloud-off" tone="danger" title={t('connector.codeFailed')} message={regenerate.errorMessage}>
          <Button variant="soft" icon="refresh-cw" label={t('common.tryAgain')} onPress={regenerate.start} />
        </StatusView>
      </RowCard>
    );
  }
  return code ? <CodeCard code={code} regenerate={regenerate} /> : <CodeCardSkeleton />;
}

function CodeCard({
  code: { pairingCode, codeExpiresAt },
  regenerate,
}: {
  code: PairingCode;
  regenerate: Action;
}): ReactNode {
  const { t } = useTranslation();
  const countdown = useCountdown(Date.parse(codeExpiresAt));
  const copy = useAction(async () => {
    await setStringAsync(pairingCode);
    showToast(t('connector.copied'));
  });

  return (
    <Card gap="sm" align="center">
      <Text variant="secondary" color="textSecondary">
        {t('connector.pairingCode')}
      </Text>
      <Text
        variant="display"
        color={countdown ? 'text' : 'textSecondary'}
        selectable
        style={[styles.code, !countdown && styles.expiredCode]}
      >
        {`${pairingCode.slice(0, 4)} ${pairingCode.slice(4)}`}
      </Text>
      <View
        accessible
        role="img"
        aria-label={t('connector.qrLabel')}
        style={[styles.qrCode, !countdown && styles.expiredQrCode]}
      >
        <QRCode value={pairingCode} size={QR_SIZE} quietZone={10} />
      </View>
      <Text variant="secondary" color={countdown ? 'textSecondary' : 'danger'} isTabular>
        {countdown ? t('connector.expiresIn', { time: countdown }) : t('connector.expired')}
      </Text>
      <Row gap="sm" justify="center" canWrap>
        {countdown !== null && (
          <Button isCompact variant="soft" icon="copy" label={t('connector.copy')} onPress={copy.start} />
        )}
        <Button
          isCompact
          variant="soft"
          icon="refresh-cw"
          label={t('connector.newCode')}
          onPress={regenerate.start}
          isLoading={regenerate.isRunning}
        />
      </Row>
    </Card>
  );
}

function CodeCardSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Card gap="md" align="center">
        <SkeletonBlock width={80} />
        <SkeletonBlock width={220} height={34} />
        <SkeletonBlock width={QR_SIZE} height={QR_SIZE} />
        <SkeletonBlock width={100} />
        <SkeletonBlock width={180} height={40} />
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 3 },
  expiredCode: { textDecorationLine: 'line-through' },
  qrCode: { overflow: 'hidden', borderRadius: RADIUS.tile },
  expiredQrCode: { opacity: 0.15 },
});
