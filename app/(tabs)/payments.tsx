import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatUnassigned } from '@/components/customers/balance-text';
import { PaymentList } from '@/components/payments/PaymentList';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useSingleton } from '@/db/company';
import { useCompany } from '@/db/company-scope';
import { usePaymentList } from '@/db/payment';

export default function PaymentsRoute(): ReactNode {
  const { t } = useTranslation();
  const { company, canCollect } = useCompany();
  const listName = useLocalSearchParams<{ list?: string }>().list === 'matched' ? 'matched' : 'unmatched';
  const payments = usePaymentList(listName === 'unmatched');
  const totals = useSingleton('summary').data?.totals;
  const amount = totals && formatUnassigned(totals, company.baseCurrency);

  return (
    <Screen
      title={t('payments.title')}
      subtitle={totals && (amount ? t('payments.unassignedTotal', { amount }) : t('payments.allAssigned'))}
      source={payments}
      actions={
        canCollect && <IconButton icon="plus" label={t('payments.add')} onPress={() => router.push('/payments/new')} />
      }
      toolbar={
        <SegmentedControl
          label={t('payments.listLabel')}
          options={[
            { value: 'unmatched', label: t('payments.unmatched', { count: totals?.unmatchedPaymentCount ?? 0 }) },
            { value: 'matched', label: t('payments.matched') },
          ]}
          value={listName}
          onChange={(list) => router.setParams({ list })}
        />
      }
    >
      <PaymentList payments={payments} listName={listName} />
    </Screen>
  );
}
