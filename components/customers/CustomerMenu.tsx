import type { Customer } from '@chukta/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MoreMenu } from '@/components/records/MoreMenu';
import { useSubmitEdit } from '@/components/records/use-submit-edit';
import { navigateBack } from '@/components/ui/navigation';
import { useAction } from '@/hooks/use-action';
import { requestConfirmation } from '@/store/confirmation';

/** The actions on a Manual customer. */
export function CustomerMenu({ customer: { id, name } }: { customer: Customer }): ReactNode {
  const { t } = useTranslation();
  const submitEdit = useSubmitEdit();
  const deleteLabel = t('customers.delete');

  const remove = useAction(async () => {
    const question = { title: t('customers.deleteTitle', { name }), message: t('customers.deleteMessage') };
    if (!(await requestConfirmation({ ...question, confirmLabel: deleteLabel, isDestructive: true }))) return;
    navigateBack();
    await submitEdit(
      'removeCustomer',
      { customerId: id },
      { title: deleteLabel, subtitle: name, appliedMessage: t('customers.deleted', { name }) },
    );
  });

  return (
    <MoreMenu
      title={name}
      actions={[
        { icon: 'file-text', title: t('invoices.add'), onPress: () => router.push(`/invoices/new?customerId=${id}`) },
        {
          icon: 'arrow-down-left',
          title: t('payments.add'),
          onPress: () => router.push(`/payments/new?customerId=${id}`),
        },
        { icon: 'edit-2', title: t('customers.editTitle'), onPress: () => router.push(`/customers/edit/${id}`) },
        { icon: 'trash-2', tone: 'danger', title: deleteLabel, onPress: remove.start },
      ]}
    />
  );
}
