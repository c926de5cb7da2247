import type { Invoice } from '@chukta/core';
import type { ReactNode } from 'react';

import { RecordScreen } from '@/components/records/RecordScreen';
import { useInvoice } from '@/db/invoice';
import type { Loadable } from '@/db/loadable';

interface InvoiceLoaderProps {
  invoiceId: string;
  children: (invoice: Invoice, source: Loadable<unknown>) => ReactNode;
}

/** Shows the screen that `children` returns once the invoice is loaded. */
export function InvoiceLoader({ invoiceId, children }: InvoiceLoaderProps): ReactNode {
  const source = useInvoice(invoiceId);
  return (
    <RecordScreen collection="invoices" source={source}>
      {(invoice) => children(invoice, source)}
    </RecordScreen>
  );
}
