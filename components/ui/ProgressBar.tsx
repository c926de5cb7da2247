import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { createStyles, useColors } from '@/hooks/use-theme';

import { TONE_COLORS, type Tone } from './tone';

interface ProgressBarProps {
  label: string;
  percent: number;
  tone?: Tone;
}

export function ProgressBar({ label, percent, tone = 'primary' }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const backgroundColor = useColors()[TONE_COLORS[tone].foreground];
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}
      aria-valuemin={0}
      aria-valuemax={100}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor }]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: { borderRadius: RADIUS.pill, backgroundColor: colors.border },
  fill: { height: 6, borderRadius: RADIUS.pill },
}));
