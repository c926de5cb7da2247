import { getCurrencyPrefix } from '@chukta/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ErrorText } from '@/components/ui/ErrorText';
import { FieldFrame } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Input } from '@/components/ui/Input';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useDecimalKeyboard } from '@/components/ui/use-decimal-keyboard';
import { FONTS, SPACING } from '@/constants/theme';

interface AssignmentRowProps {
  number: string;
  /** What the invoice still needs, formatted in `currency`. */
  openAmountText: string;
  currency: string;
  text: string;
  error?: string;
  onChangeText: (text: string) => void;
  /** Fills the field with as much as fits. */
  onFill: () => void;
}

export function AssignmentRow({
  number,
  openAmountText,
  currency,
  text,
  error,
  onChangeText,
  onFill,
}: AssignmentRowProps): ReactNode {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const keyboardProps = useDecimalKeyboard();
  const isChecked = text !== '';
  const subtitle = t('payments.amountOpen', { amount: openAmountText });

  return (
    <Column gap="xs" style={styles.row}>
      <Row canWrap gap="sm">
        <Touchable
          role="checkbox"
          aria-checked={isChecked}
          label={`${number}, ${subtitle}`}
          onPress={isChecked ? () => onChangeText('') : onFill}
          style={styles.invoice}
        >
          <Row gap="md">
            <Icon
              name={isChecked ? 'check-square' : 'square'}
              size={22}
              color={isChecked ? 'primary' : 'textSecondary'}
            />
            <Column style={styles.texts}>
              <Text weight="semibold">{number}</Text>
              <Text variant="secondary" color="textSecondary">
                {subtitle}
              </Text>
            </Column>
          </Row>
        </Touchable>
        <View style={styles.field}>
          <FieldFrame isFocused={isFocused} hasError={Boolean(error)}>
            <Row>
              <Text weight="semibold">{getCurrencyPrefix(currency).trim()}</Text>
            </Row>
            <Input
              aria-label={t('payments.amountFor', { number })}
              value={text}
              onChangeText={onChangeText}
              onFocus={() => setIsFocused(true)}
              onBlur={() => setIsFocused(false)}
              placeholder="0"
              {...keyboardProps}
              returnKeyType="done"
              maxLength={24}
              style={styles.input}
            />
          </FieldFrame>
        </View>
      </Row>
      <ErrorText message={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  // The invoice takes nearly all spare width, so that the fields line up; a field that wraps takes its whole line.
  invoice: { flexGrow: 100, maxWidth: '100%' },
  field: { flexGrow: 1, flexBasis: 150 },
  texts: { flexShrink: 1 },
  input: { fontFamily: FONTS.semibold, textAlign: 'right' },
});
