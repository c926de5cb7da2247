import { useEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withSequence, withTiming } from 'react-native-reanimated';

/** Briefly enlarges its children each time `value` changes. */
export function ChangeTransition({ value, children }: PropsWithChildren<{ value: string }>): ReactNode {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const previousValueRef = useRef(value);

  useEffect(() => {
    if (value === previousValueRef.current) return;
    previousValueRef.current = value;
    scale.set(withSequence(withTiming(1.12, { duration: 110 }), withTiming(1, { duration: 170 })));
  }, [value, scale]);

  return <Animated.View style={scaleStyle}>{children}</Animated.View>;
}
