import type { Customer } from '@chukta/core';
import type { ReactNode } from 'react';

import { RecordScreen } from '@/components/records/RecordScreen';
import { useCustomer } from '@/db/customer';

/** Shows the screen that `children` returns once the customer is loaded. */
export function CustomerLoader({
  customerId,
  children,
}: {
  customerId: string;
  children: (customer: Customer) => ReactNode;
}): ReactNode {
  return (
    <RecordScreen collection="customers" source={useCustomer(customerId)}>
      {children}
    </RecordScreen>
  );
}
