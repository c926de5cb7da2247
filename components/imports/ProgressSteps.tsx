import { formatMoney, type ImportPreview } from '@chukta/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { StatusView } from '@/components/ui/StatusView';
import { Text } from '@/components/ui/Text';
import { useCompany } from '@/db/company-scope';

export function ImportingStep({ doneFraction }: { doneFraction: number }): ReactNode {
  const { t } = useTranslation();
  const percent = Math.floor(doneFraction * 100);
  return (
    <Screen title={t('imports.title')}>
      <ScrollBody>
        <StatusView icon="upload-cloud" title={t('imports.importingTitle')} message={t('imports.importingMessage')}>
          <ProgressBar label={t('imports.progressLabel')} percent={percent} />
          <Text variant="secondary" color="textSecondary" align="center" isTabular>
            {t('imports.percent', { percent })}
          </Text>
        </StatusView>
      </ScrollBody>
    </Screen>
  );
}

export function DoneStep({
  preview: { layout, receivable, effects },
  onChooseFiles,
}: {
  preview: ImportPreview;
  onChooseFiles: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { baseCurrency } = useCompany().company;
  const message =
    layout?.mapping.kind === 'Contacts'
      ? t('imports.doneContacts', { count: effects.newContactCount })
      : t('imports.doneMessage', { amount: formatMoney(receivable + effects.receivableChange, baseCurrency) });
  return (
    <Screen title={t('imports.title')}>
      <ScrollBody>
        <StatusView icon="check" title={t('imports.doneTitle')} message={message}>
          <Button label={t('imports.seeOverdue')} onPress={() => router.dismissTo('/overdue')} />
          <Button variant="soft" label={t('imports.importAnother')} onPress={onChooseFiles} />
        </StatusView>
      </ScrollBody>
    </Screen>
  );
}
