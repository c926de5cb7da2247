import { formatCalendarDate, formatMoney, type ReportFigure, type ReportRecord } from '@chukta/core';
import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountRow } from '@/components/records/AmountRow';
import { useCompany } from '@/db/company-scope';

import { isEstimate, roundEstimate } from './estimates';
import { describeRecordKind } from './labels';

/** A reminder has no screen of its own; its customer's screen lists it. */
function openRecord({ entity, entityId, customerId }: ReportRecord): void {
  if (entity === 'invoice') router.push(`/invoices/${entityId}`);
  else if (entity === 'payment') router.push(`/payments/${entityId}`);
  else router.push(`/customers/${customerId}`);
}

export function RecordRow({
  record,
  figureType,
}: {
  record: ReportRecord;
  figureType: ReportFigure['type'];
}): ReactNode {
  const { t } = useTranslation();
  const { kind, reference, currency, daysToPay } = record;
  const amount = record.amount !== null && isEstimate(figureType) ? roundEstimate(record.amount) : record.amount;
  const isUnconverted = currency !== useCompany().company.baseCurrency;
  const daysText = daysToPay === null ? undefined : t('common.days', { count: daysToPay });
  const details = [
    kind !== 'Sale' && describeRecordKind(kind),
    record.entity === 'invoice' && reference,
    t(`reports.records.dates.${figureType}`, { date: formatCalendarDate(record.date) }),
  ];

  return (
    <AmountRow
      title={record.customerName}
      subtitle={compact(details).join(' · ')}
      amountText={amount === null ? '' : formatMoney(amount, currency)}
      note={daysText}
      unconvertedText={isUnconverted && t('common.notConverted')}
      onPress={() => openRecord(record)}
    />
  );
}
