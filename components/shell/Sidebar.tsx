import { router, usePathname, type Href } from 'expo-router';
import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { Logo } from '@/components/ui/Logo';
import { dismissScreens } from '@/components/ui/navigation';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import { CompanyScopeContext } from '@/db/company-scope';
import { useIsWideLayout } from '@/hooks/use-layout';
import { createStyles } from '@/hooks/use-theme';

import { TABS } from './tabs';

function openTab(href: Href): void {
  dismissScreens();
  router.navigate(href);
}

/** The navigation of a wide window, beside every screen inside a company. */
export function Sidebar(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const company = useContext(CompanyScopeContext);
  const section = usePathname().split('/')[1];
  if (!isWide || !company) return null;

  return (
    <Column role="navigation" gap="xs" style={[styles.sidebar, { paddingTop: insets.top }]}>
      <Row gap="md" style={styles.brand}>
        <Logo />
        <Text variant="title">{t('common.appName')}</Text>
      </Row>
      {TABS.map(({ name, href, icon }) => {
        const isCurrent = href === `/${section}`;
        const color = isCurrent ? 'primary' : 'textSecondary';
        const label = t(`shell.tabs.${name}`);
        return (
          <Touchable
            key={name}
            label={label}
            aria-current={isCurrent && 'page'}
            onPress={() => openTab(href)}
            style={[styles.item, isCurrent && styles.currentItem]}
          >
            <Row gap="md">
              <Icon name={icon} color={color} />
              <Text weight={isCurrent ? 'semibold' : 'medium'} color={color}>
                {label}
              </Text>
            </Row>
          </Touchable>
        );
      })}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  sidebar: {
    width: 232,
    paddingHorizontal: SPACING.md,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  brand: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.lg },
  item: { paddingHorizontal: SPACING.md, borderRadius: RADIUS.tile },
  currentItem: { backgroundColor: colors.primarySoft },
}));
