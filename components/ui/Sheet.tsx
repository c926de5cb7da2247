import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SPACING } from '@/constants/theme';
import { useIsWideLayout } from '@/hooks/use-layout';
import { hideToast } from '@/store/toast';

import { Dialog } from './Dialog';
import { IconButton } from './IconButton';
import { SheetBackdrop, SheetBackground, SheetHandle } from './SheetParts';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { useDismissKey } from './use-dismiss-key';

interface SheetProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** Must unmount the sheet. */
  onClose: () => void;
}

/** A bottom sheet, or a dialog in a wide browser window. It is open for as long as it is mounted. */
export function Sheet({ title, subtitle, onClose, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  // On a tablet a dialog is a native window: it would lie above the app lock, and iOS presents no second one.
  const isDialog = useIsWideLayout() && Platform.OS === 'web';
  const content = (
    <>
      <Row gap="sm">
        <Column isFlexible>
          <Text variant="title" role="heading">
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="secondary" color="textSecondary">
              {subtitle}
            </Text>
          )}
        </Column>
        <IconButton icon="x" label={t('common.close')} onPress={onClose} />
      </Row>
      {children}
    </>
  );

  return isDialog ? (
    <Dialog label={title} maxWidth={520} onClose={onClose}>
      {content}
    </Dialog>
  ) : (
    <SlidingSheet title={title} onClose={onClose}>
      {content}
    </SlidingSheet>
  );
}

function SlidingSheet({ title, onClose, children }: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);

  useEffect(() => {
    const modal = modalRef.current;
    hideToast();
    // The sheet rises above the keyboard only for its own inputs.
    Keyboard.dismiss();
    modal?.present();
    return () => modal?.dismiss();
  }, []);
  useDismissKey(onClose);

  // The closing animation outlives an unmount, and its end must not close a sheet that has opened since.
  function handleDismiss(): void {
    if (modalRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      topInset={insets.top + SPACING.xl}
      keyboardBlurBehavior="restore"
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      // Yoga ignores `auto` margins on an absolutely positioned view.
      style={{ marginHorizontal: Math.max(width - MAX_CONTENT_WIDTH, 0) / 2 }}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <Column
          role="dialog"
          aria-modal
          aria-label={title}
          gap="lg"
          style={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
        >
          {children}
        </Column>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg },
});
