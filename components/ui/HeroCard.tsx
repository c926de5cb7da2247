import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import { HERO_GRADIENT } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/theme';

import { useGridCellStyle } from './CardGrid';

export function HeroCard({ style, ...props }: ViewProps): ReactNode {
  return (
    <LinearGradient
      colors={HERO_GRADIENT}
      start={[0, 0]}
      end={[1, 1]}
      style={[styles.card, useGridCellStyle(), style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, padding: SPACING.lg, borderRadius: RADIUS.card },
});
