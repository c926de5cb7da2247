import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CustomerForm } from '@/components/customers/CustomerForm';
import { CustomerLoader } from '@/components/customers/CustomerLoader';
import { PermissionGuard } from '@/components/shell/PermissionGuard';

export default function EditCustomerRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <PermissionGuard permission="collect">
      <CustomerLoader customerId={id}>{(customer) => <CustomerForm customer={customer} />}</CustomerLoader>
    </PermissionGuard>
  );
}
