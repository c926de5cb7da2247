import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { TYPEFACES, type FONTS, type TYPOGRAPHY } from '@/constants/theme';
import { useColors } from '@/hooks/use-theme';
import { useLanguage } from '@/store/language';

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
  const { fonts, typography } = TYPEFACES[useLanguage()];
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'display' ? 1.3 : 2}
      style={[
        styles.text,
        typography[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fonts[weight] },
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
