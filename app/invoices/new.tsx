import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CustomerLoader } from '@/components/customers/CustomerLoader';
import { InvoiceForm } from '@/components/invoices/InvoiceForm';
import { PermissionGuard } from '@/components/shell/PermissionGuard';

export default function NewInvoiceRoute(): ReactNode {
  const { customerId } = useLocalSearchParams<{ customerId?: string }>();
  return (
    <PermissionGuard permission="collect">
      {customerId ? (
        <CustomerLoader customerId={customerId}>
          {(customer) => <InvoiceForm initialCustomer={customer} />}
        </CustomerLoader>
      ) : (
        <InvoiceForm />
      )}
    </PermissionGuard>
  );
}
