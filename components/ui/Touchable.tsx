import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/constants/theme';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it has a role, a label, a thumb-sized target and pressed feedback. */
export function Touchable({ label, onPress, role = 'button', style, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
