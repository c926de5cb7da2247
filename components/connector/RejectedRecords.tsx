import type { RejectedRecord } from '@chukta/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { describeReason, isErrorReason } from '@/locales/describe-error';

export function RejectedRecords({ records }: { records: RejectedRecord[] }): ReactNode {
  const { t } = useTranslation();
  const fieldLabels: Record<string, string> = t('connector.fields', { returnObjects: true });
  if (records.length === 0) return null;

  function describeRejection({ reason }: RejectedRecord): string {
    const [, field = '', cause = ''] = /^(\w+)\S*: (.*)$/.exec(reason) ?? [];
    const causeText = isErrorReason(cause) ? describeReason(cause) : t('connector.unreadableValue');
    return `${fieldLabels[field] ?? t('connector.fields.value')}: ${causeText}`;
  }

  return (
    <>
      <SectionHeading title={t('connector.rejectedTitle')} />
      <Notice tone="warning" icon="alert-triangle" message={t('connector.rejectedMessage')} />
      <RowCard>
        {records.map((record, index) => (
          <ListRow
            key={index}
            title={`${t(`connector.collections.${record.collection}`)} ${record.externalRef ?? ''}`}
            subtitle={describeRejection(record)}
          />
        ))}
      </RowCard>
    </>
  );
}
