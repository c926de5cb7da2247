import type { CustomerSort } from '@chukta/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CustomerList, openCustomerForm } from '@/components/customers/CustomerList';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { ChoiceSheet } from '@/components/ui/ChoiceSheet';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { useSingleton } from '@/db/company';
import { useCompany } from '@/db/company-scope';
import { useCustomerList } from '@/db/customer';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useIsWideLayout } from '@/hooks/use-layout';

const FILTERS = [null, 'overdue', 'noContact', 'paused'] as const;
const SORTS = ['balance', 'name'] as const;

function selectFilter(filter: (typeof FILTERS)[number]): void {
  router.setParams({ filter: filter ?? undefined });
}

export default function CustomersRoute(): ReactNode {
  const { t } = useTranslation();
  const { canCollect } = useCompany();
  const isWide = useIsWideLayout();
  const params = useLocalSearchParams<{ filter?: string }>();
  const filter = FILTERS.find((name) => name === params.filter) ?? null;
  const [searchText, setSearchText] = useState('');
  const [sort, setSort] = useState<CustomerSort>('balance');
  const [isChoosingSort, setIsChoosingSort] = useState(false);

  const totals = useSingleton('summary').data?.totals;
  const customers = useCustomerList({ filter, sort, searchText: useDebouncedValue(searchText) });
  const filterOptions = FILTERS.map((value) => ({ value, label: t(`customers.filters.${value ?? 'all'}`) }));
  const sortOptions = SORTS.map((value) => ({ value, label: t(`customers.sorts.${value}`) }));

  function clearFilters(): void {
    setSearchText('');
    selectFilter(null);
  }

  return (
    <Screen
      title={t('customers.title')}
      subtitle={
        totals?.customerCount
          ? t('customers.subtitle', { count: totals.owingCustomerCount, total: totals.customerCount })
          : undefined
      }
      source={customers}
      actions={
        <>
          {canCollect && isWide && (
            <IconButton icon="plus" label={t('customers.newTitle')} onPress={openCustomerForm} />
          )}
          <IconButton icon="sliders" label={t('customers.sortLabel')} onPress={() => setIsChoosingSort(true)} />
        </>
      }
      toolbar={
        <>
          <SearchField label={t('customers.search')} value={searchText} onChangeText={setSearchText} />
          <ChipGroup
            label={t('customers.filterLabel')}
            options={filterOptions}
            value={filter}
            onChange={selectFilter}
          />
        </>
      }
    >
      <CustomerList customers={customers} onClearFilters={filter || searchText ? clearFilters : undefined} />
      {isChoosingSort && (
        <ChoiceSheet
          label={t('customers.sortLabel')}
          options={sortOptions}
          value={sort}
          onChange={setSort}
          onClose={() => setIsChoosingSort(false)}
        />
      )}
    </Screen>
  );
}
