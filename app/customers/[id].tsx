import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CustomerDetail } from '@/components/customers/CustomerDetail';
import { RecordScreen } from '@/components/records/RecordScreen';
import { useCustomer } from '@/db/customer';

export default function CustomerRoute(): ReactNode {
  const { id, section } = useLocalSearchParams<{ id: string; section?: string }>();
  const source = useCustomer(id);
  return (
    <RecordScreen collection="customers" source={source}>
      {(customer) => <CustomerDetail customer={customer} source={source} initialSection={section} />}
    </RecordScreen>
  );
}
