import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Stack';
import { StatusView } from '@/components/ui/StatusView';
import { useColors } from '@/hooks/use-theme';
import { reportError } from '@/services/crash-reports';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();

  useEffect(() => {
    hideSplashScreen();
    reportError(error);
  }, [error]);

  return (
    <Column isFlexible style={{ backgroundColor: useColors().background }}>
      <StatusView icon="alert-triangle" tone="danger" title={t('shell.crashTitle')} message={t('shell.crashMessage')}>
        <Button icon="refresh-cw" label={t('common.tryAgain')} onPress={() => void retry()} />
      </StatusView>
    </Column>
  );
}
