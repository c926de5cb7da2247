import type { ReactNode } from 'react';

import { CustomerForm } from '@/components/customers/CustomerForm';
import { PermissionGuard } from '@/components/shell/PermissionGuard';

export default function NewCustomerRoute(): ReactNode {
  return (
    <PermissionGuard permission="collect">
      <CustomerForm />
    </PermissionGuard>
  );
}
