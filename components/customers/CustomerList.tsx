import type { Customer } from '@chukta/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Fab, FAB_CLEARANCE } from '@/components/ui/Fab';
import { PagedList } from '@/components/ui/PagedList';
import { StatusView } from '@/components/ui/StatusView';
import { useCompany } from '@/db/company-scope';
import type { PagedLoadable } from '@/db/loadable';
import { useIsWideLayout } from '@/hooks/use-layout';

import { CustomerRow } from './CustomerRow';

interface CustomerListProps {
  customers: PagedLoadable<Customer>;
  /** Absent while no filter is set. */
  onClearFilters?: () => void;
}

export function openCustomerForm(): void {
  router.push('/customers/new');
}

export function CustomerList({ customers, onClearFilters }: CustomerListProps): ReactNode {
  const { t } = useTranslation();
  const { canCollect } = useCompany();
  const isWide = useIsWideLayout();
  const hasNoCustomer = customers.data?.length === 0 && !onClearFilters;

  const emptyView = onClearFilters ? (
    <StatusView
      icon="search"
      tone="neutral"
      title={t('customers.noMatchTitle')}
      message={t('customers.noMatchMessage')}
    >
      <Button variant="soft" label={t('overdue.clearFilters')} onPress={onClearFilters} />
    </StatusView>
  ) : (
    <StatusView
      icon="users"
      title={t('customers.emptyTitle')}
      message={t(canCollect ? 'customers.emptyMessage' : 'customers.emptyViewerMessage')}
    >
      {canCollect && <Button icon="user-plus" label={t('customers.newTitle')} onPress={openCustomerForm} />}
    </StatusView>
  );

  return (
    <>
      <PagedList
        source={customers}
        errorTitle={t('customers.listFailed')}
        renderRow={(customer) => <CustomerRow customer={customer} />}
        emptyView={emptyView}
        bottomSpace={isWide ? 0 : FAB_CLEARANCE}
      />
      {canCollect && !hasNoCustomer && !isWide && <Fab label={t('customers.newTitle')} onPress={openCustomerForm} />}
    </>
  );
}
