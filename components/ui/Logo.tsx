import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { MARK_PATH } from '@/constants/brand';
import { LIGHT_COLORS } from '@/constants/colors';

const SIZE = 36;

export function Logo(): ReactNode {
  return (
    <Svg aria-hidden width={SIZE} height={SIZE} viewBox="0 0 48 48">
      <Rect width={48} height={48} rx={11} fill={LIGHT_COLORS.primary} />
      <Path
        d={MARK_PATH}
        fill="none"
        stroke={LIGHT_COLORS.onPrimary}
        strokeWidth={4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
