import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import type { ReactNode, Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';

import { MIN_TOUCH_SIZE, TYPEFACES } from '@/constants/theme';
import { createStyles, useColors } from '@/hooks/use-theme';
import { useLanguage } from '@/store/language';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** The themed text input without a frame. Inside a sheet it keeps the sheet above the keyboard. */
export function Input({ style, ...props }: InputProps): ReactNode {
  const colors = useColors();
  const { fonts } = TYPEFACES[useLanguage()];
  const isInSheet = useBottomSheetInternal(true) !== null;
  // `BottomSheetTextInput` throws in a browser.
  const Component =
    isInSheet && Platform.OS !== 'web' ? (BottomSheetTextInput as unknown as typeof TextInput) : TextInput;

  return (
    <Component
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      maxFontSizeMultiplier={2}
      style={[useStyles().input, { fontFamily: fonts.regular }, style]}
      {...props}
    />
  );
}

const useStyles = createStyles((colors) => ({
  // The frame around the input shows the focus, in place of the browser's outline.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.text,
    fontSize: 16,
  },
}));
