import { Children, Fragment, isValidElement, type ComponentProps, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { createStyles } from '@/hooks/use-theme';

import { useGridCellStyle } from './CardGrid';
import { Column } from './Stack';

export function Card({ style, ...props }: ComponentProps<typeof Column>): ReactNode {
  const styles = useStyles();
  return <Column style={[styles.card, styles.padded, useGridCellStyle(), style]} {...props} />;
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

/** A card of a few rows with a line between them. A list that can grow takes `PagedList`. */
export function RowCard({ children }: PropsWithChildren): ReactNode {
  return (
    <View style={useStyles().card}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  padded: { padding: SPACING.lg },
  divider: { height: 1, backgroundColor: colors.border },
}));
