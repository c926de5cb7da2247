import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PaymentDetail } from '@/components/payments/PaymentDetail';
import { RecordScreen } from '@/components/records/RecordScreen';
import { usePayment } from '@/db/payment';

export default function PaymentRoute(): ReactNode {
  const source = usePayment(useLocalSearchParams<{ id: string }>().id);
  return (
    <RecordScreen collection="payments" source={source}>
      {(payment) => <PaymentDetail payment={payment} source={source} />}
    </RecordScreen>
  );
}
