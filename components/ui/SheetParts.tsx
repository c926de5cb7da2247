import { useBottomSheet, type BottomSheetBackdropProps, type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { SCRIM_COLOR } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/theme';
import { createStyles } from '@/hooks/use-theme';

// The library's own parts announce themselves to screen readers as sliders, in English.

export function SheetBackdrop({ animatedIndex, style }: BottomSheetBackdropProps): ReactNode {
  const { close } = useBottomSheet();
  const fade = useAnimatedStyle(() => ({ opacity: interpolate(animatedIndex.get(), [-1, 0], [0, 1], 'clamp') }));
  return (
    <Animated.View aria-hidden style={[style, fade]}>
      <Pressable tabIndex={-1} onPress={() => close()} style={useStyles().backdrop} />
    </Animated.View>
  );
}

export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, useStyles().background]} />;
}

export function SheetHandle(): ReactNode {
  return <View style={useStyles().handle} />;
}

const useStyles = createStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: SCRIM_COLOR },
  background: {
    pointerEvents: 'none',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
    opacity: 0.5,
    backgroundColor: colors.inputBorder,
  },
}));
