import type { ReactNode } from 'react';
import { G, Rect } from 'react-native-svg';

import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

import type { ChartProps } from './chart-props';
import { ChartFrame } from './ChartFrame';
import { ColorDot } from './ColorDot';

const MAX_BAR_WIDTH = 22;
const BAR_GAP = 1.5;

interface Series {
  name: string;
  color: string;
  /** One for each label. */
  values: number[];
}

interface PairedBarChartProps extends ChartProps {
  labels: string[];
  series: [left: Series, right: Series];
}

/** Draws two series side by side, above a legend in the same order. */
export function PairedBarChart({
  series,
  selectedIndex,
  onSelect,
  height = 160,
  ...frameProps
}: PairedBarChartProps): ReactNode {
  const maxValue = Math.max(...series.flatMap(({ values }) => values));

  return (
    <Column gap="sm">
      <ChartFrame {...frameProps} maxValue={maxValue} height={height} onSelectSlot={onSelect}>
        {({ slotWidth, getX, getY }) => {
          const width = Math.min(slotWidth * 0.36, MAX_BAR_WIDTH);
          return series.map(({ name, color, values }, seriesIndex) => (
            <G key={name} fill={color}>
              {values.map((value, index) => (
                <Rect
                  key={index}
                  x={getX(index) + (seriesIndex === 0 ? -width - BAR_GAP / 2 : BAR_GAP / 2)}
                  y={getY(value)}
                  width={width}
                  height={getY(0) - getY(value)}
                  rx={2}
                  opacity={selectedIndex === null || selectedIndex === index ? 1 : 0.4}
                />
              ))}
            </G>
          ));
        }}
      </ChartFrame>
      <Row gap="lg" justify="center" canWrap aria-hidden>
        {series.map(({ name, color }) => (
          <Row key={name} gap="xs">
            <ColorDot color={color} />
            <Text variant="caption" color="textSecondary">
              {name}
            </Text>
          </Row>
        ))}
      </Row>
    </Column>
  );
}
