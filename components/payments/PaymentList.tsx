import type { Payment } from '@chukta/core';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { PagedList } from '@/components/ui/PagedList';
import { StatusView } from '@/components/ui/StatusView';
import { useCompany } from '@/db/company-scope';
import type { PagedLoadable } from '@/db/loadable';
import type { WithPending } from '@/db/pending';

import { AssignSheet } from './AssignSheet';
import { PaymentRow } from './PaymentRow';

interface PaymentListProps {
  payments: PagedLoadable<WithPending<Payment>>;
  listName: 'unmatched' | 'matched';
}

export function PaymentList({ payments, listName }: PaymentListProps): ReactNode {
  const { t } = useTranslation();
  const { canCollect } = useCompany();
  const [assignedPayment, setAssignedPayment] = useState<Payment | null>(null);

  function openDetail({ id }: Payment): void {
    setAssignedPayment(null);
    router.push(`/payments/${id}`);
  }

  function openPayment(payment: WithPending<Payment>): void {
    if (canCollect && payment.isUnmatched && !payment.isPending) setAssignedPayment(payment);
    else openDetail(payment);
  }

  return (
    <>
      <PagedList
        source={payments}
        errorTitle={t('payments.listFailed')}
        renderRow={(payment) => <PaymentRow payment={payment} onPress={() => openPayment(payment)} />}
        emptyView={
          <StatusView
            icon={listName === 'unmatched' ? 'check' : 'arrow-down-left'}
            title={t(`payments.${listName}EmptyTitle`)}
            message={t(`payments.${listName}EmptyMessage`)}
          />
        }
      />
      {assignedPayment && (
        <AssignSheet payment={assignedPayment} onClose={() => setAssignedPayment(null)}>
          <Button variant="plain" label={t('payments.viewDetails')} onPress={() => openDetail(assignedPayment)} />
        </AssignSheet>
      )}
    </>
  );
}
