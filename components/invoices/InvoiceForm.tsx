import {
  addDays,
  DomainError,
  formatTypedAmount,
  invoiceKindSchema,
  isInvoiceNumberRepeated,
  type Invoice,
  type InvoiceFields,
} from '@chukta/core';
import { pick } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CustomerField, type NamedCustomer } from '@/components/customers/CustomerField';
import { useSubmitEdit } from '@/components/records/use-submit-edit';
import { AmountField } from '@/components/ui/AmountField';
import { Card } from '@/components/ui/Card';
import { FormScreen } from '@/components/ui/FormScreen';
import { navigateBack } from '@/components/ui/navigation';
import { SelectField } from '@/components/ui/SelectField';
import { TextField } from '@/components/ui/TextField';
import { useCompany } from '@/db/company-scope';
import { useCustomerInvoices } from '@/db/invoice';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { describeFieldError, describeReason } from '@/locales/describe-error';

import { invoiceFormSchema, type InvoiceFormState } from './invoice-form-schema';
import { InvoiceDates } from './InvoiceDates';

interface InvoiceFormProps {
  /** Absent for a new invoice. */
  invoice?: Invoice;
  initialCustomer?: NamedCustomer;
}

function useInvoiceForm(invoice: Invoice | undefined, customer: NamedCustomer | undefined): InvoiceFormState {
  const { t } = useTranslation();
  const { company, settings, today } = useCompany();
  const submitEdit = useSubmitEdit();
  const [invoiceId] = useState(() => invoice?.id ?? randomUUID());
  // These catch a repeated number without a connection. The server checks the older invoices too.
  const recentInvoices = useCustomerInvoices(customer?.id ?? '', 'all').data ?? [];

  const form: InvoiceFormState = useSchemaForm({
    schema: invoiceFormSchema,
    defaultValues: invoice
      ? {
          ...pick(invoice, ['customerId', 'kind', 'number', 'currency', 'date', 'dueDate']),
          amount: formatTypedAmount(invoice.amount, invoice.currency),
        }
      : {
          customerId: customer?.id ?? '',
          kind: 'Sale',
          number: '',
          amount: '',
          currency: company.baseCurrency,
          date: today,
          dueDate: addDays(today, settings.defaultCreditDays),
        },
    onSubmit: (values) => saveInvoice({ ...values, invoiceId, isEdit: Boolean(invoice) }),
  });

  function refuseNumber(number: string): void {
    const message = describeReason('invoice-number-repeated', { customer: customer?.name ?? '', number });
    form.setError('number', { message }, { shouldFocus: true });
  }

  async function saveInvoice(fields: InvoiceFields): Promise<void> {
    const { number } = fields;
    if (isInvoiceNumberRepeated(invoice ? [invoice, ...recentInvoices] : recentInvoices, fields))
      return refuseNumber(number);
    try {
      await submitEdit('saveInvoice', fields, {
        title: t('invoices.outboxTitle', { number }),
        subtitle: customer?.name,
        appliedMessage: t('invoices.saved', { number }),
      });
      navigateBack();
    } catch (error) {
      if (!(error instanceof DomainError && error.reason === 'invoice-number-repeated')) throw error;
      refuseNumber(number);
    }
  }

  return form;
}

export function InvoiceForm({ invoice, initialCustomer }: InvoiceFormProps): ReactNode {
  const { t } = useTranslation();
  const [customer, setCustomer] = useState(
    invoice ? { id: invoice.customerId, name: invoice.customerName } : initialCustomer,
  );
  const form = useInvoiceForm(invoice, customer);
  const { control, setValue } = form;
  const [kind, currency] = useWatch({ control, name: ['kind', 'currency'] });
  const isEdit = Boolean(invoice);

  function selectCustomer(selected: NamedCustomer): void {
    setCustomer(selected);
    setValue('customerId', selected.id, { shouldValidate: true });
  }

  return (
    <FormScreen
      title={t(isEdit ? 'invoices.editTitle' : 'invoices.newTitle')}
      submitLabel={t('invoices.save')}
      form={form}
    >
      <Card gap="lg">
        <CustomerField
          customer={customer}
          onChange={selectCustomer}
          error={describeFieldError(form.formState.errors.customerId)}
          isFixed={isEdit}
        />
        <TextField
          control={control}
          name="number"
          label={t('invoices.number')}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('amount')}
        />
        <AmountField
          control={control}
          name="amount"
          label={t('bookkeeping.amount')}
          currency={currency}
          onCurrencyChange={(value) => setValue('currency', value, { shouldDirty: true })}
          returnKeyType="done"
        />
      </Card>
      <InvoiceDates form={form} isEdit={isEdit} />
      <Card>
        <SelectField
          label={t('bookkeeping.kind')}
          options={invoiceKindSchema.options.map((value) => ({ value, label: t(`invoices.kinds.${value}`) }))}
          value={kind}
          onChange={(value) => setValue('kind', value, { shouldDirty: true })}
        />
      </Card>
    </FormScreen>
  );
}
