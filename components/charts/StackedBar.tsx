import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import Svg, { Rect } from 'react-native-svg';

import { useColors } from '@/hooks/use-theme';

const HEIGHT = 8;
const GAP_PERCENT = 0.8;
const MIN_WIDTH_PERCENT = 2.5;

interface Segment {
  value: number;
  color: string;
}

/** Shows shares of a whole. It is hidden from screen readers, so a legend must give the values. */
export function StackedBar({ segments }: { segments: Segment[] }): ReactNode {
  const colors = useColors();
  const positiveSegments = segments.filter(({ value }) => value > 0);
  const visibleSegments = positiveSegments.length > 0 ? positiveSegments : [{ value: 1, color: colors.surfaceMuted }];
  const total = sumBy(visibleSegments, ({ value }) => value);
  const sharedPercent = 100 + GAP_PERCENT - visibleSegments.length * (MIN_WIDTH_PERCENT + GAP_PERCENT);
  const getWidth = ({ value }: Segment): number => MIN_WIDTH_PERCENT + (value / total) * sharedPercent;

  return (
    <Svg aria-hidden width="100%" height={HEIGHT}>
      {visibleSegments.map((segment, index) => (
        <Rect
          key={segment.color}
          x={`${sumBy(visibleSegments.slice(0, index), getWidth) + index * GAP_PERCENT}%`}
          width={`${getWidth(segment)}%`}
          height={HEIGHT}
          rx={HEIGHT / 2}
          fill={segment.color}
        />
      ))}
    </Svg>
  );
}
