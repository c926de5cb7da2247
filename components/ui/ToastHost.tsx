import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RAISED_SHADOW } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/theme';
import { createStyles } from '@/hooks/use-theme';
import { hideToast, useToast } from '@/store/toast';

import { Text } from './Text';
import { TextLink } from './TextLink';

const TOAST_DURATION_MS = 5000;
/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 84;

export function ToastHost(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const bottom = Math.max(insets.bottom, keyboardHeight) + BOTTOM_OFFSET;
  const { toast } = useToast();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;

  function runAction(): void {
    hideToast();
    toast?.action?.onPress();
  }

  return (
    <View style={[styles.layer, !toast.action && styles.inertLayer, { bottom }]} testID="toast-layer">
      <Animated.View role="status" entering={FadeInDown.duration(180)} style={styles.toast}>
        <Text color="surface" style={styles.message}>
          {toast.message}
        </Text>
        {toast.action && <TextLink label={toast.action.label} color="inversePrimary" onPress={runAction} />}
      </Animated.View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  layer: { position: 'absolute', left: SPACING.lg, right: SPACING.lg, alignItems: 'center', pointerEvents: 'box-none' },
  inertLayer: { pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    width: '100%',
    maxWidth: 480,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.text,
    boxShadow: RAISED_SHADOW,
  },
  message: { flex: 1, paddingVertical: 14 },
}));
