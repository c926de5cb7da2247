import { SIGN_IN_CODE_LENGTH } from '@chukta/core';
import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Input } from '@/components/ui/Input';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { RADIUS } from '@/constants/theme';
import { createStyles } from '@/hooks/use-theme';

interface CodeInputProps {
  value: string;
  onChange: (digits: string) => void;
  hasError: boolean;
}

/** One transparent input lies over the boxes, so that pasting and autofill work as in any text field. */
export function CodeInput({ value, onChange, hasError }: CodeInputProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  function handleChangeText(text: string): void {
    const digits = text.replace(/\D/g, '');
    // Typing or pasting after a complete code starts a new one.
    const isRestart = value.length === SIGN_IN_CODE_LENGTH && digits.length > SIGN_IN_CODE_LENGTH;
    onChange(digits.slice(isRestart ? SIGN_IN_CODE_LENGTH : 0).slice(0, SIGN_IN_CODE_LENGTH));
  }

  return (
    <View>
      <Row aria-hidden gap="sm">
        {range(SIGN_IN_CODE_LENGTH).map((index) => (
          <View
            key={index}
            style={[styles.box, index === value.length && styles.activeBox, hasError && styles.invalidBox]}
          >
            <Text variant="title">{value[index]}</Text>
          </View>
        ))}
      </Row>
      <Input
        aria-label={t('auth.codeLabel')}
        value={value}
        onChangeText={handleChangeText}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  box: {
    flex: 1,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: RADIUS.card,
  },
  activeBox: { borderWidth: 2, borderColor: colors.primary },
  invalidBox: { borderWidth: 2, borderColor: colors.danger },
  // iOS ignores touches on a view with an opacity of 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
}));
