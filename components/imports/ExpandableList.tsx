import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';

const INITIAL_ROW_COUNT = 5;
const ADDED_ROW_COUNT = 25;

interface ExpandableListProps<Item> {
  header?: ReactNode;
  items: Item[];
  renderItem: (item: Item, index: number) => ReactNode;
}

/** A card that shows the first of `items` and more on request. */
export function ExpandableList<Item>({ header, items, renderItem }: ExpandableListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  return (
    <RowCard>
      {header}
      {items.slice(0, rowCount).map(renderItem)}
      {items.length > rowCount && (
        <Button variant="plain" label={t('common.showMore')} onPress={() => setRowCount(rowCount + ADDED_ROW_COUNT)} />
      )}
    </RowCard>
  );
}
