import { Children, createContext, useContext, useState, type PropsWithChildren, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { useIsWideLayout } from '@/hooks/use-layout';

import { Row } from './Stack';

const CellWidthContext = createContext<number | null>(null);

/** Puts its children side by side in a wide window, with widths in the ratio of `weights`, and otherwise adds nothing. */
export function CardGrid({ weights, children }: PropsWithChildren<{ weights: number[] }>): ReactNode {
  if (!useIsWideLayout()) return children;
  return (
    <Row gap="md" align="stretch">
      {Children.toArray(children).map((child, index) => (
        <GridCell key={index} weight={weights[index]}>
          {child}
        </GridCell>
      ))}
    </Row>
  );
}

function GridCell({ weight, children }: PropsWithChildren<{ weight: number | undefined }>): ReactNode {
  const [width, setWidth] = useState(0);
  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)} style={{ flex: weight }}>
      <CellWidthContext value={width}>{children}</CellWidthContext>
    </View>
  );
}

/** Returns the width of the enclosing cell: 0 before its layout, and null outside a `CardGrid`. */
export function useGridCellWidth(): number | null {
  return useContext(CellWidthContext);
}

/** Returns the style with which a card fills its cell. */
export function useGridCellStyle(): ViewStyle | null {
  return useGridCellWidth() === null ? null : { flexGrow: 1, justifyContent: 'center' };
}
