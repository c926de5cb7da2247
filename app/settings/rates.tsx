import { formatMoneyList, MAX_RATE_AGE_DAYS } from '@chukta/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RateRow } from '@/components/rates/RateRow';
import { PermissionGuard } from '@/components/shell/PermissionGuard';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { StatusView } from '@/components/ui/StatusView';
import { useCompany } from '@/db/company-scope';
import { toPagedLoadable } from '@/db/loadable';
import { useMissingRate, useRates } from '@/db/rates';
import { useOverview } from '@/db/summary';

export default function RatesRoute(): ReactNode {
  const { t } = useTranslation();
  const { baseCurrency } = useCompany().company;
  const rates = useRates();
  const missingRate = useMissingRate();
  const amounts = formatMoneyList(useOverview().data?.receivable.unconverted ?? {});
  const addMissingRate = missingRate && {
    label: t('rates.addMissing'),
    onPress: (): void => router.push({ pathname: '/settings/rate', params: missingRate }),
  };

  return (
    <PermissionGuard permission="administer">
      <Screen
        title={t('rates.title')}
        source={rates}
        footer={<Button icon="plus" label={t('rates.add')} onPress={() => router.push('/settings/rate')} />}
      >
        <PagedList
          source={toPagedLoadable(rates)}
          errorTitle={t('rates.loadFailed')}
          renderRow={(rate) => <RateRow {...rate} />}
          emptyView={
            <StatusView
              icon="globe"
              title={t('rates.emptyTitle')}
              message={t('rates.emptyMessage', { baseCurrency })}
            />
          }
          header={
            <>
              {amounts !== '' && (
                <Notice tone="warning" icon="globe" message={t('rates.missing', { amounts })} action={addMissingRate} />
              )}
              <Notice tone="neutral" message={t('rates.explanation', { days: MAX_RATE_AGE_DAYS })} />
            </>
          }
        />
      </Screen>
    </PermissionGuard>
  );
}
