import { formatCalendarDate, type CalendarDate } from '@chukta/core';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { FONTS, MIN_TOUCH_SIZE } from '@/constants/theme';
import { useColors, useIsDarkTheme } from '@/hooks/use-theme';

import { Button } from './Button';
import { Field, FieldFrame, type FieldProps } from './Field';
import { PickerField } from './PickerField';
import { Sheet } from './Sheet';
import { Column } from './Stack';

interface DateFieldProps extends FieldProps {
  value: CalendarDate;
  /** A browser gives an empty string while the date is incomplete. */
  onChange: (date: CalendarDate) => void;
}

export function DateField(props: DateFieldProps): ReactNode {
  return Platform.OS === 'web' ? <BrowserDateField {...props} /> : <PhoneDateField {...props} />;
}

function PhoneDateField({ value, onChange, ...fieldProps }: DateFieldProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const themeVariant = useIsDarkTheme() ? 'dark' : 'light';
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  // Both conversions use the device's time zone, as the picker does, so the day never shifts.
  const pickerProps = {
    value: parseISO(value),
    onValueChange: (_event: unknown, date: Date): void => onChange(formatISO(date, { representation: 'date' })),
  };

  function openPicker(): void {
    if (Platform.OS === 'android') DateTimePickerAndroid.open({ ...pickerProps, mode: 'date' });
    else setIsSheetOpen(true);
  }

  return (
    <>
      <PickerField {...fieldProps} icon="calendar" valueText={formatCalendarDate(value)} onPress={openPicker} />
      {isSheetOpen && (
        <Sheet title={fieldProps.label} onClose={() => setIsSheetOpen(false)}>
          <Column align="center">
            <DateTimePicker
              {...pickerProps}
              mode="date"
              display="inline"
              accentColor={colors.primary}
              themeVariant={themeVariant}
            />
          </Column>
          <Button label={t('bookkeeping.done')} onPress={() => setIsSheetOpen(false)} />
        </Sheet>
      )}
    </>
  );
}

function BrowserDateField({ value, onChange, ...fieldProps }: DateFieldProps): ReactNode {
  const colors = useColors();
  const colorScheme = useIsDarkTheme() ? 'dark' : 'light';
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field {...fieldProps}>
      <FieldFrame isFocused={isFocused} hasError={Boolean(fieldProps.error)}>
        <input
          type="date"
          aria-label={fieldProps.label}
          value={value}
          // Without a maximum, the year takes six digits.
          max="9999-12-31"
          onChange={({ target }) => onChange(target.value)}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={{ ...BROWSER_INPUT_STYLE, color: colors.text, colorScheme }}
        />
      </FieldFrame>
    </Field>
  );
}

const BROWSER_INPUT_STYLE = {
  flex: 1,
  minWidth: 0,
  minHeight: MIN_TOUCH_SIZE,
  padding: 0,
  border: 'none',
  outline: 'none',
  background: 'none',
  fontFamily: FONTS.regular,
  fontSize: 16,
};
