import type { Connector } from '@chukta/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useUnpairConnector } from '@/db/connector';
import { useAction } from '@/hooks/use-action';
import { requestConfirmation } from '@/store/confirmation';
import { showToast } from '@/store/toast';

export function UnpairButton({ deviceName }: Pick<Connector, 'deviceName'>): ReactNode {
  const { t } = useTranslation();
  const unpairConnector = useUnpairConnector();
  const unpair = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('connector.unpairTitle', { deviceName }),
      message: t('connector.unpairMessage'),
      confirmLabel: t('connector.unpair'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await unpairConnector();
    showToast(t('connector.unpaired', { deviceName }));
  });

  return <Button variant="danger" label={t('connector.unpair')} isLoading={unpair.isRunning} onPress={unpair.start} />;
}
