import type { DataSource } from '@/db/data-source';

import { assertIndexed } from './index-check';

export function withQueryIndexCheck(dataSource: DataSource): DataSource {
  return {
    ...dataSource,
    async listDocuments(query) {
      assertIndexed(query);
      return dataSource.listDocuments(query);
    },
    watchDocuments(query, observer) {
      assertIndexed(query);
      return dataSource.watchDocuments(query, observer);
    },
  };
}
