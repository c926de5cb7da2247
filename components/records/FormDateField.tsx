import type { CalendarDate } from '@chukta/core';
import type { ReactNode } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import { DateField } from '@/components/ui/DateField';
import { describeFieldError } from '@/locales/describe-error';

interface FormDateFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  label: string;
  hint?: string;
  /** Runs after the form has the new date. */
  onChange?: (date: CalendarDate) => void;
}

/** A `DateField` of a react-hook-form form. */
export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  onChange,
  ...fieldProps
}: FormDateFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });

  function changeDate(date: CalendarDate): void {
    field.onChange(date);
    onChange?.(date);
  }

  return (
    <DateField {...fieldProps} value={field.value} onChange={changeDate} error={describeFieldError(fieldState.error)} />
  );
}
