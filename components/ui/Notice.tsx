import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-theme';

import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { TextLink } from './TextLink';
import { TONE_COLORS, type Tone } from './tone';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  /** Spans the screen's width under the header, with square corners. */
  isBanner?: boolean;
}

export function Notice({ message, tone = 'info', icon = 'info', action, isBanner }: NoticeProps): ReactNode {
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <Row
      gap="sm"
      aria-live="polite"
      style={[isBanner ? styles.banner : styles.inline, { backgroundColor: useColors()[background] }]}
    >
      <Icon name={icon} size={16} color={foreground} />
      <Text variant="secondary" weight="medium" color={foreground} style={styles.message}>
        {message}
      </Text>
      {action && <TextLink {...action} color={foreground} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.lg },
  inline: { paddingHorizontal: SPACING.md, borderRadius: RADIUS.card },
  message: { flex: 1, paddingVertical: 10 },
});
