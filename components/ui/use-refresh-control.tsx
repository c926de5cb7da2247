import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useAction } from '@/hooks/use-action';
import { useColors } from '@/hooks/use-theme';

export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const colors = useColors();
  const refresh = useAction(async () => onRefresh?.());
  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={refresh.isRunning}
      onRefresh={refresh.start}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
