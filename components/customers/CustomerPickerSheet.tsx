import type { Customer } from '@chukta/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { LoadableView } from '@/components/ui/LoadableView';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { ShowMoreButton } from '@/components/ui/ShowMoreButton';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useCustomerList, useCustomersWithName } from '@/db/customer';
import { useDebouncedValue } from '@/hooks/use-debounced-value';

import { DuplicateNameNotice } from './DuplicateNameNotice';

interface CustomerPickerSheetProps {
  onSelect: (customer: Customer) => void;
  onClose: () => void;
  /** For manual entry: lists only Manual customers, and offers to add a name that no customer has. */
  onAdd?: (name: string) => void;
}

/** Closes itself on a choice. */
export function CustomerPickerSheet({ onSelect, onClose, onAdd }: CustomerPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const customers = useCustomerList({
    filter: onAdd ? 'manual' : null,
    sort: 'name',
    searchText: useDebouncedValue(searchText),
  });
  const typedName = searchText.trim();
  const [existingCustomer] = useCustomersWithName(onAdd ? typedName : '');

  function selectCustomer(customer: Customer): void {
    onClose();
    onSelect(customer);
  }

  function addTypedName(): void {
    onClose();
    onAdd?.(typedName);
  }

  return (
    <Sheet title={t('customers.pickerTitle')} onClose={onClose}>
      <SearchField
        label={t(onAdd ? 'customers.pickerSearchOrAdd' : 'customers.search')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <Column gap="md" style={styles.results}>
        {onAdd && typedName === '' && <Text color="textSecondary">{t('customers.pickerManualOnly')}</Text>}
        <LoadableView
          source={customers}
          errorTitle={t('customers.listFailed')}
          skeleton={<SkeletonRows rowCount={3} />}
        >
          {(items) =>
            items.length === 0 ? (
              !onAdd && <Text color="textSecondary">{t('customers.pickerNoMatch')}</Text>
            ) : (
              <RowCard>
                {items.map((customer) => (
                  <ListRow
                    key={customer.id}
                    title={customer.name}
                    leading={<Avatar name={customer.name} />}
                    hasChevron={false}
                    onPress={() => selectCustomer(customer)}
                  />
                ))}
              </RowCard>
            )
          }
        </LoadableView>
        <ShowMoreButton source={customers} />
        {existingCustomer?.source === 'Sync' && <DuplicateNameNotice customer={existingCustomer} />}
        {onAdd && typedName !== '' && !existingCustomer && (
          <RowCard>
            <ListRow
              icon="user-plus"
              title={t('customers.pickerAdd', { name: typedName })}
              subtitle={t('customers.pickerAddHint')}
              onPress={addTypedName}
            />
          </RowCard>
        )}
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Keeps the search field from jumping as the results narrow.
  results: { minHeight: 260 },
});
