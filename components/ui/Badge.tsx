import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-theme';

import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { TONE_COLORS, type Tone } from './tone';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactNode {
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: useColors()[background] }]}>
      {icon && <Icon name={icon} size={12} color={foreground} />}
      <Text variant="caption" weight="semibold" color={foreground}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', paddingHorizontal: SPACING.sm, paddingVertical: 3, borderRadius: RADIUS.card },
});
