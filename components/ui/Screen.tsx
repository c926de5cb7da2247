import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenBanners } from '@/components/shell/ScreenBanners';
import { Sidebar } from '@/components/shell/Sidebar';
import { SPACING } from '@/constants/theme';
import type { Loadable } from '@/db/loadable';
import { useContentColumn, useIsTabScreen, useTabBarHeight } from '@/hooks/use-layout';
import { usePageTitle } from '@/hooks/use-page-title';
import { useScreenFocus } from '@/hooks/use-screen-focus';
import { createStyles } from '@/hooks/use-theme';

import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { Column } from './Stack';

export interface ScreenProps extends PropsWithChildren<ScreenHeaderProps> {
  /** The screen's main read. When it cannot be refreshed, a banner says how old it is. */
  source?: Loadable<unknown>;
  /** Buttons fixed at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Gives the body the header's color, for a screen without cards. */
  isPlain?: boolean;
  /** Names the browser's tab when the header has no `title`. */
  pageTitle?: string;
}

/** The frame of every screen. Its child is a `ScrollBody` or a `PagedList`. */
export function Screen({ source, footer, isPlain, pageTitle, children, ...headerProps }: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const contentColumn = useContentColumn();
  const tabBarHeight = useTabBarHeight();
  const isTab = useIsTabScreen();
  const bottomInset = isTab ? 0 : insets.bottom;
  const screenRef = useScreenFocus();
  usePageTitle(pageTitle ?? headerProps.title);

  return (
    <View
      ref={screenRef}
      style={[styles.screen, isPlain && styles.plain, { paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <Sidebar />
      <Column role="main" tabIndex={-1} isFlexible style={styles.main}>
        <ScreenHeader hasBackButton={!isTab} {...headerProps} />
        <ScreenBanners source={source} />
        <Column isFlexible style={!footer && { paddingBottom: bottomInset }}>
          {children}
        </Column>
        {Boolean(footer) && (
          <KeyboardStickyView
            offset={{ opened: tabBarHeight ?? bottomInset }}
            style={[styles.footer, { paddingBottom: bottomInset }]}
          >
            <Column gap="sm" style={[contentColumn, styles.footerContent]}>
              {footer}
            </Column>
          </KeyboardStickyView>
        )}
      </Column>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  main: { outlineStyle: 'solid', outlineWidth: 0 },
  plain: { backgroundColor: colors.surface },
  footer: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  footerContent: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
}));
