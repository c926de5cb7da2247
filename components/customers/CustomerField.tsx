import type { Customer } from '@chukta/core';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { PickerField } from '@/components/ui/PickerField';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useCommands } from '@/db/commands';
import { useAction } from '@/hooks/use-action';

import { CustomerPickerSheet } from './CustomerPickerSheet';

export type NamedCustomer = Pick<Customer, 'id' | 'name'>;

interface CustomerFieldProps {
  customer: NamedCustomer | undefined;
  onChange: (customer: NamedCustomer) => void;
  error?: string;
  /** A saved record stays with its customer. */
  isFixed: boolean;
}

/** Chooses, or adds, the Manual customer of a new invoice or payment. */
export function CustomerField({ customer, onChange, error, isFixed }: CustomerFieldProps): ReactNode {
  const { t } = useTranslation();
  const { enqueueCommand } = useCommands();
  const [isOpen, setIsOpen] = useState(false);
  const add = useAction(async (name: string) => {
    const id = randomUUID();
    await enqueueCommand(
      'saveCustomer',
      { customerId: id, name },
      { title: t('customers.outboxTitle'), subtitle: name },
    );
    onChange({ id, name });
  });

  if (customer && isFixed) {
    return (
      <Row gap="md">
        <Avatar name={customer.name} />
        <Text variant="heading">{customer.name}</Text>
      </Row>
    );
  }
  return (
    <>
      <PickerField
        label={t('bookkeeping.customer')}
        valueText={customer?.name}
        placeholder={t('customers.pickerTitle')}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <CustomerPickerSheet onSelect={onChange} onAdd={add.start} onClose={() => setIsOpen(false)} />}
    </>
  );
}
