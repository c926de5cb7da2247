import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { RowCard } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { MIN_TOUCH_SIZE } from '@/constants/theme';
import { useCompany } from '@/db/company-scope';
import { useAction } from '@/hooks/use-action';
import { useColors } from '@/hooks/use-theme';
import { shareFile } from '@/services/share-file';

import { formatCsv, type CsvRows } from './csv';

export interface ExportTable {
  /** Also starts the file's name. */
  title: string;
  loadRows: () => CsvRows | Promise<CsvRows>;
}

/** Exports a report's table as CSV. With several tables it first asks which. */
export function ExportButton({ tables }: { tables: ExportTable[] }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { company } = useCompany();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const exportTable = useAction(async ({ title, loadRows }: ExportTable) => {
    setIsSheetOpen(false);
    await shareFile({ name: `${title} - ${company.name}`, extension: 'csv', content: formatCsv(await loadRows()) });
  });

  const [firstTable] = tables;
  if (!firstTable) return null;
  if (exportTable.isRunning) {
    return <ActivityIndicator aria-label={t('reports.exporting')} color={colors.primary} style={styles.spinner} />;
  }

  return (
    <>
      <IconButton
        icon="share"
        label={t('reports.export')}
        onPress={() => (tables.length === 1 ? exportTable.start(firstTable) : setIsSheetOpen(true))}
      />
      {isSheetOpen && (
        <Sheet title={t('reports.export')} onClose={() => setIsSheetOpen(false)}>
          <RowCard>
            {tables.map((table) => (
              <ListRow
                key={table.title}
                icon="file-text"
                title={table.title}
                onPress={() => exportTable.start(table)}
              />
            ))}
          </RowCard>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  spinner: { width: MIN_TOUCH_SIZE },
});
