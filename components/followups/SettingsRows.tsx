import { formatMaskedNumber, listActiveSteps } from '@chukta/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useCompany } from '@/db/company-scope';
import { useFollowupSteps } from '@/db/followup';
import { useBankDetail, useChannelSetup } from '@/db/message-setup';

export function FollowupsRow(): ReactNode {
  const { t } = useTranslation();
  const steps = useFollowupSteps().data;
  const count = listActiveSteps(steps ?? [], useChannelSetup().channels).length;
  const subtitle = steps && (count > 0 ? t('followups.stepsOn', { count }) : t('followups.off'));
  return (
    <ListRow
      icon="repeat"
      title={t('followups.title')}
      subtitle={subtitle}
      onPress={() => router.push('/follow-ups')}
    />
  );
}

export function BankDetailsRow(): ReactNode {
  const { t } = useTranslation();
  const bank = useBankDetail(useCompany().companyId).data;
  const subtitle = bank === null ? t('bank.notAdded') : bank && `${formatMaskedNumber(bank)} · ${bank.bankCode}`;
  return (
    <ListRow
      icon="credit-card"
      title={t('bank.title')}
      subtitle={subtitle}
      onPress={() => router.push('/settings/bank')}
    />
  );
}
