import type { ReactNode } from 'react';
import { Circle, Line, Polygon, Polyline } from 'react-native-svg';

import { CHART_COLOR } from '@/constants/colors';
import { useColors } from '@/hooks/use-theme';

import type { ChartProps } from './chart-props';
import { ChartFrame } from './ChartFrame';

const MARKER_RADIUS = 5;

interface RangePoint {
  label: string;
  value: number;
  lowValue: number;
  highValue: number;
}

interface RangeChartProps extends ChartProps {
  points: RangePoint[];
  labelStep: number;
  selectedIndex: number;
}

/** Draws a line inside the band of its range, with a marker on the selected point. */
export function RangeChart({
  points,
  selectedIndex,
  onSelect,
  height = 190,
  ...frameProps
}: RangeChartProps): ReactNode {
  const colors = useColors();

  return (
    <ChartFrame
      {...frameProps}
      labels={points.map(({ label }) => label)}
      maxValue={Math.max(...points.map(({ highValue }) => highValue))}
      height={height}
      rightMargin={MARKER_RADIUS}
      onSelectSlot={onSelect}
    >
      {({ getX, getY }) => {
        const listVertices = (field: Exclude<keyof RangePoint, 'label'>): string[] =>
          points.map((point, index) => `${getX(index)},${getY(point[field])}`);
        const bandVertices = [...listVertices('highValue'), ...listVertices('lowValue').reverse()];
        const markerX = getX(selectedIndex);
        return (
          <>
            <Polygon points={bandVertices.join(' ')} fill={CHART_COLOR} opacity={0.22} />
            <Polyline
              points={listVertices('value').join(' ')}
              fill="none"
              stroke={colors.primary}
              strokeWidth={2.5}
              strokeLinejoin="round"
            />
            <Line x1={markerX} x2={markerX} y1={0} y2={getY(0)} stroke={colors.textSecondary} strokeDasharray="3 3" />
            <Circle
              cx={markerX}
              cy={getY(points[selectedIndex]?.value ?? 0)}
              r={MARKER_RADIUS}
              fill={colors.primary}
              stroke={colors.surface}
              strokeWidth={2}
            />
          </>
        );
      }}
    </ChartFrame>
  );
}
