import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CustomerLoader } from '@/components/customers/CustomerLoader';
import { InvoiceLoader } from '@/components/invoices/InvoiceLoader';
import { PaymentForm } from '@/components/payments/PaymentForm';
import { PermissionGuard } from '@/components/shell/PermissionGuard';

export default function NewPaymentRoute(): ReactNode {
  const { customerId, invoiceId } = useLocalSearchParams<{ customerId?: string; invoiceId?: string }>();

  function renderForm(): ReactNode {
    if (invoiceId) {
      return <InvoiceLoader invoiceId={invoiceId}>{(invoice) => <PaymentForm invoice={invoice} />}</InvoiceLoader>;
    }
    if (!customerId) return <PaymentForm />;
    return (
      <CustomerLoader customerId={customerId}>
        {(customer) => <PaymentForm initialCustomer={customer} />}
      </CustomerLoader>
    );
  }

  return <PermissionGuard permission="collect">{renderForm()}</PermissionGuard>;
}
