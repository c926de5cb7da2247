import {
  formatMoney,
  formatTypedAmount,
  paymentFieldsSchema,
  paymentKindSchema,
  typedAmountSchema,
  type Invoice,
  type Payment,
} from '@chukta/core';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CustomerField, type NamedCustomer } from '@/components/customers/CustomerField';
import { FormDateField } from '@/components/records/FormDateField';
import { useSubmitEdit } from '@/components/records/use-submit-edit';
import { AmountField } from '@/components/ui/AmountField';
import { Card } from '@/components/ui/Card';
import { FormScreen } from '@/components/ui/FormScreen';
import { navigateBack } from '@/components/ui/navigation';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextField } from '@/components/ui/TextField';
import { useCompany } from '@/db/company-scope';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { describeFieldError } from '@/locales/describe-error';

const schema = paymentFieldsSchema.extend({ amount: typedAmountSchema });

interface PaymentFormProps {
  /** Absent for a new payment. */
  payment?: Payment;
  initialCustomer?: NamedCustomer;
  /** The invoice that a new payment settles first. */
  invoice?: Invoice;
}

/** Adds or edits a payment, a credit note or an adjustment. */
export function PaymentForm({ payment, initialCustomer, invoice }: PaymentFormProps): ReactNode {
  const { t } = useTranslation();
  const { company, today } = useCompany();
  const submitEdit = useSubmitEdit();
  const record = payment ?? invoice;
  const [paymentId] = useState(() => payment?.id ?? randomUUID());
  const [customer, setCustomer] = useState(
    record ? { id: record.customerId, name: record.customerName } : initialCustomer,
  );

  const form = useSchemaForm({
    schema,
    defaultValues: {
      customerId: customer?.id ?? '',
      kind: payment?.kind ?? 'Receipt',
      amount: record ? formatTypedAmount(invoice?.balance ?? record.amount, record.currency) : '',
      currency: record?.currency ?? company.baseCurrency,
      date: payment?.date ?? today,
      reference: payment?.reference ?? '',
    },
    async onSubmit(values) {
      const amount = formatMoney(values.amount, values.currency);
      const title = t('payments.outboxTitle', { kind: t(`payments.kinds.${values.kind}`), amount });
      await submitEdit(
        'savePayment',
        { ...values, paymentId, isEdit: Boolean(payment), invoiceNumber: invoice?.number },
        { title, subtitle: customer?.name, appliedMessage: t(`payments.saved.${values.kind}`) },
      );
      navigateBack();
    },
  });
  const { control, setValue } = form;
  const [kind, currency] = useWatch({ control, name: ['kind', 'currency'] });

  return (
    <FormScreen
      title={payment ? t(`payments.edit.${payment.kind}`) : t('payments.add')}
      submitLabel={t(`payments.save.${kind}`)}
      form={form}
    >
      <SegmentedControl
        label={t('bookkeeping.kind')}
        options={paymentKindSchema.options.map((value) => ({ value, label: t(`payments.kinds.${value}`) }))}
        value={kind}
        onChange={(value) => setValue('kind', value, { shouldDirty: true })}
      />
      <Card gap="lg">
        <CustomerField
          customer={customer}
          isFixed={Boolean(record)}
          error={describeFieldError(form.formState.errors.customerId)}
          onChange={(selected) => {
            setCustomer(selected);
            setValue('customerId', selected.id, { shouldValidate: true });
          }}
        />
        <AmountField
          control={control}
          name="amount"
          label={t('bookkeeping.amount')}
          hint={t(`payments.kindHints.${kind}`)}
          currency={currency}
          onCurrencyChange={(value) => setValue('currency', value, { shouldDirty: true })}
          returnKeyType="done"
        />
      </Card>
      <Card gap="lg">
        <FormDateField control={control} name="date" label={t('bookkeeping.date')} />
        <TextField
          control={control}
          name="reference"
          label={t('payments.referenceField')}
          placeholder={t('payments.referencePlaceholder')}
          hint={invoice ? t('payments.invoiceHint', { number: invoice.number }) : t('payments.referenceHint')}
          autoCorrect={false}
          returnKeyType="done"
          onSubmitEditing={form.submit.start}
        />
      </Card>
    </FormScreen>
  );
}
