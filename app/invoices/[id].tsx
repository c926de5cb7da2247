import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { InvoiceDetail } from '@/components/invoices/InvoiceDetail';
import { InvoiceLoader } from '@/components/invoices/InvoiceLoader';

export default function InvoiceRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <InvoiceLoader invoiceId={id}>
      {(invoice, source) => <InvoiceDetail invoice={invoice} source={source} />}
    </InvoiceLoader>
  );
}
