import { formatCalendarDate, formatMoney, isBalancingAdjustment, type Allocation } from '@chukta/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AmountRow } from '@/components/records/AmountRow';
import { EmptySection } from '@/components/records/DetailParts';
import { useSubmitEdit } from '@/components/records/use-submit-edit';
import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { LoadableView } from '@/components/ui/LoadableView';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { ShowMoreButton } from '@/components/ui/ShowMoreButton';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { Column, Row } from '@/components/ui/Stack';
import { SPACING } from '@/constants/theme';
import { useCompany } from '@/db/company-scope';
import type { PagedLoadable } from '@/db/loadable';
import type { WithPending } from '@/db/pending';
import { useAction } from '@/hooks/use-action';
import { requestConfirmation } from '@/store/confirmation';

/** The invoice or payment whose screen shows the allocations. A row names and opens the other side. */
interface AllocationOwner {
  side: 'invoice' | 'payment';
  record: WithPending<{ currency: string; customerName: string }>;
}

export function AllocationList({
  allocations,
  ...owner
}: AllocationOwner & { allocations: PagedLoadable<Allocation> }): ReactNode {
  const { t } = useTranslation();
  const isInvoice = owner.side === 'invoice';
  // A record that has not reached the server has nothing to load.
  if (owner.record.isPending && !allocations.data) return null;

  return (
    <Column gap="sm">
      <SectionHeading title={t(isInvoice ? 'invoices.payments' : 'payments.matchedTo')} />
      <LoadableView
        source={allocations}
        errorTitle={t('payments.matchesFailed')}
        skeleton={<SkeletonRows rowCount={1} />}
      >
        {(items) =>
          items.length === 0 ? (
            <EmptySection icon="link" message={t(isInvoice ? 'invoices.noPayments' : 'payments.noMatches')} />
          ) : (
            <RowCard>
              {items.map((allocation) => (
                <AllocationRow key={allocation.id} allocation={allocation} {...owner} />
              ))}
            </RowCard>
          )
        }
      </LoadableView>
      <ShowMoreButton source={allocations} />
    </Column>
  );
}

function AllocationRow({
  allocation,
  side,
  record,
}: AllocationOwner & { allocation: WithPending<Allocation> }): ReactNode {
  const { t } = useTranslation();
  const { canCollect } = useCompany();
  const submitEdit = useSubmitEdit();
  const { paymentId, invoiceId, invoiceNumber: number } = allocation;
  const isInvoice = side === 'invoice';
  const isImported = isBalancingAdjustment({ id: paymentId });
  const amount = formatMoney(isInvoice ? allocation.invoiceAmount : allocation.amount, record.currency);
  const undoLabel = t('payments.undoLabel', { amount, number });

  const undo = useAction(async () => {
    const question = { title: t('payments.undoTitle'), message: t('payments.undoMessage', { amount, number }) };
    if (!(await requestConfirmation({ ...question, confirmLabel: t('payments.undoConfirm') }))) return;
    await submitEdit(
      'undoAllocation',
      { paymentId, invoiceId },
      { title: undoLabel, subtitle: record.customerName, appliedMessage: t('payments.undone') },
    );
  });

  return (
    <Row>
      <Column isFlexible>
        <AmountRow
          title={isInvoice ? formatCalendarDate(allocation.date) : number}
          subtitle={isImported ? t('payments.statedAsPaid') : t(`payments.rules.${allocation.rule}`)}
          amountText={amount}
          isPending={allocation.isPending}
          onPress={() => router.push(isInvoice ? `/payments/${paymentId}` : `/invoices/${invoiceId}`)}
        />
      </Column>
      {canCollect && !isImported && !allocation.isPending && (
        <View style={styles.undo}>
          <Button
            isCompact
            variant="soft"
            label={t('common.undo')}
            accessibilityLabel={undoLabel}
            onPress={undo.start}
          />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  undo: { paddingRight: SPACING.md },
});
