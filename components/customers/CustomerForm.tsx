import { emailSchema, nameSchema, typedMobileSchema, type ContactAddress, type Customer } from '@chukta/core';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useSubmitEdit } from '@/components/records/use-submit-edit';
import { Card } from '@/components/ui/Card';
import { FormScreen } from '@/components/ui/FormScreen';
import { navigateBack } from '@/components/ui/navigation';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { EMAIL_INPUT_PROPS, TextField } from '@/components/ui/TextField';
import { useCustomersWithName } from '@/db/customer';
import { allowBlank, useSchemaForm } from '@/hooks/use-schema-form';
import type { PhoneContact } from '@/services/phone-contacts';

import { DuplicateNameNotice } from './DuplicateNameNotice';
import { PickContactButton } from './PickContactButton';

const schema = z.object({ name: nameSchema, email: allowBlank(emailSchema), mobile: allowBlank(typedMobileSchema) });

/** Adds a customer with its first contacts, or renames `customer`. */
export function CustomerForm({ customer }: { customer?: Customer }): ReactNode {
  const { t } = useTranslation();
  const submitEdit = useSubmitEdit();
  const [customerId] = useState(() => customer?.id ?? randomUUID());
  const isEdit = Boolean(customer);

  const form = useSchemaForm({
    schema,
    defaultValues: { name: customer?.name ?? '', email: '', mobile: '' },
    async onSubmit({ name, email, mobile }) {
      const newContacts: ContactAddress[] = [];
      if (email) newContacts.push({ kind: 'Email', value: email });
      if (mobile) newContacts.push({ kind: 'Mobile', value: mobile });

      await submitEdit(
        'saveCustomer',
        { customerId, name, newContacts, isEdit },
        { title: t('customers.outboxTitle'), subtitle: name, appliedMessage: t('customers.saved', { name }) },
      );
      if (isEdit) navigateBack();
      else router.replace(`/customers/${customerId}`);
    },
  });
  const { control, setFocus, setValue } = form;
  const typedName = useWatch({ control, name: 'name' });
  const existingCustomer = useCustomersWithName(typedName).find(({ id }) => id !== customerId);

  function fillFields({ name, emails: [email], mobiles: [mobile] }: PhoneContact): void {
    if (!form.getValues('name')) setValue('name', name, { shouldDirty: true });
    if (email) setValue('email', email, { shouldDirty: true });
    if (mobile) setValue('mobile', mobile, { shouldDirty: true });
  }

  return (
    <FormScreen
      title={t(isEdit ? 'customers.editTitle' : 'customers.newTitle')}
      submitLabel={t('customers.save')}
      form={form}
    >
      <Card gap="md">
        <TextField
          control={control}
          name="name"
          label={t('customers.name')}
          autoFocus
          autoCapitalize="words"
          returnKeyType={isEdit ? 'done' : 'next'}
          submitBehavior="submit"
          onSubmitEditing={isEdit ? form.submit.start : () => setFocus('email')}
        />
        {existingCustomer && <DuplicateNameNotice customer={existingCustomer} />}
      </Card>
      {!isEdit && (
        <Card gap="lg">
          <SectionHeading title={t('customers.contactsTitle')} />
          <TextField
            control={control}
            name="email"
            label={t('customers.email')}
            placeholder={t('auth.emailPlaceholder')}
            {...EMAIL_INPUT_PROPS}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('mobile')}
          />
          <TextField
            control={control}
            name="mobile"
            label={t('customers.mobile')}
            placeholder={t('customers.mobilePlaceholder')}
            inputMode="tel"
            returnKeyType="done"
            onSubmitEditing={form.submit.start}
          />
          <PickContactButton onPick={fillFields} />
        </Card>
      )}
    </FormScreen>
  );
}
