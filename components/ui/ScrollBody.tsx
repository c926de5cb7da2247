import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, type ViewStyle } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useContentColumn } from '@/hooks/use-layout';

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
      contentContainerStyle={useScrollContentStyle()}
    >
      {children}
    </ScrollView>
  );
}

export function useScrollContentStyle(): ViewStyle {
  return { ...useContentColumn(), flexGrow: 1, gap: SPACING.md, padding: SPACING.lg };
}
