import { MAX_NOTE_LENGTH } from '@chukta/core';

import type { InputProps } from '@/components/ui/Input';
import { SPACING } from '@/constants/theme';

export const NOTE_INPUT_PROPS = {
  multiline: true,
  maxLength: MAX_NOTE_LENGTH,
  style: { minHeight: 76, maxHeight: 160, paddingVertical: SPACING.md, textAlignVertical: 'top' },
} satisfies InputProps;
