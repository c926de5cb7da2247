import { formatMoney, formatMoneyList, getOverview, type Customer } from '@chukta/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountRow } from '@/components/records/AmountRow';
import { Avatar } from '@/components/ui/Avatar';
import { useCompany } from '@/db/company-scope';
import type { WithPending } from '@/db/pending';

import { formatOpenBalance, formatUnassigned } from './balance-text';
import { getGradeBadge } from './grade-badge';

export function CustomerRow({ customer }: { customer: WithPending<Customer> }): ReactNode {
  const { t } = useTranslation();
  const { company, today } = useCompany();
  const { receivable, overdue } = getOverview(customer.totals, today);
  const unconverted = formatMoneyList(receivable.unconverted);

  function getSubtitle(): string {
    if (customer.automationPaused) return t('customers.followupsPaused');
    if (overdue.invoiceCount > 0)
      return t('customers.overdueAmount', { amount: formatOpenBalance(overdue, company.baseCurrency) });
    const amount = formatUnassigned(customer.totals, company.baseCurrency);
    return amount ? t('customers.inCredit', { amount }) : t('customers.nothingOverdue');
  }

  return (
    <AmountRow
      leading={<Avatar name={customer.name} />}
      title={customer.name}
      subtitle={getSubtitle()}
      amountText={formatMoney(customer.balance, company.baseCurrency)}
      badge={getGradeBadge(customer.grade, t)}
      isPending={customer.isPending}
      unconvertedText={unconverted && t('common.plusUnconverted', { amounts: unconverted })}
      onPress={() => router.push(`/customers/${customer.id}`)}
    />
  );
}
