import type { ReactNode } from 'react';

import type { EmptyMessageProps } from '@/components/records/DetailParts';
import { mapLoadable, toPagedLoadable, type Loadable, type PagedLoadable } from '@/db/loadable';

/** What one tab of Customer detail lists. */
export interface Section {
  rows: PagedLoadable<{ id: string; content: ReactNode }>;
  errorTitle: string;
  empty: EmptyMessageProps;
  /** Shows between the tabs and the rows. */
  toolbar?: ReactNode;
}

export function createSection<T extends { id: string }>(
  source: Loadable<T[]> | PagedLoadable<T>,
  renderRow: (item: T) => ReactNode,
  fields: Omit<Section, 'rows'>,
): Section {
  const rows = mapLoadable(source, (items) => items.map((item) => ({ id: item.id, content: renderRow(item) })));
  return { ...fields, rows: toPagedLoadable(rows) };
}
