import { formatCalendarDate, formatMoney, type Invoice } from '@chukta/core';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountRow } from '@/components/records/AmountRow';
import { useCompany } from '@/db/company-scope';
import type { WithPending } from '@/db/pending';

import { getInvoiceBadge } from './invoice-badge';

function describeProgress(
  { status, amount, balance, currency, date, dueDate, paidDate }: Invoice,
  t: TFunction,
): string {
  if (status === 'Void') return formatCalendarDate(date);
  if (status === 'PartPaid') {
    return t('invoices.partPaid', {
      paid: formatMoney(amount - balance, currency),
      amount: formatMoney(amount, currency),
    });
  }
  return paidDate
    ? t('invoices.paidOn', { date: formatCalendarDate(paidDate) })
    : t('invoices.dueOn', { date: formatCalendarDate(dueDate) });
}

export function InvoiceRow({ invoice }: { invoice: WithPending<Invoice> }): ReactNode {
  const { t } = useTranslation();
  return (
    <AmountRow
      title={invoice.number}
      subtitle={describeProgress(invoice, t)}
      amountText={formatMoney(invoice.isOpen ? invoice.balance : invoice.amount, invoice.currency)}
      badge={getInvoiceBadge(invoice, useCompany().today, t)}
      isPending={invoice.isPending}
      unconvertedText={invoice.amountBase === null && t('common.notConverted')}
      onPress={() => router.push(`/invoices/${invoice.id}`)}
    />
  );
}
