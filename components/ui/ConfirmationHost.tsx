import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView } from 'react-native';

import { SCRIM_COLOR } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/theme';
import { createStyles } from '@/hooks/use-theme';
import { answerConfirmation, useConfirmation } from '@/store/confirmation';

import { Button } from './Button';
import { Column } from './Stack';
import { Text } from './Text';

export function ConfirmationHost(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { confirmation } = useConfirmation();
  if (!confirmation) return null;

  const { title, message, confirmLabel, cancelLabel = t('common.cancel'), isDestructive } = confirmation;
  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={() => answerConfirmation(false)}
    >
      <ScrollView contentContainerStyle={styles.scrim}>
        <Column gap="lg" style={styles.dialog}>
          <Column gap="sm">
            <Text variant="title" role="heading">
              {title}
            </Text>
            <Text color="textSecondary">{message}</Text>
          </Column>
          <Column gap="xs">
            <Button
              variant={isDestructive ? 'danger' : 'solid'}
              label={confirmLabel}
              onPress={() => answerConfirmation(true)}
            />
            <Button variant="plain" label={cancelLabel} onPress={() => answerConfirmation(false)} />
          </Column>
        </Column>
      </ScrollView>
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  scrim: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xl,
    backgroundColor: SCRIM_COLOR,
  },
  dialog: {
    width: '100%',
    maxWidth: 380,
    padding: SPACING.xl,
    paddingBottom: SPACING.md,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
}));
