import type { ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

import { Field, FieldFrame, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PickerFieldProps extends FieldProps {
  valueText: string | undefined;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
}

/** Looks like a text field and opens a picker. */
export function PickerField({
  valueText,
  placeholder = '',
  icon = 'chevron-down',
  onPress,
  ...fieldProps
}: PickerFieldProps): ReactNode {
  function openPicker(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field {...fieldProps}>
      <Touchable label={`${fieldProps.label}, ${valueText ?? placeholder}`} onPress={openPicker}>
        <FieldFrame hasError={Boolean(fieldProps.error)}>
          <Text variant="heading" weight="regular" color={valueText ? 'text' : 'textSecondary'} style={styles.value}>
            {valueText ?? placeholder}
          </Text>
          <Icon name={icon} size={18} />
        </FieldFrame>
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: SPACING.sm },
});
