import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg from 'react-native-svg';

interface MarkLayerProps extends PropsWithChildren {
  width: number;
  height: number;
  baselineY: number;
}

/** Draws a chart's bars and lines over its axes. They rise from the baseline when the chart appears. */
export function MarkLayer({ width, height, baselineY, children }: MarkLayerProps): ReactNode {
  const scale = useSharedValue(0);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: scale.get() }] }));
  useEffect(() => scale.set(withTiming(1, { duration: 400, easing: Easing.out(Easing.cubic) })), [scale]);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, { transformOrigin: `0px ${baselineY}px` }, scaleStyle]}>
      <Svg width={width} height={height}>
        {children}
      </Svg>
    </Animated.View>
  );
}
