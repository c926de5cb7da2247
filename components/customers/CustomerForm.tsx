import { emailSchema, nameSchema, typedMobileSchema, type ContactAddress } from '@chukta/core';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Card } from '@/components/ui/Card';
import { FormScreen } from '@/components/ui/FormScreen';
import { navigateBack } from '@/components/ui/navigation';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { EMAIL_INPUT_PROPS, TextField } from '@/components/ui/TextField';
import { useCommands } from '@/db/commands';
import { allowBlank, useSchemaForm } from '@/hooks/use-schema-form';
import { showToast } from '@/store/toast';

const schema = z.object({ name: nameSchema, email: allowBlank(emailSchema), mobile: allowBlank(typedMobileSchema) });

export function CustomerForm(): ReactNode {
  const { t } = useTranslation();
  const { submitCommand } = useCommands();
  const [customerId] = useState(randomUUID);

  const form = useSchemaForm({
    schema,
    defaultValues: { name: '', email: '', mobile: '' },
    async onSubmit({ name, email, mobile }) {
      const newContacts: ContactAddress[] = [];
      if (email) newContacts.push({ kind: 'Email', value: email });
      if (mobile) newContacts.push({ kind: 'Mobile', value: mobile });

      const outcome = await submitCommand(
        'saveCustomer',
        { customerId, name, newContacts },
        { title: t('customers.outboxTitle'), subtitle: name },
      );
      showToast(outcome === 'applied' ? t('customers.saved', { name }) : t('common.savedOffline'));
      navigateBack();
    },
  });
  const { control, setFocus } = form;

  return (
    <FormScreen title={t('customers.newTitle')} submitLabel={t('customers.save')} form={form}>
      <Card>
        <TextField
          control={control}
          name="name"
          label={t('customers.name')}
          autoFocus
          autoCapitalize="words"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('email')}
        />
      </Card>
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
      </Card>
    </FormScreen>
  );
}
