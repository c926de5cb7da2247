import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { createStyles } from '@/hooks/use-theme';

import type { ChoiceProps } from './option';
import { RadioOption } from './RadioOption';
import { Row } from './Stack';
import { Text } from './Text';

/** One choice among a few short options. It scrolls sideways when they do not fit. */
export function ChipGroup<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <Row gap="sm" role="radiogroup" aria-label={label}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <RadioOption key={option.label} option={option} isSelected={isSelected} onSelect={onChange}>
              <View style={[styles.chip, isSelected && styles.selectedChip]}>
                <Text variant="secondary" weight="medium" color={isSelected ? 'onPrimary' : 'text'} align="center">
                  {option.label}
                </Text>
              </View>
            </RadioOption>
          );
        })}
      </Row>
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  scroller: { flexGrow: 0 },
  chip: {
    paddingHorizontal: SPACING.md,
    paddingVertical: 9,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceMuted,
  },
  selectedChip: { backgroundColor: colors.primary },
}));
