import type { ForecastHorizon } from '@chukta/core';
import { clamp } from 'es-toolkit';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountRow } from '@/components/records/AmountRow';
import { Avatar } from '@/components/ui/Avatar';
import { RowCard } from '@/components/ui/Card';
import { SectionHeading } from '@/components/ui/SectionHeading';

import { Explanation } from './Explanation';
import { formatShortDate } from './labels';
import { openFigureRecords } from './navigation';
import { useMoneyFormats } from './use-money-formats';

interface ExpectedPaymentsProps {
  horizon: ForecastHorizon;
  /** False for a forecast by due dates. */
  hasProbabilities: boolean;
}

export function ExpectedPayments({ horizon, hasProbabilities }: ExpectedPaymentsProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useMoneyFormats();
  const { dayCount, endDate, largestPayments } = horizon;
  if (largestPayments.length === 0) {
    return <Explanation>{t('reports.forecast.noPayments', { date: formatShortDate(endDate) })}</Explanation>;
  }

  // Rounding must not present a payment as certain or impossible.
  const describeProbability = (probability: number): string =>
    t('reports.forecast.chance', { percent: clamp(Math.round(100 * probability), 1, 99) });

  return (
    <>
      <SectionHeading
        title={t('reports.forecast.largest')}
        link={{ label: t('reports.seeAll'), onPress: () => openFigureRecords({ type: 'forecast', dayCount }) }}
      />
      <RowCard>
        {largestPayments.map(({ invoiceId, customerName, balance, probability, date }) => (
          <AmountRow
            key={invoiceId}
            leading={<Avatar name={customerName} />}
            title={customerName}
            subtitle={t('reports.forecast.around', { date: formatShortDate(date) })}
            amountText={formatAmount(balance)}
            note={hasProbabilities ? describeProbability(probability) : undefined}
            onPress={() => router.push(`/invoices/${invoiceId}`)}
          />
        ))}
      </RowCard>
    </>
  );
}
