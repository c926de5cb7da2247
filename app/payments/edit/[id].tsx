import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PaymentForm } from '@/components/payments/PaymentForm';
import { RecordScreen } from '@/components/records/RecordScreen';
import { PermissionGuard } from '@/components/shell/PermissionGuard';
import { usePayment } from '@/db/payment';

export default function EditPaymentRoute(): ReactNode {
  const source = usePayment(useLocalSearchParams<{ id: string }>().id);
  return (
    <PermissionGuard permission="collect">
      <RecordScreen collection="payments" source={source}>
        {(payment) => <PaymentForm payment={payment} />}
      </RecordScreen>
    </PermissionGuard>
  );
}
