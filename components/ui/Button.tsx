import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-theme';

import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import type { ColorName } from './tone';
import { Touchable } from './Touchable';

type Variant = 'solid' | 'soft' | 'plain' | 'danger';

const VARIANT_COLORS: Record<Variant, { foreground: ColorName; background?: ColorName }> = {
  solid: { foreground: 'onPrimary', background: 'primary' },
  soft: { foreground: 'primary', background: 'primarySoft' },
  plain: { foreground: 'primary' },
  danger: { foreground: 'danger', background: 'dangerSoft' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** Replaces `label` for a screen reader where `label` alone is ambiguous, as in a list. */
  accessibilityLabel?: string;
  variant?: Variant;
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'solid',
  icon,
  isCompact,
  isLoading,
  isDisabled,
  accessibilityLabel = label,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = VARIANT_COLORS[variant];

  return (
    <Touchable
      label={accessibilityLabel}
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={isDisabled && styles.disabled}
    >
      <Row
        justify="center"
        style={[isCompact ? styles.compact : styles.regular, background && { backgroundColor: colors[background] }]}
      >
        {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
        {icon && !isLoading && <Icon name={icon} size={isCompact ? 15 : 18} color={foreground} />}
        <Text variant={isCompact ? 'secondary' : 'heading'} weight="semibold" color={foreground} align="center">
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  regular: {
    minHeight: 50,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  compact: { minHeight: 32, gap: 6, paddingHorizontal: 10, borderRadius: RADIUS.tile },
  disabled: { opacity: 0.45 },
});
