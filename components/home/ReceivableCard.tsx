import { formatMoney } from '@chukta/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatUnassigned } from '@/components/customers/balance-text';
import { DisplayAmount } from '@/components/ui/DisplayAmount';
import { HeroCard } from '@/components/ui/HeroCard';
import { Text } from '@/components/ui/Text';
import { UnconvertedNote } from '@/components/ui/UnconvertedNote';
import { useCompany } from '@/db/company-scope';
import type { CompanyOverview } from '@/db/summary';

export function ReceivableCard({ overview: { receivable, totals } }: { overview: CompanyOverview }): ReactNode {
  const { t } = useTranslation();
  const { baseCurrency } = useCompany().company;
  const unallocatedText = formatUnassigned(totals, baseCurrency);

  return (
    <HeroCard accessible testID="receivable-card">
      <Text variant="secondary" color="onHero">
        {t('home.totalReceivable')}
      </Text>
      <DisplayAmount color="onHero">{formatMoney(receivable.amount, baseCurrency)}</DisplayAmount>
      <Text variant="secondary" color="onHero">
        {receivable.invoiceCount > 0
          ? `${t('home.openInvoices', { count: receivable.invoiceCount })} · ${t('common.customers', { count: totals.owingCustomerCount })}`
          : t('home.overdueAmount', { amount: formatMoney(0, baseCurrency) })}
      </Text>
      <UnconvertedNote amountsByCurrency={receivable.unconverted} color="onHero" />
      {unallocatedText !== '' && (
        <Text variant="secondary" color="onHero">
          {t('home.unallocated', { amount: unallocatedText })}
        </Text>
      )}
    </HeroCard>
  );
}
