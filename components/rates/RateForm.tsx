import {
  exchangeRateSchema,
  formatCalendarDate,
  MAX_RATE_AGE_DAYS,
  typedRateSchema,
  type ExchangeRate,
} from '@chukta/core';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCurrencyOptions } from '@/components/companies/use-currency-options';
import { FormDateField } from '@/components/records/FormDateField';
import { useSubmitEdit } from '@/components/records/use-submit-edit';
import { AmountField } from '@/components/ui/AmountField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormScreen } from '@/components/ui/FormScreen';
import { navigateBack } from '@/components/ui/navigation';
import { SelectField } from '@/components/ui/SelectField';
import { useCompany } from '@/db/company-scope';
import { useAction } from '@/hooks/use-action';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { requestConfirmation } from '@/store/confirmation';

const schema = exchangeRateSchema.extend({ rate: typedRateSchema });

/** With `initial.rate` it edits that rate, whose currency and date are fixed because they identify it. */
export function RateForm({ initial }: { initial: Partial<ExchangeRate> }): ReactNode {
  const { t } = useTranslation();
  const { company, today } = useCompany();
  const submitEdit = useSubmitEdit();
  const { baseCurrency } = company;
  const { currency = baseCurrency === 'USD' ? 'EUR' : 'USD', date = today, rate } = initial;
  const isEdit = rate !== undefined;

  // The books can hold a currency that the app's list lacks.
  const options = useCurrencyOptions().filter(({ value }) => value !== baseCurrency);
  if (!options.some(({ value }) => value === currency)) options.unshift({ value: currency, label: currency });

  const form = useSchemaForm({
    schema,
    defaultValues: { currency, date, rate: rate?.toString() ?? '' },
    async onSubmit(values) {
      const title = t('rates.outboxTitle', { currency: values.currency });
      await submitEdit('saveRate', values, {
        title,
        subtitle: formatCalendarDate(values.date),
        appliedMessage: t('rates.saved'),
      });
      navigateBack();
    },
  });
  const { control } = form;
  const selectedCurrency = useWatch({ control, name: 'currency' });

  const remove = useAction(async () => {
    const question = {
      title: t('rates.deleteTitle'),
      message: t('rates.deleteMessage'),
      confirmLabel: t('rates.delete'),
    };
    if (!(await requestConfirmation({ ...question, isDestructive: true }))) return;
    form.reset();
    await submitEdit(
      'removeRate',
      { currency, date },
      { title: t('rates.delete'), subtitle: currency, appliedMessage: t('rates.deleted') },
    );
    navigateBack();
  });

  return (
    <FormScreen
      title={t(isEdit ? 'rates.editTitle' : 'rates.add')}
      subtitle={isEdit ? formatCalendarDate(date) : undefined}
      submitLabel={t('rates.save')}
      form={form}
    >
      <Card gap="lg">
        {!isEdit && (
          <>
            <SelectField
              label={t('bookkeeping.currency')}
              options={options}
              value={selectedCurrency}
              onChange={(value) => form.setValue('currency', value)}
            />
            <FormDateField
              control={control}
              name="date"
              label={t('bookkeeping.date')}
              hint={t('rates.dateHint', { days: MAX_RATE_AGE_DAYS })}
            />
          </>
        )}
        <AmountField
          control={control}
          name="rate"
          label={t('rates.field', { currency: selectedCurrency, baseCurrency })}
          currency={baseCurrency}
          returnKeyType="done"
          onSubmitEditing={form.submit.start}
        />
      </Card>
      {isEdit && (
        <Button
          variant="danger"
          icon="trash-2"
          label={t('rates.delete')}
          onPress={remove.start}
          isLoading={remove.isRunning}
        />
      )}
    </FormScreen>
  );
}
