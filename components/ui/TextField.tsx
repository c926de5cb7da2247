import { useState, type ReactNode } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import { describeFieldError } from '@/locales/describe-error';

import { Field, FieldFrame, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';

export const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies InputProps;

interface TextFieldProps<Values extends FieldValues, Output>
  extends Omit<FieldProps, 'error'>, Omit<InputProps, 'value' | 'onChangeText'> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A labelled text input of a react-hook-form form, with its validation error under it. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  leading,
  trailing,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur(): void {
    setIsFocused(false);
    onBlur();
  }

  return (
    <Field label={label} hint={hint} error={describeFieldError(fieldState.error)}>
      <FieldFrame isFocused={isFocused} hasError={fieldState.invalid}>
        {leading}
        <Input
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          {...inputProps}
        />
        {trailing}
      </FieldFrame>
    </Field>
  );
}
