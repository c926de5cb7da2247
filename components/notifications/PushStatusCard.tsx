import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/use-action';
import { IS_PUSH_SUPPORTED } from '@/services/notifications';
import { usePushPermission } from '@/store/push';

import { enablePush } from './push-permission';

export function PushStatusCard(): ReactNode {
  const { t } = useTranslation();
  const { permission } = usePushPermission();
  const turnOn = useAction(enablePush);
  const openPhoneSettings = useAction(() => Linking.openSettings());
  const status = IS_PUSH_SUPPORTED ? permission : 'web';
  if (!status) return null;

  const isOff = status === 'requestable' || status === 'denied';
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={isOff ? 'bell-off' : 'bell'} tone={isOff ? 'warning' : 'primary'} />
        <Column isFlexible>
          <Text variant="heading">{t(`notifications.status.${status}.title`)}</Text>
          <Text variant="secondary" color="textSecondary">
            {t(`notifications.status.${status}.message`)}
          </Text>
        </Column>
      </Row>
      {status === 'requestable' && <Button label={t('notifications.turnOn')} onPress={turnOn.start} />}
      {status === 'denied' && (
        <Button variant="soft" label={t('notifications.openPhoneSettings')} onPress={openPhoneSettings.start} />
      )}
    </Card>
  );
}
