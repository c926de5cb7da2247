import { formatMoney, OVERDUE_BUCKETS, type OverdueBucket } from '@chukta/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OverdueList } from '@/components/overdue/OverdueList';
import { SelectionFooter } from '@/components/overdue/SelectionFooter';
import { useInvoiceSelection } from '@/components/overdue/use-invoice-selection';
import { ReminderSheetProvider } from '@/components/reminders/ReminderSheetProvider';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { UnconvertedNote } from '@/components/ui/UnconvertedNote';
import { useCompany } from '@/db/company-scope';
import { useOverdueInvoices } from '@/db/overdue';
import { useOverview } from '@/db/summary';
import { useDebouncedValue } from '@/hooks/use-debounced-value';

function selectBucket(bucket: OverdueBucket | null): void {
  router.setParams({ bucket: bucket ?? undefined });
}

export default function OverdueRoute(): ReactNode {
  const { t } = useTranslation();
  const { company, canRemind } = useCompany();
  const params = useLocalSearchParams<{ bucket?: string }>();
  const bucket = OVERDUE_BUCKETS.find((name) => name === params.bucket) ?? null;
  const [searchText, setSearchText] = useState('');
  const { selection, startSelection } = useInvoiceSelection();

  const overdue = useOverview().data?.overdue;
  const invoices = useOverdueInvoices(bucket, useDebouncedValue(searchText));
  const bucketOptions = [
    { value: null, label: t('overdue.allBuckets') },
    ...OVERDUE_BUCKETS.map((value) => ({ value, label: t(`common.buckets.${value}`) })),
  ];

  function clearFilters(): void {
    setSearchText('');
    selectBucket(null);
  }

  return (
    <Screen
      title={t('overdue.title')}
      subtitle={
        selection
          ? t('chasing.selectedCount', { count: selection.invoices.length })
          : overdue &&
            t('overdue.subtitle', {
              amount: formatMoney(overdue.amount, company.baseCurrency),
              count: overdue.invoiceCount,
            })
      }
      source={invoices}
      actions={
        selection ? (
          <IconButton icon="x" label={t('chasing.endSelection')} onPress={selection.endSelection} />
        ) : (
          canRemind &&
          Boolean(overdue?.invoiceCount) && (
            <IconButton icon="check-square" label={t('chasing.select')} onPress={startSelection} />
          )
        )
      }
      footer={selection && <SelectionFooter selection={selection} list={invoices} />}
      toolbar={
        <>
          <UnconvertedNote amountsByCurrency={overdue?.unconverted ?? {}} />
          <SearchField label={t('overdue.customerFilter')} value={searchText} onChangeText={setSearchText} />
          <ChipGroup label={t('overdue.bucketFilter')} options={bucketOptions} value={bucket} onChange={selectBucket} />
        </>
      }
    >
      <ReminderSheetProvider>
        <OverdueList
          invoices={invoices}
          selection={selection}
          onClearFilters={bucket || searchText ? clearFilters : undefined}
        />
      </ReminderSheetProvider>
    </Screen>
  );
}
