import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/IconButton';
import { MIN_TOUCH_SIZE } from '@/constants/theme';
import { useCompany } from '@/db/company-scope';
import { useAction } from '@/hooks/use-action';
import { useColors } from '@/hooks/use-theme';

import type { CsvRows } from './csv';
import { shareCsv } from './share-csv';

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
    await shareCsv(`${title} - ${company.name}`, await loadRows());
  });
  const actions = tables.map((table): SheetAction => ({
    title: table.title,
    icon: 'file-text',
    onPress: () => exportTable.start(table),
  }));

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
        <ActionSheet title={t('reports.export')} actions={actions} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  spinner: { width: MIN_TOUCH_SIZE },
});
