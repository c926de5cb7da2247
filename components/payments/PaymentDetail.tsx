import { formatCalendarDate, formatMoney, isBalancingAdjustment, type Payment } from '@chukta/core';
import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CustomerLink } from '@/components/customers/CustomerLink';
import { Conversion } from '@/components/records/Conversion';
import { DetailLine, HeadlineAmount, PendingNotice } from '@/components/records/DetailParts';
import { FooterButtons, type FooterButton } from '@/components/records/FooterButtons';
import { MoreMenu } from '@/components/records/MoreMenu';
import { getPendingBadge } from '@/components/records/pending-badge';
import { useSubmitEdit } from '@/components/records/use-submit-edit';
import type { BadgeProps } from '@/components/ui/Badge';
import { Card, Divider } from '@/components/ui/Card';
import { navigateBack } from '@/components/ui/navigation';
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

import { AllocationList } from './AllocationList';
import { AssignSheet } from './AssignSheet';

function useFooterButtons(payment: WithPending<Payment>, onAssign: () => void): FooterButton[] {
  const { t } = useTranslation();
  const { canCollect } = useCompany();
  const submitEdit = useSubmitEdit();
  const rematchLabel = t('payments.rematch');

  const rematch = useAction(async () => {
    const hasMatches = payment.unallocated < payment.amount;
    const question = {
      title: t('payments.rematchTitle'),
      message: t('payments.rematchMessage'),
      confirmLabel: rematchLabel,
    };
    if (hasMatches && !(await requestConfirmation(question))) return;
    await submitEdit(
      'rematchPayment',
      { paymentId: payment.id },
      { title: rematchLabel, subtitle: payment.customerName, appliedMessage: t('payments.rematched') },
    );
  });

  // What a pending payment has left is unknown until the server has applied its command.
  if (!canCollect || payment.isPending) return [];
  return compact<FooterButton | false>([
    payment.matchMode === 'Manual' && { icon: 'refresh-cw', label: rematchLabel, onPress: rematch.start },
    payment.isUnmatched && { icon: 'check-square', label: t('payments.assign'), onPress: onAssign },
  ]);
}

export function PaymentDetail({
  payment,
  source,
}: {
  payment: WithPending<Payment>;
  source: Loadable<unknown>;
}): ReactNode {
  const { t } = useTranslation();
  const { canCollect } = useCompany();
  const customerSource = useCustomer(payment.customerId).data?.source;
  const allocations = useAllocations('paymentId', payment.id);
  const [assignedPayment, setAssignedPayment] = useState<Payment | null>(null);
  const footerButtons = useFooterButtons(payment, () => setAssignedPayment(payment));
  const isDerived = isBalancingAdjustment(payment);

  return (
    <Screen
      title={t(`payments.kinds.${payment.kind}`)}
      source={source}
      actions={canCollect && customerSource === 'Manual' && !isDerived && <PaymentMenu payment={payment} />}
      footer={footerButtons.length > 0 && <FooterButtons buttons={footerButtons} />}
    >
      <ScrollBody onRefresh={() => Promise.all([source.refresh(), allocations.refresh()])}>
        <PaymentCard payment={payment} />
        {payment.isPending && <PendingNotice />}
        <CustomerLink record={payment} />
        <AllocationList side="payment" allocations={allocations} record={payment} />
        {payment.matchMode === 'Manual' && <Notice icon="lock" message={t('payments.manualNotice')} />}
        {isDerived && <Notice tone="neutral" icon="upload" message={t('errors.payment-derived')} />}
        {customerSource === 'Sync' && <Notice tone="neutral" icon="book-open" message={t('bookkeeping.fromBooks')} />}
      </ScrollBody>
      {assignedPayment && <AssignSheet payment={assignedPayment} onClose={() => setAssignedPayment(null)} />}
    </Screen>
  );
}

function PaymentCard({ payment }: { payment: WithPending<Payment> }): ReactNode {
  const { t } = useTranslation();
  const { currency, reference } = payment;
  const matchBadge: BadgeProps = payment.isUnmatched
    ? { tone: 'warning', label: t('payments.unassignedTotal', { amount: formatMoney(payment.unallocated, currency) }) }
    : { tone: 'primary', icon: 'check', label: t('payments.matched') };

  return (
    <Card gap="md" testID="payment-card">
      <HeadlineAmount
        label={t('bookkeeping.amount')}
        amountText={formatMoney(payment.amount, currency)}
        badge={payment.isPending ? getPendingBadge(t) : matchBadge}
      />
      <Divider />
      <Conversion record={payment} />
      <DetailLine label={t('bookkeeping.date')}>{formatCalendarDate(payment.date)}</DetailLine>
      {reference !== null && <DetailLine label={t('payments.reference')}>{reference}</DetailLine>}
    </Card>
  );
}

function PaymentMenu({ payment }: { payment: Payment }): ReactNode {
  const { t } = useTranslation();
  const submitEdit = useSubmitEdit();
  const { id, kind, customerId } = payment;
  const amount = formatMoney(payment.amount, payment.currency);
  const deleteLabel = t(`payments.delete.${kind}`);

  const remove = useAction(async () => {
    const question = { title: t('payments.deleteTitle', { amount }), message: t('payments.deleteMessage') };
    if (!(await requestConfirmation({ ...question, confirmLabel: deleteLabel, isDestructive: true }))) return;
    navigateBack();
    await submitEdit(
      'removePayment',
      { customerId, paymentId: id },
      { title: deleteLabel, subtitle: payment.customerName, appliedMessage: t(`payments.deleted.${kind}`) },
    );
  });

  return (
    <MoreMenu
      title={t('payments.outboxTitle', { kind: t(`payments.kinds.${kind}`), amount })}
      actions={[
        { icon: 'edit-2', title: t(`payments.edit.${kind}`), onPress: () => router.push(`/payments/edit/${id}`) },
        { icon: 'trash-2', tone: 'danger', title: deleteLabel, onPress: remove.start },
      ]}
    />
  );
}
