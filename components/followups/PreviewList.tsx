import type { FollowupPreview } from '@chukta/core';
import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CHANNEL_ICONS } from '@/components/reminders/channel-icons';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { PagedList } from '@/components/ui/PagedList';
import { StatusView } from '@/components/ui/StatusView';
import { mapLoadable, toPagedLoadable, type Loadable } from '@/db/loadable';
import { useTemplates } from '@/db/template';

type PreviewRow = ComponentProps<typeof ListRow> & { id: string; customerId: string };

export function PreviewList({
  preview,
  showsHolds,
}: {
  preview: Loadable<FollowupPreview>;
  showsHolds: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const templates = useTemplates().data;

  function listMessageRows({ messages }: FollowupPreview): PreviewRow[] {
    return messages.map((message, index) => {
      const templateName = templates?.find(({ id }) => id === message.templateId)?.name;
      const lines = [
        `${message.amountText} · ${message.invoiceCount === 1 ? message.invoiceText : t('common.invoices', { count: message.invoiceCount })}`,
        compact([t(`reminders.channels.${message.channel}`), templateName]).join(' · '),
        message.isOverCap && t('followups.overCap'),
      ];
      return {
        id: String(index),
        customerId: message.customerId,
        icon: message.isOverCap ? 'skip-forward' : CHANNEL_ICONS[message.channel],
        tone: message.isOverCap ? 'neutral' : 'primary',
        title: message.customerName,
        subtitle: compact(lines).join('\n'),
      };
    });
  }

  function listHoldRows({ holds }: FollowupPreview): PreviewRow[] {
    return holds.map(({ customerId, customerName, hold }) => ({
      id: customerId,
      customerId,
      icon: 'pause',
      tone: 'warning',
      title: customerName,
      subtitle: t(`followups.holds.${hold}`),
    }));
  }

  const rows = mapLoadable(preview, showsHolds ? listHoldRows : listMessageRows);
  const emptyKey = showsHolds ? 'noHolds' : 'noMessages';

  return (
    <PagedList
      source={toPagedLoadable(rows)}
      errorTitle={t('followups.previewFailed')}
      header={preview.data?.isTruncated && <Notice message={t('followups.truncated')} />}
      emptyView={
        <StatusView icon="check" title={t(`followups.${emptyKey}Title`)} message={t(`followups.${emptyKey}Hint`)} />
      }
      renderRow={(row) => <ListRow {...row} onPress={() => router.push(`/customers/${row.customerId}`)} />}
    />
  );
}
