import Feather from '@expo/vector-icons/Feather';
import type { ReactNode } from 'react';

import { useColors } from '@/hooks/use-theme';

import type { ColorName } from './tone';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactNode {
  return <Feather aria-hidden name={name} size={size} color={useColors()[color]} />;
}
