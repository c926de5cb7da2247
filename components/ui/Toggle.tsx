import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { RADIUS } from '@/constants/theme';
import { createStyles } from '@/hooks/use-theme';
import { playHaptic } from '@/services/haptics';

import { Touchable } from './Touchable';

interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Toggle({ label, value, onChange }: ToggleProps): ReactNode {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? 18 : 0, { duration: 150 }) }],
  }));

  function toggleValue(): void {
    playHaptic('selection');
    onChange(!value);
  }

  return (
    <Touchable role="switch" aria-checked={value} label={label} onPress={toggleValue}>
      <View style={[styles.track, value && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, thumbPosition]} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  track: { width: 46, padding: 3, borderRadius: RADIUS.pill, backgroundColor: colors.inputBorder },
  activeTrack: { backgroundColor: colors.primary },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.pill, backgroundColor: colors.surface },
}));
