import { range } from 'es-toolkit';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { RADIUS, SPACING } from '@/constants/theme';
import { createStyles } from '@/hooks/use-theme';

import { RowCard } from './Card';
import { Column, Row } from './Stack';

/** Makes the placeholder shapes inside it pulse, and announces the loading state. */
export function Skeleton({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true)), [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={t('common.loading')} style={[useStyles().group, pulse]}>
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({ width = '100%', height = 14 }: { width?: DimensionValue; height?: number }): ReactNode {
  return <View style={[useStyles().block, { width, height }]} />;
}

export function SkeletonRows({ rowCount = 6 }: { rowCount?: number }): ReactNode {
  const styles = useStyles();
  return (
    <RowCard>
      {range(rowCount).map((index) => (
        <Column key={index} gap="lg" style={styles.row}>
          <Row justify="space-between">
            <SkeletonBlock width="45%" height={12} />
            <SkeletonBlock width="22%" height={12} />
          </Row>
          <SkeletonBlock width="58%" height={16} />
        </Column>
      ))}
    </RowCard>
  );
}

const useStyles = createStyles((colors) => ({
  group: { gap: SPACING.md },
  block: { borderRadius: RADIUS.card, backgroundColor: colors.surfaceMuted },
  row: { padding: SPACING.lg },
}));
