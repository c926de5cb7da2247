import { formatCalendarDate, formatMoney, type Payment } from '@chukta/core';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountRow } from '@/components/records/AmountRow';
import { IconTile } from '@/components/ui/IconTile';
import type { WithPending } from '@/db/pending';

const KIND_TILES = {
  Receipt: { icon: 'arrow-down-left', tone: 'primary' },
  CreditNote: { icon: 'file-minus', tone: 'info' },
  Adjustment: { icon: 'percent', tone: 'neutral' },
} as const;

export function PaymentRow({ payment, onPress }: { payment: WithPending<Payment>; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { kind, amount, unallocated, currency } = payment;
  const facts = [
    formatCalendarDate(payment.date),
    kind !== 'Receipt' && t(`payments.kinds.${kind}`),
    payment.reference,
  ];
  const remainderLabel = t('payments.amountLeft', { amount: formatMoney(unallocated, currency) });

  return (
    <AmountRow
      leading={<IconTile {...KIND_TILES[kind]} />}
      title={payment.customerName}
      subtitle={compact(facts).join(' · ')}
      amountText={formatMoney(amount, currency)}
      badge={unallocated > 0 && unallocated < amount ? { tone: 'warning', label: remainderLabel } : undefined}
      isPending={payment.isPending}
      unconvertedText={payment.amountBase === null && t('common.notConverted')}
      onPress={onPress}
    />
  );
}
