import { shareFile } from '@/services/share-file';

import { formatCsv, type CsvRows } from './csv';

export function shareCsv(name: string, rows: CsvRows): Promise<void> {
  return shareFile({ name, extension: 'csv', content: formatCsv(rows) });
}
