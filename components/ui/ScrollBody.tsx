import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { MAX_CONTENT_WIDTH, SPACING } from '@/constants/theme';

import { useRefreshControl } from './use-refresh-control';

/** The scrolling content of a `Screen`. */
export function ScrollBody({
  onRefresh,
  children,
}: PropsWithChildren<{ onRefresh?: () => Promise<unknown> }>): ReactNode {
  return (
    <ScrollView
      refreshControl={useRefreshControl(onRefresh)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layoutStyles.contentColumn, layoutStyles.scrollContent]}
    >
      {children}
    </ScrollView>
  );
}

export const layoutStyles = StyleSheet.create({
  contentColumn: { alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  scrollContent: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg },
});
