import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';

/** Leads from an invoice or a payment to its customer. */
export function CustomerLink({ record }: { record: { customerId: string; customerName: string } }): ReactNode {
  return (
    <RowCard>
      <ListRow
        leading={<Avatar name={record.customerName} />}
        title={record.customerName}
        onPress={() => router.push(`/customers/${record.customerId}`)}
      />
    </RowCard>
  );
}
