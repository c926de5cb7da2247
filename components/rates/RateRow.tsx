import { formatCalendarDate, getCurrencyPrefix, type ExchangeRate } from '@chukta/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getPendingBadge } from '@/components/records/pending-badge';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { useCompany } from '@/db/company-scope';
import type { WithPending } from '@/db/pending';

export function RateRow({ currency, date, rate, isPending }: WithPending<ExchangeRate>): ReactNode {
  const { t } = useTranslation();
  const { baseCurrency } = useCompany().company;
  const badge = isPending ? getPendingBadge(t) : undefined;

  return (
    <ListRow
      icon="globe"
      title={t('rates.equation', { currency, value: `${getCurrencyPrefix(baseCurrency)}${rate}` })}
      subtitle={formatCalendarDate(date)}
      trailing={badge && <Badge {...badge} />}
      trailingLabel={badge?.label}
      onPress={() => router.push({ pathname: '/settings/rate', params: { currency, date, rate } })}
    />
  );
}
