import type { PropsWithChildren, ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';

import { SCRIM_COLOR } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/theme';
import { createStyles } from '@/hooks/use-theme';

import { Column } from './Stack';

interface DialogProps extends PropsWithChildren {
  label: string;
  maxWidth: number;
  onClose: () => void;
}

/** A centered modal that is open for as long as it is mounted. In a browser it keeps the focus inside. */
export function Dialog({ label, maxWidth, onClose, children }: DialogProps): ReactNode {
  const styles = useStyles();
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <ScrollView
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrim}
      >
        <View
          aria-hidden
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
          style={StyleSheet.absoluteFill}
        />
        <Column gap="lg" style={[styles.dialog, { maxWidth }]}>
          {children}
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
  dialog: { width: '100%', padding: SPACING.xl, borderRadius: RADIUS.sheet, backgroundColor: colors.surface },
}));
