import { addDays, calendarDateSchema, countDaysBetween, type CalendarDate } from '@chukta/core';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormDateField } from '@/components/records/FormDateField';
import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Row } from '@/components/ui/Stack';
import { useCompany } from '@/db/company-scope';

import type { InvoiceFormState } from './invoice-form-schema';

const CREDIT_PERIODS = [0, 15, 30, 45, 60];

/** Until the user sets a new invoice's date, it is the earlier of today and the due date. */
export function InvoiceDates({ form, isEdit }: { form: InvoiceFormState; isEdit: boolean }): ReactNode {
  const { t } = useTranslation();
  const { today } = useCompany();
  const { control, setValue } = form;
  const [date, dueDate] = useWatch({ control, name: ['date', 'dueDate'] });
  const [isDateSet, setIsDateSet] = useState(isEdit);
  const creditStartDate = isDateSet && calendarDateSchema.safeParse(date).success ? date : today;

  function handleDateChange(): void {
    setIsDateSet(true);
    if (form.formState.isSubmitted) void form.trigger('dueDate');
  }

  function handleDueDateChange(newDueDate: CalendarDate): void {
    if (isDateSet || !calendarDateSchema.safeParse(newDueDate).success) return;
    setValue('date', newDueDate < today ? newDueDate : today);
    void form.trigger('dueDate');
  }

  function selectCreditPeriod(dayCount: number): void {
    setValue('date', creditStartDate);
    setValue('dueDate', addDays(creditStartDate, dayCount), { shouldDirty: true, shouldValidate: true });
  }

  return (
    <Card gap="sm">
      <Row canWrap gap="md" align="flex-start">
        <View style={styles.field}>
          <FormDateField control={control} name="date" label={t('invoices.date')} onChange={handleDateChange} />
        </View>
        <View style={styles.field}>
          <FormDateField
            control={control}
            name="dueDate"
            label={t('invoices.dueDate')}
            onChange={handleDueDateChange}
          />
        </View>
      </Row>
      <ChipGroup
        label={t('invoices.creditPeriod')}
        options={CREDIT_PERIODS.map((count) => ({
          value: count,
          label: count === 0 ? t('invoices.sameDay') : t('common.days', { count }),
        }))}
        value={countDaysBetween(creditStartDate, dueDate)}
        onChange={selectCreditPeriod}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexBasis: 150 },
});
