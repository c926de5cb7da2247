import type { Invoice } from '@chukta/core';
import type { ReactNode } from 'react';

import { InvoiceReminders } from './InvoiceReminders';
import { SendSheet } from './SendSheet';

export function ReminderSheet({ invoice, onClose }: { invoice: Invoice; onClose: () => void }): ReactNode {
  return (
    <SendSheet customerId={invoice.customerId} customerName={invoice.customerName} invoice={invoice} onClose={onClose}>
      <InvoiceReminders invoiceId={invoice.id} />
    </SendSheet>
  );
}
