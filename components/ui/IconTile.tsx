import type { ReactNode } from 'react';

import { RADIUS } from '@/constants/theme';
import { useColors } from '@/hooks/use-theme';

import { Icon, type IconName } from './Icon';
import { Column } from './Stack';
import { TONE_COLORS, type Tone } from './tone';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({ icon, tone = 'primary', size = 40, isRound }: IconTileProps): ReactNode {
  const { foreground, background } = TONE_COLORS[tone];
  const style = {
    width: size,
    height: size,
    borderRadius: isRound ? RADIUS.pill : RADIUS.tile,
    backgroundColor: useColors()[background],
  };
  return (
    <Column align="center" justify="center" style={style}>
      <Icon name={icon} size={Math.min(size / 2, 34)} color={foreground} />
    </Column>
  );
}
