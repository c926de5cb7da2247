import { formatMoney, formatMoneyList, type ImportEffects } from '@chukta/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Toggle } from '@/components/ui/Toggle';

import { ExpandableList } from './ExpandableList';

interface UnlistedBillsProps {
  effects: ImportEffects;
  shouldSettle: boolean;
  onChange: (shouldSettle: boolean) => void;
}

export function UnlistedBills({
  effects: { unlisted, unlistedInvoices },
  shouldSettle,
  onChange,
}: UnlistedBillsProps): ReactNode {
  const { t } = useTranslation();
  if (unlisted.count === 0) return null;

  const label = t('imports.settleUnlisted', { count: unlisted.count });
  return (
    <>
      <SectionHeading title={t('imports.unlistedTitle')} />
      <ExpandableList
        header={
          <ListRow
            title={label}
            subtitle={t('imports.settleHint', { amount: formatMoneyList(unlisted.amountsByCurrency) })}
            trailing={<Toggle label={label} value={shouldSettle} onChange={onChange} />}
          />
        }
        items={unlistedInvoices}
        renderItem={({ id, customerName, number, balance, currency }) => (
          <ListRow key={id} title={customerName} subtitle={`${number} · ${formatMoney(balance, currency)}`} />
        )}
      />
    </>
  );
}
