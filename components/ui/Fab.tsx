import type { ReactNode } from 'react';

import { RAISED_SHADOW } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/theme';
import { createStyles } from '@/hooks/use-theme';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

const FAB_SIZE = 56;

/** The `bottomSpace` that keeps a list's last row clear of the button. */
export const FAB_CLEARANCE = FAB_SIZE + SPACING.lg;

interface FabProps {
  label: string;
  onPress: () => void;
}

/** The round button that floats over the list of a tab. */
export function Fab({ label, onPress }: FabProps): ReactNode {
  return (
    <Touchable label={label} onPress={onPress} style={useStyles().button}>
      <Icon name="plus" size={24} color="onPrimary" />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.lg,
    width: FAB_SIZE,
    height: FAB_SIZE,
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
    boxShadow: RAISED_SHADOW,
  },
}));
