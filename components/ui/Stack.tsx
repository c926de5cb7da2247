import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { SPACING } from '@/constants/theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the space that its siblings leave. */
  isFlexible?: boolean;
}

export function Column({ gap, align, justify, isFlexible, style, ...props }: StackProps): ReactNode {
  const layout = { gap: gap && SPACING[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, isFlexible && styles.flexible, style]} {...props} />;
}

export function Row({ align = 'center', canWrap, style, ...props }: StackProps & { canWrap?: boolean }): ReactNode {
  return <Column align={align} style={[styles.row, canWrap && styles.wrapping, style]} {...props} />;
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
});
