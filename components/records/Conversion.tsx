import { formatCalendarDate, formatMoney, type Invoice, type Payment } from '@chukta/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useCompany } from '@/db/company-scope';

import { DetailLine } from './DetailParts';

/** Shows a foreign record's amount in the base currency, or that it lacks a rate. */
export function Conversion({ record: { currency, date, amountBase } }: { record: Invoice | Payment }): ReactNode {
  const { t } = useTranslation();
  const { company, canAdminister } = useCompany();
  const { baseCurrency } = company;

  if (currency === baseCurrency) return null;
  if (amountBase !== null) {
    return (
      <DetailLine label={t('bookkeeping.amountIn', { currency: baseCurrency })}>
        {formatMoney(amountBase, baseCurrency)}
      </DetailLine>
    );
  }

  const openRateForm = (): void => router.push({ pathname: '/settings/rate', params: { currency, date } });
  return (
    <Notice
      tone="warning"
      icon="globe"
      message={t('bookkeeping.unconverted', { currency, date: formatCalendarDate(date) })}
      action={canAdminister ? { label: t('rates.add'), onPress: openRateForm } : undefined}
    />
  );
}
