import { accountNumberSchema, bankFieldsSchema, formatMaskedNumber, type BankDetail } from '@chukta/core';
import { omit } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { FormScreen } from '@/components/ui/FormScreen';
import type { InputProps } from '@/components/ui/Input';
import { navigateBack } from '@/components/ui/navigation';
import { Notice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import { callOnline } from '@/db/commands';
import { useCompany } from '@/db/company-scope';
import { useUserScope } from '@/db/user-scope';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { showToast } from '@/store/toast';

const schema = bankFieldsSchema
  .extend({ repeatedNumber: accountNumberSchema, note: bankFieldsSchema.shape.note.unwrap().unwrap() })
  .refine((fields) => fields.accountNumber === fields.repeatedNumber, {
    path: ['repeatedNumber'],
    error: 'account-numbers-differ',
  });

const CODE_INPUT_PROPS = { autoCapitalize: 'characters', autoComplete: 'off', autoCorrect: false } satisfies InputProps;

export function BankForm({ bank }: { bank: BankDetail | null }): ReactNode {
  const { t } = useTranslation();
  const { server } = useUserScope();
  const { companyId, company } = useCompany();
  // Indian account numbers are digits; an IBAN has letters too.
  const numberInputMode = company.baseCurrency === 'INR' ? 'numeric' : 'text';

  const form = useSchemaForm({
    schema,
    defaultValues: {
      accountName: bank?.accountName ?? company.name,
      accountNumber: '',
      repeatedNumber: '',
      bankCode: bank?.bankCode ?? '',
      note: bank?.note ?? '',
    },
    async onSubmit(fields) {
      await callOnline(server, 'saveBankDetail', { ...omit(fields, ['repeatedNumber']), companyId });
      showToast(t('bank.saved'));
      navigateBack();
    },
  });
  const { control } = form;

  function getNextProps(name: 'accountNumber' | 'repeatedNumber' | 'bankCode' | 'note'): InputProps {
    return { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: () => form.setFocus(name) };
  }

  return (
    <FormScreen title={t('bank.title')} submitLabel={t('bank.save')} form={form}>
      <Notice tone="primary" icon="lock" message={t('bank.intro')} />
      <Card gap="lg">
        <TextField
          control={control}
          name="accountName"
          label={t('bank.accountName')}
          autoCapitalize="words"
          {...getNextProps('accountNumber')}
        />
        <TextField
          control={control}
          name="accountNumber"
          label={t('bank.accountNumber')}
          hint={bank ? t('bank.currentNumber', { number: formatMaskedNumber(bank) }) : undefined}
          inputMode={numberInputMode}
          {...CODE_INPUT_PROPS}
          {...getNextProps('repeatedNumber')}
        />
        <TextField
          control={control}
          name="repeatedNumber"
          label={t('bank.repeatNumber')}
          inputMode={numberInputMode}
          {...CODE_INPUT_PROPS}
          {...getNextProps('bankCode')}
        />
        <TextField
          control={control}
          name="bankCode"
          label={t('bank.bankCode')}
          {...CODE_INPUT_PROPS}
          {...getNextProps('note')}
        />
        <TextField
          control={control}
          name="note"
          label={t('bank.optionalNote')}
          placeholder={t('bank.notePlaceholder')}
          returnKeyType="done"
          onSubmitEditing={form.submit.start}
        />
      </Card>
    </FormScreen>
  );
}
