import {
  addDays,
  formatTypedAmount,
  getSuggestedPromiseAmount,
  isPromiseDateAllowed,
  promiseTermsSchema,
  typedAmountSchema,
  type Customer,
  type PromiseTerms,
} from '@chukta/core';
import type { PropsWithChildren, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormDateField } from '@/components/records/FormDateField';
import { AmountField } from '@/components/ui/AmountField';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { ErrorText } from '@/components/ui/ErrorText';
import { Column } from '@/components/ui/Stack';
import { useCompany } from '@/db/company-scope';
import { useSchemaForm } from '@/hooks/use-schema-form';

const QUICK_DAY_OFFSETS = [0, 1, 3, 7];
const DEFAULT_DAY_OFFSET = 3;

interface PromiseFormProps extends PropsWithChildren {
  customer: Customer;
  onSubmit: (terms: PromiseTerms) => Promise<void>;
}

export function PromiseForm({ customer, onSubmit, children }: PromiseFormProps): ReactNode {
  const { t } = useTranslation();
  const { company, today } = useCompany();
  const { amount, currency } = getSuggestedPromiseAmount(customer, company.baseCurrency, today);
  const { control, setValue, submit } = useSchemaForm({
    schema: promiseTermsSchema.extend({
      date: promiseTermsSchema.shape.date.refine((date) => isPromiseDateAllowed(date, today), 'promise-date-invalid'),
      amount: typedAmountSchema.pipe(promiseTermsSchema.shape.amount),
    }),
    defaultValues: { date: addDays(today, DEFAULT_DAY_OFFSET), amount: formatTypedAmount(amount, currency), currency },
    onSubmit,
  });
  const date = useWatch({ control, name: 'date' });

  return (
    <>
      <Column gap="xs">
        <FormDateField
          control={control}
          name="date"
          label={t('chasing.promiseDate')}
          hint={t('chasing.promiseDateHint')}
        />
        <ChipGroup
          label={t('chasing.quickDates')}
          options={QUICK_DAY_OFFSETS.map((count) => ({
            value: addDays(today, count),
            label: t('chasing.inDays', { count }),
          }))}
          value={date}
          onChange={(value) => setValue('date', value, { shouldValidate: true })}
        />
      </Column>
      <AmountField
        control={control}
        name="amount"
        label={t('chasing.promiseAmount')}
        currency={currency}
        returnKeyType="done"
      />
      {children}
      <ErrorText message={submit.errorMessage} />
      <Button label={t('chasing.savePromise')} onPress={submit.start} isLoading={submit.isRunning} />
    </>
  );
}
