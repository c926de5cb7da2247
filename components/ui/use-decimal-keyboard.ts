import { useLocales } from 'expo-localization';
import { Platform, type TextInputProps } from 'react-native';

/** Amounts take a decimal point. The iOS decimal pad has only the region's separator, which can be a comma. */
export function useDecimalKeyboard(): Pick<TextInputProps, 'inputMode' | 'keyboardType'> {
  const [{ decimalSeparator }] = useLocales();
  const lacksPoint = Platform.OS === 'ios' && decimalSeparator !== '.';
  return lacksPoint ? { keyboardType: 'numbers-and-punctuation' } : { inputMode: 'decimal' };
}
