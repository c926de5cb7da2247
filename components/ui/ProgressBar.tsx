import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { createStyles } from '@/hooks/use-theme';

export function ProgressBar({ label, percent }: { label: string; percent: number }): ReactNode {
  const styles = useStyles();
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
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: { borderRadius: RADIUS.pill, backgroundColor: colors.border },
  fill: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.primary },
}));
