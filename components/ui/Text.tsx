import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { FONTS, TYPOGRAPHY } from '@/constants/theme';
import { useColors } from '@/hooks/use-theme';

import type { ColorName } from './tone';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPOGRAPHY;
  weight?: keyof typeof FONTS;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Gives digits equal widths, for columns of amounts. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  weight,
  color = 'text',
  align,
  isTabular,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'display' ? 1.3 : 2}
      style={[
        styles.text,
        TYPOGRAPHY[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: FONTS[weight] },
        isTabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  tabular: { fontVariant: ['tabular-nums'] },
});
