import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column, Row } from './Stack';
import { Text } from './Text';
import type { Tone } from './tone';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  tone?: Tone;
  /** Takes the position of `icon`. */
  leading?: ReactNode;
  /** Must not be a control when the row has `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** What a screen reader says for `trailing`, after the title and the subtitle. */
  trailingLabel?: string;
  hasChevron?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  trailingLabel,
  hasChevron = Boolean(onPress),
}: ListRowProps): ReactNode {
  const content = (
    <Row gap="md" style={styles.row}>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <Column isFlexible style={styles.texts}>
        <Text weight="semibold">{title}</Text>
        {Boolean(subtitle) && (
          <Text variant="secondary" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </Column>
      {trailing}
      {hasChevron && <Icon name="chevron-right" color="textSecondary" />}
    </Row>
  );
  if (!onPress) return content;
  return (
    <Touchable label={compact([title, subtitle, trailingLabel]).join(', ')} onPress={onPress}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  texts: { gap: 2 },
});
