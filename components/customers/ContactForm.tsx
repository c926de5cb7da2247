import {
  emailSchema,
  hasContactValue,
  typedMobileSchema,
  type Contact,
  type ContactAddress,
  type Customer,
} from '@chukta/core';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useSubmitEdit } from '@/components/records/use-submit-edit';
import { Button } from '@/components/ui/Button';
import { Card, RowCard } from '@/components/ui/Card';
import { FormScreen } from '@/components/ui/FormScreen';
import { ListRow } from '@/components/ui/ListRow';
import { navigateBack } from '@/components/ui/navigation';
import { Notice } from '@/components/ui/Notice';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { EMAIL_INPUT_PROPS, TextField } from '@/components/ui/TextField';
import { Toggle } from '@/components/ui/Toggle';
import { useAction } from '@/hooks/use-action';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { requestConfirmation } from '@/store/confirmation';

import { formatAddress } from './format-address';
import { PickAddressButton } from './PickAddressButton';

const KINDS = ['Mobile', 'Email'] as const;

const optionsSchema = z.object({ primary: z.boolean(), whatsappOptIn: z.boolean() });
const schema = z.discriminatedUnion('kind', [
  optionsSchema.extend({ kind: z.literal('Mobile'), value: typedMobileSchema }),
  optionsSchema.extend({ kind: z.literal('Email'), value: emailSchema }),
]);

interface ContactFormProps {
  customer: Customer;
  contacts: Contact[];
  /** Absent for a new contact. */
  contactId?: string;
}

export function ContactForm({ customer, contacts, contactId }: ContactFormProps): ReactNode {
  const { t } = useTranslation();
  const submitEdit = useSubmitEdit();
  // A changed address is another contact, so the one that was opened leaves `contacts` during the save.
  const [contact] = useState(() => contacts.find(({ id }) => id === contactId));

  const form = useSchemaForm({
    schema: schema.refine(({ value }) => value === contact?.value || !hasContactValue(contacts, value), {
      path: ['value'],
      error: 'contact-repeated',
    }),
    defaultValues: contact
      ? { ...contact, value: formatAddress(contact) }
      : { kind: 'Mobile', value: '', primary: false, whatsappOptIn: false },
    async onSubmit({ primary, whatsappOptIn, ...address }) {
      const title = t('contacts.outboxTitle', { address: formatAddress(address) });
      await submitEdit(
        'saveContact',
        { customerId: customer.id, address, primary, whatsappOptIn, previousValue: contact?.value },
        { title, subtitle: customer.name, appliedMessage: t('contacts.saved') },
      );
      navigateBack();
    },
  });
  const { control, setValue } = form;
  const [kind, primary, whatsappOptIn] = useWatch({ control, name: ['kind', 'primary', 'whatsappOptIn'] });
  const hasAlternative = contacts.some((other) => other.kind === kind && other.value !== contact?.value);

  const remove = useAction(async (removed: Contact) => {
    const title = t('contacts.removeTitle', { address: formatAddress(removed) });
    const confirmLabel = t('contacts.remove');
    if (
      !(await requestConfirmation({ title, message: t('contacts.removeMessage'), confirmLabel, isDestructive: true }))
    )
      return;

    form.reset();
    await submitEdit(
      'removeContact',
      { customerId: customer.id, value: removed.value },
      { title: confirmLabel, subtitle: customer.name, appliedMessage: t('contacts.removed') },
    );
    navigateBack();
  });

  function fillAddress(address: ContactAddress): void {
    setValue('kind', address.kind);
    setValue('value', address.value, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <FormScreen
      title={t(contact ? 'contacts.editTitle' : 'contacts.add')}
      subtitle={customer.name}
      submitLabel={t('contacts.save')}
      form={form}
    >
      {!contact && (
        <SegmentedControl
          label={t('contacts.kindLabel')}
          options={KINDS.map((value) => ({ value, label: t(`contacts.kinds.${value}`) }))}
          value={kind}
          onChange={(value) => {
            setValue('kind', value);
            form.clearErrors();
          }}
        />
      )}
      {contact?.isUnsubscribed && <Notice tone="warning" icon="bell-off" message={t('contacts.unsubscribedNotice')} />}
      <Card gap="lg">
        <TextField
          control={control}
          name="value"
          label={t(`contacts.fields.${kind}`)}
          placeholder={t(kind === 'Email' ? 'auth.emailPlaceholder' : 'customers.mobilePlaceholder')}
          {...(kind === 'Email' ? EMAIL_INPUT_PROPS : { inputMode: 'tel' })}
          returnKeyType="done"
          onSubmitEditing={form.submit.start}
        />
        <PickAddressButton onPick={fillAddress} />
      </Card>
      {(hasAlternative || kind === 'Mobile') && (
        <RowCard>
          {hasAlternative && (
            <OptionRow
              title={t('contacts.primaryTitle')}
              hint={t(`contacts.primaryHints.${kind}`)}
              value={primary}
              onChange={(value) => setValue('primary', value, { shouldDirty: true })}
            />
          )}
          {kind === 'Mobile' && (
            <OptionRow
              title={t('contacts.whatsappTitle')}
              hint={t('contacts.whatsappHint')}
              value={whatsappOptIn}
              onChange={(value) => setValue('whatsappOptIn', value, { shouldDirty: true })}
            />
          )}
        </RowCard>
      )}
      {contact && (
        <Button
          variant="danger"
          icon="trash-2"
          label={t('contacts.remove')}
          onPress={() => remove.start(contact)}
          isLoading={remove.isRunning}
        />
      )}
    </FormScreen>
  );
}

interface OptionRowProps {
  title: string;
  hint: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

function OptionRow({ title, hint, ...toggleProps }: OptionRowProps): ReactNode {
  return <ListRow title={title} subtitle={hint} trailing={<Toggle label={title} {...toggleProps} />} />;
}
