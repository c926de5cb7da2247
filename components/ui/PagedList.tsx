import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import type { PagedLoadable } from '@/db/loadable';
import { useContentColumn } from '@/hooks/use-layout';
import { createStyles } from '@/hooks/use-theme';

import { LoadableView } from './LoadableView';
import { ScrollBody } from './ScrollBody';
import { ShowMoreButton } from './ShowMoreButton';
import { Column } from './Stack';
import { useRefreshControl } from './use-refresh-control';

interface PagedListProps<T> {
  source: PagedLoadable<T>;
  renderRow: (item: T) => ReactNode;
  errorTitle: string;
  /** A `StatusView` for a list without rows. */
  emptyView: ReactNode;
  /** Scrolls with the rows, and shows in every state. */
  header?: ReactNode;
  /** Space after the last row, to clear a floating button. */
  bottomSpace?: number;
}

/** The body of a `Screen` that lists documents: virtualized, paged, with pull to refresh and every state. */
export function PagedList<T extends { id: string }>({
  source,
  renderRow,
  errorTitle,
  emptyView,
  header,
  bottomSpace = 0,
}: PagedListProps<T>): ReactNode {
  const contentColumn = useContentColumn();
  const styles = useStyles();
  const refreshControl = useRefreshControl(source.refresh);
  const items = source.data ?? [];

  if (items.length === 0) {
    return (
      <ScrollBody onRefresh={source.refresh}>
        {header}
        <LoadableView source={source} errorTitle={errorTitle}>
          {() => emptyView}
        </LoadableView>
      </ScrollBody>
    );
  }

  return (
    <Column isFlexible style={contentColumn}>
      <FlashList
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <View style={[styles.row, index === 0 && styles.firstRow, index === items.length - 1 && styles.lastRow]}>
            {renderRow(item)}
          </View>
        )}
        ListHeaderComponent={
          header ? (
            <Column gap="md" style={styles.header}>
              {header}
            </Column>
          ) : null
        }
        ListFooterComponent={
          <View style={{ paddingBottom: bottomSpace }}>
            <ShowMoreButton source={source} />
          </View>
        }
        onEndReached={source.loadNextPage}
        onEndReachedThreshold={1}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  content: { padding: SPACING.lg },
  header: { marginBottom: SPACING.md },
  row: {
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstRow: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastRow: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
}));
