import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RowCard } from './Card';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import type { ChoiceProps } from './option';
import { RadioOption } from './RadioOption';
import { Sheet } from './Sheet';

export function ChoiceSheet<Value>({
  label,
  options,
  value,
  onChange,
  onClose,
}: ChoiceProps<Value> & { onClose: () => void }): ReactNode {
  function selectValue(selectedValue: Value): void {
    onClose();
    onChange(selectedValue);
  }

  return (
    <Sheet title={label} onClose={onClose}>
      <View role="radiogroup" aria-label={label}>
        <RowCard>
          {options.map((option) => (
            <RadioOption key={option.label} option={option} isSelected={option.value === value} onSelect={selectValue}>
              <ListRow
                title={option.label}
                trailing={option.value === value && <Icon name="check" color="primary" />}
              />
            </RadioOption>
          ))}
        </RowCard>
      </View>
    </Sheet>
  );
}
