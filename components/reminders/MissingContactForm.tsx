import { emailSchema, type Invoice } from '@chukta/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { Notice } from '@/components/ui/Notice';
import { EMAIL_INPUT_PROPS, TextField } from '@/components/ui/TextField';
import { useCommands } from '@/db/commands';
import { useSchemaForm } from '@/hooks/use-schema-form';

const schema = z.object({ email: emailSchema });

export function MissingContactForm({
  customerId,
  customerName,
}: Pick<Invoice, 'customerId' | 'customerName'>): ReactNode {
  const { t } = useTranslation();
  const { enqueueCommand } = useCommands();
  const { control, submit } = useSchemaForm({
    schema,
    defaultValues: { email: '' },
    onSubmit: ({ email }) =>
      enqueueCommand(
        'saveCustomer',
        { customerId, name: customerName, newContacts: [{ kind: 'Email', value: email }] },
        { title: t('customers.outboxTitle'), subtitle: customerName },
      ),
  });

  return (
    <>
      <Notice icon="user-x" message={t('reminders.noContact')} />
      <TextField
        control={control}
        name="email"
        label={t('auth.email')}
        placeholder={t('auth.emailPlaceholder')}
        {...EMAIL_INPUT_PROPS}
        returnKeyType="done"
        onSubmitEditing={submit.start}
      />
      <ErrorText message={submit.errorMessage} />
      <Button label={t('reminders.saveContact')} onPress={submit.start} isLoading={submit.isRunning} />
    </>
  );
}
