import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { createStyles } from '@/hooks/use-theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Leaves out the round background. */
  isPlain?: boolean;
}

export function IconButton({ icon, label, onPress, isPlain }: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable label={label} onPress={onPress} style={styles.target}>
      <View style={!isPlain && styles.circle}>
        <Icon name={icon} size={isPlain ? 22 : 20} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  target: { alignItems: 'center' },
  circle: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceMuted,
  },
}));
