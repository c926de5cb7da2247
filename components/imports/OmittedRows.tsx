import { isRejectedRow, type ImportPreview, type OmissionCause, type OmittedRow } from '@chukta/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { shareCsv } from '@/components/reports/share-csv';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useAction } from '@/hooks/use-action';

import { ExpandableList } from './ExpandableList';

export function OmittedRows({
  preview: { omittedRows, rejectedRowCount, skippedCountsByCause },
}: {
  preview: ImportPreview;
}): ReactNode {
  const { t } = useTranslation();
  const skippedCounts = Object.entries(skippedCountsByCause) as [OmissionCause, number][];
  const describeCause = ({ cause, column, value }: OmittedRow): string =>
    t(`imports.causes.${cause}`, { column, value });

  const downloadRows = useAction(() =>
    shareCsv(t('imports.omittedRowsFile'), [
      Object.values(t('imports.omittedColumns', { returnObjects: true })),
      ...omittedRows.map((row) => [row.rowNumber ?? '', row.excerpt, describeCause(row)]),
    ]),
  );
  if (omittedRows.length === 0) return null;

  return (
    <>
      {rejectedRowCount > 0 && (
        <>
          <SectionHeading title={t('imports.rejectedTitle')} />
          <ExpandableList
            items={omittedRows.filter(isRejectedRow)}
            renderItem={(row, index) => (
              <ListRow
                key={index}
                title={row.excerpt}
                subtitle={describeCause(row)}
                trailing={row.rowNumber !== null && <Badge label={t('imports.row', { rowNumber: row.rowNumber })} />}
              />
            )}
          />
        </>
      )}
      {skippedCounts.length > 0 && (
        <>
          <SectionHeading title={t('imports.skippedTitle')} />
          <RowCard>
            {skippedCounts.map(([cause, count]) => (
              <ListRow key={cause} title={t(`imports.causes.${cause}`)} trailing={<Badge label={String(count)} />} />
            ))}
          </RowCard>
        </>
      )}
      <Button variant="soft" icon="download" label={t('imports.downloadRows')} onPress={downloadRows.start} />
    </>
  );
}
