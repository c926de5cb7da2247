import { useEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { createStyles } from '@/hooks/use-theme';
import { playHaptic } from '@/services/haptics';

import { Icon, type IconName } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';

interface SwipeRowProps extends PropsWithChildren {
  itemId: string;
  icon: IconName;
  label: string;
  onSwipe: () => void;
}

/** Runs an action on a swipe to the left. The row must also offer that action as a button. */
export function SwipeRow({ itemId, icon, label, onSwipe, children }: SwipeRowProps): ReactNode {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);

  // A list recycles this component, and would carry an open swipe over to another item.
  useEffect(() => swipeableRef.current?.reset(), [itemId]);

  function handleOpen(): void {
    playHaptic('selection');
    swipeableRef.current?.close();
    onSwipe();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      rightThreshold={56}
      onSwipeableWillOpen={handleOpen}
      childrenContainerStyle={styles.content}
      renderRightActions={() => (
        <Column aria-hidden gap="xs" align="center" justify="center" style={styles.action}>
          <Icon name={icon} color="onPrimary" />
          <Text variant="caption" weight="semibold" color="onPrimary">
            {label}
          </Text>
        </Column>
      )}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createStyles((colors) => ({
  content: { backgroundColor: colors.surface },
  action: { width: 88, backgroundColor: colors.primary },
}));
