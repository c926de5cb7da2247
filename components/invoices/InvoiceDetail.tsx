import type { Invoice } from '@chukta/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DisputeCard } from '@/components/chasing/DisputeCard';
import { CustomerLink } from '@/components/customers/CustomerLink';
import { AllocationList } from '@/components/payments/AllocationList';
import { PendingNotice } from '@/components/records/DetailParts';
import { MoreMenu } from '@/components/records/MoreMenu';
import { useSubmitEdit } from '@/components/records/use-submit-edit';
import { BalanceWarning } from '@/components/reminders/BalanceWarning';
import { InvoiceReminders } from '@/components/reminders/InvoiceReminders';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useAllocations } from '@/db/allocation';
import { useCompany } from '@/db/company-scope';
import { useCustomer } from '@/db/customer';
import type { Loadable } from '@/db/loadable';
import type { WithPending } from '@/db/pending';
import { useAction } from '@/hooks/use-action';
import { requestConfirmation } from '@/store/confirmation';

import { InvoiceCard } from './InvoiceCard';
import { InvoiceFooter } from './InvoiceFooter';

export function InvoiceDetail({
  invoice,
  source,
}: {
  invoice: WithPending<Invoice>;
  source: Loadable<unknown>;
}): ReactNode {
  const { t } = useTranslation();
  const { canCollect, canRemind } = useCompany();
  const customer = useCustomer(invoice.customerId).data;
  const allocations = useAllocations('invoiceId', invoice.id);
  const canEdit = canCollect && customer?.source === 'Manual';
  const hasFooter = invoice.isOpen && (invoice.dispute ? canEdit : canRemind);

  return (
    <Screen
      title={invoice.number}
      source={source}
      actions={canEdit && !invoice.isVoid && <InvoiceMenu invoice={invoice} />}
      footer={hasFooter && <InvoiceFooter invoice={invoice} customer={customer} />}
    >
      <ScrollBody onRefresh={() => Promise.all([source.refresh(), allocations.refresh()])}>
        <InvoiceCard invoice={invoice} />
        {invoice.isPending && <PendingNotice />}
        {invoice.isOpen && <BalanceWarning customerId={invoice.customerId} />}
        <CustomerLink record={invoice} />
        <DisputeCard invoice={invoice} />
        <AllocationList side="invoice" allocations={allocations} record={invoice} />
        <InvoiceReminders invoiceId={invoice.id} />
        {customer?.source === 'Sync' && <Notice tone="neutral" icon="book-open" message={t('bookkeeping.fromBooks')} />}
      </ScrollBody>
    </Screen>
  );
}

function InvoiceMenu({ invoice: { id, number, customerId, customerName } }: { invoice: Invoice }): ReactNode {
  const { t } = useTranslation();
  const submitEdit = useSubmitEdit();

  const voidInvoice = useAction(async () => {
    const question = { title: t('invoices.voidTitle', { number }), message: t('invoices.voidMessage') };
    if (!(await requestConfirmation({ ...question, confirmLabel: t('invoices.void'), isDestructive: true }))) return;
    await submitEdit(
      'voidInvoice',
      { customerId, invoiceId: id },
      {
        title: t('invoices.voidOutboxTitle', { number }),
        subtitle: customerName,
        appliedMessage: t('invoices.voided', { number }),
      },
    );
  });

  return (
    <MoreMenu
      title={number}
      actions={[
        { icon: 'edit-2', title: t('invoices.editTitle'), onPress: () => router.push(`/invoices/edit/${id}`) },
        { icon: 'slash', tone: 'danger', title: t('invoices.void'), onPress: voidInvoice.start },
      ]}
    />
  );
}
