import type { PropsWithChildren, ReactNode } from 'react';

import { Column, Row } from '@/components/ui/Stack';
import { SPACING } from '@/constants/theme';
import { useIsWideLayout } from '@/hooks/use-layout';
import { createStyles } from '@/hooks/use-theme';

import { WelcomeHero } from './WelcomeHero';

const COLUMN_WIDTH = 452;
const COLUMN_HEIGHT = 560;

/** In a wide window, puts a screen in a column beside the illustration. */
export function SignedOutLayout({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const isWide = useIsWideLayout();

  return (
    <Row isFlexible align="stretch" style={styles.page}>
      {isWide && (
        <Column isFlexible style={styles.illustration}>
          <WelcomeHero />
        </Column>
      )}
      <Column isFlexible justify="center">
        <Column isFlexible style={[styles.column, isWide && styles.wideColumn]}>
          {children}
        </Column>
      </Column>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  page: { backgroundColor: colors.surface },
  illustration: { padding: SPACING.xl },
  column: { alignSelf: 'center', width: '100%', maxWidth: COLUMN_WIDTH },
  wideColumn: { maxHeight: COLUMN_HEIGHT },
}));
