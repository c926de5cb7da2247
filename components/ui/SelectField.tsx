import { useState, type ReactNode } from 'react';

import { ChoiceSheet } from './ChoiceSheet';
import type { FieldProps } from './Field';
import type { ChoiceProps } from './option';
import { PickerField } from './PickerField';

export function SelectField<Value>({ hint, error, ...choice }: ChoiceProps<Value> & FieldProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const valueText = choice.options.find(({ value }) => value === choice.value)?.label;
  return (
    <>
      <PickerField
        label={choice.label}
        hint={hint}
        error={error}
        valueText={valueText}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ChoiceSheet {...choice} onClose={() => setIsOpen(false)} />}
    </>
  );
}
