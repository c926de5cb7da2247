import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { createStyles } from '@/hooks/use-theme';

import type { ChoiceProps } from './option';
import { RadioOption } from './RadioOption';
import { Row } from './Stack';
import { Text } from './Text';

export function SegmentedControl<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <RadioOption
            key={option.label}
            option={option}
            isSelected={isSelected}
            onSelect={onChange}
            style={styles.option}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text
                variant="secondary"
                weight="semibold"
                color={isSelected ? 'onPrimary' : 'textSecondary'}
                align="center"
                maxFontSizeMultiplier={1.2}
              >
                {option.label}
              </Text>
            </View>
          </RadioOption>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    paddingHorizontal: SPACING.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  option: { flex: 1 },
  segment: { paddingVertical: 9, borderRadius: RADIUS.tile },
  selectedSegment: { backgroundColor: colors.primary },
}));
