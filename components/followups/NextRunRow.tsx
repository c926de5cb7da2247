import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useCompany } from '@/db/company-scope';
import { useFollowupPreview, useNextRunAt } from '@/db/followup';

import { describeRunTime } from './followup-text';

export function NextRunRow(): ReactNode {
  const { t } = useTranslation();
  const title = describeRunTime(t, useNextRunAt(), useCompany());
  const preview = useFollowupPreview().data;
  const subtitle = preview
    ? t('followups.runSummary', {
        count: preview.messageCount,
        customers: t('common.customers', { count: preview.customerCount }),
      })
    : t('followups.runHint');

  return <ListRow icon="send" title={title} subtitle={subtitle} onPress={() => router.push('/follow-ups/preview')} />;
}
