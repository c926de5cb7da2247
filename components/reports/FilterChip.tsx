import { useState, type ReactNode } from 'react';

import { ChoiceSheet } from '@/components/ui/ChoiceSheet';
import { Icon, type IconName } from '@/components/ui/Icon';
import type { ChoiceProps } from '@/components/ui/option';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import { createStyles } from '@/hooks/use-theme';

interface FilterChipProps {
  /** What a screen reader says before `valueText`. */
  label: string;
  valueText: string;
  icon: IconName;
  onPress: () => void;
}

export function FilterChip({ label, valueText, icon, onPress }: FilterChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable label={`${label}, ${valueText}`} onPress={onPress} style={styles.target}>
      <Row gap="xs" justify="space-between" style={styles.chip}>
        <Text variant="secondary" weight="medium" numberOfLines={1}>
          {valueText}
        </Text>
        <Icon name={icon} size={15} color="textSecondary" />
      </Row>
    </Touchable>
  );
}

/** A `FilterChip` that opens its options in a sheet. */
export function ChoiceChip<Value>(choice: ChoiceProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const valueText = choice.options.find(({ value }) => value === choice.value)?.label ?? '';
  return (
    <>
      <FilterChip label={choice.label} valueText={valueText} icon="chevron-down" onPress={() => setIsOpen(true)} />
      {isOpen && <ChoiceSheet {...choice} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  target: { flex: 1 },
  chip: {
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surfaceMuted,
  },
}));
