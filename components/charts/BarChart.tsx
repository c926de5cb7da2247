import type { ReactNode } from 'react';
import { G, Rect } from 'react-native-svg';

import { CHART_COLOR } from '@/constants/colors';
import { useColors } from '@/hooks/use-theme';

import { ChartFrame } from './ChartFrame';
import type { ChartProps } from './chart-props';

const MAX_BAR_WIDTH = 36;

interface Bar {
  label: string;
  value: number;
  /** The part of `value` that is drawn on top, in a lighter shade. */
  lighterValue?: number;
  color?: string;
}

export function BarChart({
  bars,
  selectedIndex,
  onSelect,
  height = 132,
  ...frameProps
}: ChartProps & { bars: Bar[] }): ReactNode {
  const colors = useColors();
  const maxValue = Math.max(...bars.map(({ value }) => value));

  return (
    <ChartFrame
      {...frameProps}
      labels={bars.map(({ label }) => label)}
      maxValue={maxValue}
      height={height}
      onSelectSlot={onSelect}
    >
      {({ slotWidth, getX, getY }) =>
        bars.map(({ value, lighterValue = 0, color }, index) => {
          const width = Math.min(slotWidth * 0.68, MAX_BAR_WIDTH);
          const isSelected = index === selectedIndex;
          const fill = color ?? (isSelected ? colors.primary : CHART_COLOR);
          const shape = { x: getX(index) - width / 2, width, rx: 3, fill };
          const solidTop = getY(value - lighterValue);
          return (
            <G key={index}>
              <Rect {...shape} y={getY(value)} height={getY(0) - getY(value)} opacity={0.35} />
              <Rect {...shape} y={solidTop} height={getY(0) - solidTop} opacity={isSelected ? 1 : 0.7} />
            </G>
          );
        })
      }
    </ChartFrame>
  );
}
