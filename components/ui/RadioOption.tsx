import type { PropsWithChildren, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { playHaptic } from '@/services/haptics';

import type { Option } from './option';
import { Touchable } from './Touchable';

interface RadioOptionProps<Value> extends PropsWithChildren {
  option: Option<Value>;
  isSelected: boolean;
  onSelect: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

/** The behavior of one option in a single choice. Its parent gives it a look and the role `radiogroup`. */
export function RadioOption<Value>({ option, isSelected, onSelect, ...props }: RadioOptionProps<Value>): ReactNode {
  function selectOption(): void {
    playHaptic('selection');
    onSelect(option.value);
  }
  return <Touchable role="radio" aria-checked={isSelected} label={option.label} onPress={selectOption} {...props} />;
}
