import { getCurrencyPrefix } from '@chukta/core';
import { useState, type ComponentProps, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCurrencyOptions } from '@/components/companies/use-currency-options';

import { ChoiceSheet } from './ChoiceSheet';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { TextField } from './TextField';
import { Touchable } from './Touchable';
import { useDecimalKeyboard } from './use-decimal-keyboard';

type AmountFieldProps<Values extends FieldValues, Output> = ComponentProps<typeof TextField<Values, Output>> & {
  currency: string;
  /** Lets the user choose another currency. */
  onCurrencyChange?: (currency: string) => void;
};

/** A `TextField` for the text that `typedAmountSchema` reads. */
export function AmountField<Values extends FieldValues, Output>({
  currency,
  onCurrencyChange,
  ...fieldProps
}: AmountFieldProps<Values, Output>): ReactNode {
  return (
    <TextField
      {...useDecimalKeyboard()}
      placeholder="0"
      maxLength={24}
      leading={
        <Row>
          <Text variant="heading">{getCurrencyPrefix(currency).trim()}</Text>
        </Row>
      }
      trailing={onCurrencyChange && <CurrencyButton value={currency} onChange={onCurrencyChange} />}
      {...fieldProps}
    />
  );
}

function CurrencyButton({ value, onChange }: { value: string; onChange: (currency: string) => void }): ReactNode {
  const { t } = useTranslation();
  const options = useCurrencyOptions();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('bookkeeping.currency');

  return (
    <>
      <Touchable label={`${label}, ${value}`} onPress={() => setIsOpen(true)}>
        <Row gap="xs">
          <Text>{value}</Text>
          <Icon name="chevron-down" size={18} />
        </Row>
      </Touchable>
      {isOpen && (
        <ChoiceSheet
          label={label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
