import { formatCsv, type CsvRows } from '@/components/reports/csv';
import { shareFile } from '@/services/share-file';

export function shareCsv(name: string, rows: CsvRows): Promise<void> {
  return shareFile({ name, extension: 'csv', content: formatCsv(rows) });
}
