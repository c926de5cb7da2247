import { Children, createContext, useContext, type PropsWithChildren, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { useIsWideLayout } from '@/hooks/use-layout';

import { Row } from './Stack';

const CELL_STYLE: ViewStyle = { flexGrow: 1, justifyContent: 'center' };
const CellStyleContext = createContext<ViewStyle | null>(null);

/** Puts its children side by side in a wide window, with widths in the ratio of `weights`, and otherwise adds nothing. */
export function CardGrid({ weights, children }: PropsWithChildren<{ weights: number[] }>): ReactNode {
  if (!useIsWideLayout()) return children;
  return (
    <CellStyleContext value={CELL_STYLE}>
      <Row gap="md" align="stretch">
        {Children.toArray(children).map((child, index) => (
          <View key={index} style={{ flex: weights[index] }}>
            {child}
          </View>
        ))}
      </Row>
    </CellStyleContext>
  );
}

/** Returns the style with which a card fills its cell of a `CardGrid`; null outside one. */
export function useGridCellStyle(): ViewStyle | null {
  return useContext(CellStyleContext);
}
