import { formatMaskedNumber } from '@chukta/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BankForm } from '@/components/followups/BankForm';
import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { LoadableView } from '@/components/ui/LoadableView';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { StatusView } from '@/components/ui/StatusView';
import { useCompany } from '@/db/company-scope';
import { useBankDetail } from '@/db/message-setup';

export default function BankDetailsRoute(): ReactNode {
  const { t } = useTranslation();
  const { companyId, canAdminister } = useCompany();
  const source = useBankDetail(companyId);
  if (canAdminister && source.data !== undefined) return <BankForm bank={source.data} />;

  return (
    <Screen title={t('bank.title')} source={source}>
      <ScrollBody>
        <LoadableView source={source} errorTitle={t('bank.loadFailed')}>
          {(bank) =>
            bank ? (
              <RowCard>
                <ListRow icon="user" title={bank.accountName} subtitle={t('bank.accountName')} />
                <ListRow icon="lock" title={formatMaskedNumber(bank)} subtitle={t('bank.accountNumber')} />
                <ListRow icon="hash" title={bank.bankCode} subtitle={t('bank.bankCode')} />
                {bank.note && <ListRow icon="file-text" title={bank.note} subtitle={t('bank.note')} />}
              </RowCard>
            ) : (
              <StatusView icon="credit-card" title={t('bank.emptyTitle')} message={t('bank.emptyMessage')} />
            )
          }
        </LoadableView>
      </ScrollBody>
    </Screen>
  );
}
