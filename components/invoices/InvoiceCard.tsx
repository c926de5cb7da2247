import { formatCalendarDate, formatMoney, type Invoice } from '@chukta/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Conversion } from '@/components/records/Conversion';
import { DetailLine, HeadlineAmount } from '@/components/records/DetailParts';
import { ReminderBadge } from '@/components/reminders/ReminderBadge';
import { Card, Divider } from '@/components/ui/Card';
import { useCompany } from '@/db/company-scope';
import { useReminderState } from '@/db/reminder';

import { getInvoiceBadge } from './invoice-badge';

export function InvoiceCard({ invoice }: { invoice: Invoice }): ReactNode {
  const { t } = useTranslation();
  const { today } = useCompany();
  const reminderState = useReminderState(invoice);
  const { isOpen, currency, paidDate } = invoice;
  const dueDateText = formatCalendarDate(invoice.dueDate);

  return (
    <Card gap="md" testID="invoice-card">
      <HeadlineAmount
        label={t(isOpen ? 'invoices.balanceDue' : 'invoices.amount')}
        amountText={formatMoney(isOpen ? invoice.balance : invoice.amount, currency)}
        badge={getInvoiceBadge(invoice, today, t)}
      />
      <Divider />
      <DetailLine label={t('invoices.status')}>
        {invoice.status === 'Paid' && paidDate
          ? t('invoices.paidOn', { date: formatCalendarDate(paidDate) })
          : t(`invoices.statuses.${invoice.status}`)}
      </DetailLine>
      {invoice.kind !== 'Sale' && (
        <DetailLine label={t('bookkeeping.kind')}>{t(`invoices.kinds.${invoice.kind}`)}</DetailLine>
      )}
      {isOpen && <DetailLine label={t('invoices.amount')}>{formatMoney(invoice.amount, currency)}</DetailLine>}
      <Conversion record={invoice} />
      <DetailLine label={t('invoices.date')}>{formatCalendarDate(invoice.date)}</DetailLine>
      <DetailLine label={t('invoices.dueDate')}>
        {invoice.isDueDateDefault ? t('invoices.defaultDueDate', { date: dueDateText }) : dueDateText}
      </DetailLine>
      {isOpen && reminderState && (
        <DetailLine label={t('invoices.lastReminder')}>
          <ReminderBadge status={reminderState.status} />
        </DetailLine>
      )}
    </Card>
  );
}
