import { formatMoneyList, getOverview, type Customer } from '@chukta/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountRow } from '@/components/records/AmountRow';
import { Avatar } from '@/components/ui/Avatar';
import { useCompany } from '@/db/company-scope';

import { useMoneyFormats } from './use-money-formats';

interface DebtorRowProps {
  customer: Customer;
  /** The number of open invoices by default. */
  subtitle?: string;
  note?: string;
}

export function DebtorRow({ customer, subtitle, note }: DebtorRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useMoneyFormats();
  const { receivable } = getOverview(customer.totals, useCompany().today);
  const amounts = formatMoneyList(receivable.unconverted);
  return (
    <AmountRow
      leading={<Avatar name={customer.name} />}
      title={customer.name}
      subtitle={subtitle ?? t('home.openInvoices', { count: receivable.invoiceCount })}
      amountText={formatAmount(receivable.amount)}
      note={note}
      unconvertedText={amounts !== '' && t('common.plusUnconverted', { amounts })}
      onPress={() => router.push(`/customers/${customer.id}`)}
    />
  );
}
