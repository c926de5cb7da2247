import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Skeleton, SkeletonBlock, SkeletonRows } from '@/components/ui/Skeleton';
import { StatusView } from '@/components/ui/StatusView';

export function ReadingStep(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('imports.title')}>
      <ScrollBody>
        <Notice icon="file-text" message={t('imports.reading')} />
        <Skeleton>
          <SkeletonBlock height={108} />
          <SkeletonRows rowCount={3} />
        </Skeleton>
      </ScrollBody>
    </Screen>
  );
}

export function ReadFailedStep({ message, onChooseFiles }: { message: string; onChooseFiles: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('imports.title')}>
      <ScrollBody>
        <StatusView icon="alert-triangle" tone="danger" title={t('imports.readFailed')} message={message}>
          <Button icon="upload" label={t('imports.chooseFile')} onPress={onChooseFiles} />
        </StatusView>
      </ScrollBody>
    </Screen>
  );
}
