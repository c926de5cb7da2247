import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { StatusView } from '@/components/ui/StatusView';

export default function NotFoundRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen isPlain>
      <StatusView icon="compass" title={t('shell.notFoundTitle')} message={t('shell.notFoundMessage')}>
        <Button label={t('shell.goHome')} onPress={() => router.dismissTo('/')} />
      </StatusView>
    </Screen>
  );
}
