import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { SPACING, TYPOGRAPHY } from '@/constants/theme';

import { useGridCellWidth } from './CardGrid';
import { Text } from './Text';
import type { ColorName } from './tone';

/** The mean width of Inter Bold's digits and separators, relative to the font size. */
const CHARACTER_WIDTH_RATIO = 0.58;

/** A card's main figure. It shrinks to fit the card's width, because a number must not wrap. */
export function DisplayAmount({ children, color }: { children: string; color?: ColorName }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const cardWidth = useGridCellWidth() || width - 2 * SPACING.lg;
  const fittingSize =
    (cardWidth - 2 * SPACING.lg) / (children.length * CHARACTER_WIDTH_RATIO * Math.min(fontScale, 1.3));
  return (
    <Text variant="display" color={color} style={{ fontSize: Math.min(TYPOGRAPHY.display.fontSize, fittingSize) }}>
      {children}
    </Text>
  );
}
