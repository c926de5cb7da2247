import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AddressField, typedAddressSchema } from '@/components/auth/AddressField';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { useCommands } from '@/db/commands';
import { useSchemaForm } from '@/hooks/use-schema-form';

import type { RemindedCustomer } from './use-cap-confirmation';

export function MissingContactForm({ customerId, customerName }: RemindedCustomer): ReactNode {
  const { t } = useTranslation();
  const { enqueueCommand } = useCommands();
  const form = useSchemaForm({
    schema: typedAddressSchema,
    defaultValues: { kind: 'Email', value: '' },
    onSubmit: (address) =>
      enqueueCommand(
        'saveContact',
        { customerId, address, whatsappOptIn: false, primary: true },
        { title: t('reminders.contactOutboxTitle'), subtitle: customerName },
      ),
  });

  return (
    <>
      <AddressField form={form} />
      <ErrorText message={form.submit.errorMessage} />
      <Button label={t('reminders.saveContact')} onPress={form.submit.start} isLoading={form.submit.isRunning} />
    </>
  );
}
