import type { Customer } from '@chukta/core';
import type { ReactNode } from 'react';

import { SendSheet } from './SendSheet';

/** Sends one reminder for all of the customer's overdue invoices. */
export function CustomerReminderSheet({ customer, onClose }: { customer: Customer; onClose: () => void }): ReactNode {
  return <SendSheet customerId={customer.id} customerName={customer.name} onClose={onClose} />;
}
