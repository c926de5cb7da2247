import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { InvoiceForm } from '@/components/invoices/InvoiceForm';
import { InvoiceLoader } from '@/components/invoices/InvoiceLoader';
import { PermissionGuard } from '@/components/shell/PermissionGuard';

export default function EditInvoiceRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <PermissionGuard permission="collect">
      <InvoiceLoader invoiceId={id}>{(invoice) => <InvoiceForm invoice={invoice} />}</InvoiceLoader>
    </PermissionGuard>
  );
}
