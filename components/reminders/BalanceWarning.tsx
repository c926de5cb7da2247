import { formatMoney, hasBooksMismatch } from '@chukta/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useCompany } from '@/db/company-scope';
import { useCustomer } from '@/db/customer';

/** Warns before a manual reminder when the customer may owe less than it would say. */
export function BalanceWarning({ customerId }: { customerId: string }): ReactNode {
  const { t } = useTranslation();
  const { baseCurrency } = useCompany().company;
  const customer = useCustomer(customerId).data;
  if (!customer) return null;

  if (customer.isReconciling)
    return <Notice tone="warning" icon="alert-triangle" message={t('reminders.reconcilingWarning')} />;
  if (customer.totals.unallocated > 0) {
    const amount = formatMoney(customer.totals.unallocated, baseCurrency);
    return <Notice tone="warning" icon="alert-triangle" message={t('reminders.unallocatedWarning', { amount })} />;
  }
  return (
    hasBooksMismatch(customer) && <Notice tone="warning" icon="alert-triangle" message={t('reminders.booksWarning')} />
  );
}
