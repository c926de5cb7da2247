import { formatMoney, type ImportPreview } from '@chukta/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { StatusView } from '@/components/ui/StatusView';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/constants/theme';
import { useCompany } from '@/db/company-scope';
import { createStyles } from '@/hooks/use-theme';

export function ImportingStep({ doneFraction }: { doneFraction: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const percent = Math.floor(doneFraction * 100);
  return (
    <Screen title={t('imports.title')}>
      <ScrollBody>
        <StatusView icon="upload-cloud" title={t('imports.importingTitle')} message={t('imports.importingMessage')}>
          <View
            accessible
            role="progressbar"
            aria-label={t('imports.progressLabel')}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={styles.track}
          >
            <View style={[styles.fill, { width: `${percent}%` }]} />
          </View>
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

const useStyles = createStyles((colors) => ({
  track: { overflow: 'hidden', borderRadius: RADIUS.pill, backgroundColor: colors.border },
  fill: { minWidth: SPACING.sm, height: SPACING.sm, borderRadius: RADIUS.pill, backgroundColor: colors.primary },
}));
