import type { KeyboardEvent, ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/constants/theme';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it has a role, a label, a thumb-sized target and pressed feedback. */
export function Touchable({ label, onPress, role = 'button', style, ...props }: TouchableProps): ReactNode {
  // In a browser, `Pressable` answers the space bar only in the role of a button.
  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key !== ' ' || role === 'button' || props.disabled) return;
    event.preventDefault();
    if (!event.repeat) onPress();
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...Platform.select({ web: { onKeyDown: handleKeyDown } })}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
