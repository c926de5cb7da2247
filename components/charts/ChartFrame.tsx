import { clamp } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { G, Line, Text as SvgText } from 'react-native-svg';

import { TYPEFACES } from '@/constants/theme';
import { useColors } from '@/hooks/use-theme';
import { useLanguage } from '@/store/language';

import { listAxisTicks } from './axis';
import { MarkLayer } from './MarkLayer';

const LABEL_FONT_SIZE = 11;
const LABEL_CHARACTER_WIDTH = 7;
const TOP_MARGIN = 8;
const BOTTOM_MARGIN = 22;
/** A chart of so few slots names categories, which a reader cannot infer from their neighbors. */
const MAX_CATEGORY_COUNT = 5;

interface ChartScale {
  slotWidth: number;
  /** Returns the center of the slot at `index`. */
  getX: (index: number) => number;
  getY: (value: number) => number;
}

interface ChartFrameProps {
  /** The chart in words, for a screen reader. */
  summary: string;
  /** One for each slot along the x axis. Those that would overlap are left out. */
  labels: string[];
  /** The slots from one shown label to the next are a multiple of this. */
  labelStep?: number;
  maxValue: number;
  formatTick: (value: number) => string;
  height: number;
  rightMargin?: number;
  onSelectSlot: (index: number) => void;
  children: (scale: ChartScale) => ReactNode;
}

/** Draws a chart's axes at the width of its parent, and reports the slot under a touch. */
export function ChartFrame({
  summary,
  labels,
  labelStep = 1,
  maxValue,
  formatTick,
  height,
  rightMargin = 0,
  onSelectSlot,
  children,
}: ChartFrameProps): ReactNode {
  const colors = useColors();
  const { fonts } = TYPEFACES[useLanguage()];
  const [width, setWidth] = useState(0);

  const ticks = listAxisTicks(maxValue);
  const leftMargin = measureWidest(ticks.map(formatTick)) + 8;
  const slotWidth = Math.max(width - leftMargin - rightMargin, 1) / labels.length;
  const labelWidth = measureWidest(labels);
  const fittingInterval = labelStep * Math.ceil((labelWidth + 12) / (slotWidth * labelStep));
  const labelInterval = labels.length <= MAX_CATEGORY_COUNT ? 1 : fittingInterval;
  const getX = (index: number): number => leftMargin + (index + 0.5) * slotWidth;
  const getY = (value: number): number =>
    TOP_MARGIN + (height - TOP_MARGIN - BOTTOM_MARGIN) * (1 - Math.max(value, 0) / ticks[2]);
  const labelProps = { fill: colors.textSecondary, fontFamily: fonts.regular, fontSize: LABEL_FONT_SIZE };

  function selectSlot({ nativeEvent }: GestureResponderEvent): void {
    onSelectSlot(clamp(Math.floor((nativeEvent.locationX - leftMargin) / slotWidth), 0, labels.length - 1));
  }

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderMove={selectSlot}
      onResponderRelease={selectSlot}
      style={[styles.frame, { height }]}
    >
      {width > 0 && (
        <Svg width={width} height={height}>
          {ticks.map((tick) => (
            <G key={tick}>
              <Line x1={leftMargin} x2={width} y1={getY(tick)} y2={getY(tick)} stroke={colors.border} />
              <SvgText x={leftMargin - 8} y={getY(tick) + 4} textAnchor="end" {...labelProps}>
                {tick === 0 ? '0' : formatTick(tick)}
              </SvgText>
            </G>
          ))}
          {labels.map(
            (label, index) =>
              index % labelInterval === 0 && (
                <SvgText
                  key={index}
                  x={Math.min(getX(index), width - measureWidest([label]) / 2)}
                  y={height - 4}
                  textAnchor="middle"
                  {...labelProps}
                >
                  {label}
                </SvgText>
              ),
          )}
        </Svg>
      )}
      {width > 0 && (
        <MarkLayer width={width} height={height} baselineY={getY(0)}>
          {children({ slotWidth, getX, getY })}
        </MarkLayer>
      )}
    </View>
  );
}

/** A nonspacing mark, such as a Devanagari vowel sign above a letter, has no width. */
function measureWidest(texts: string[]): number {
  return Math.max(...texts.map((text) => text.replace(/\p{Mn}/gu, '').length)) * LABEL_CHARACTER_WIDTH;
}

const styles = StyleSheet.create({
  // A touch's `locationX` is relative to its target, which must be the frame and not a bar.
  frame: { pointerEvents: 'box-only' },
});
