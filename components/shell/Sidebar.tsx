import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Logo } from '@/components/ui/Logo';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { CompanyScopeContext } from '@/db/company-scope';
import { useIsWideLayout } from '@/hooks/use-layout';
import { createStyles } from '@/hooks/use-theme';

import { SidebarLink } from './SidebarLink';
import { TABS } from './tabs';

/** The navigation of a wide window, beside every screen inside a company. */
export function Sidebar(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const company = useContext(CompanyScopeContext);
  if (!isWide || !company) return null;

  return (
    <Column
      role="navigation"
      gap="xs"
      style={[styles.sidebar, { paddingTop: insets.top, paddingBottom: insets.bottom + SPACING.md }]}
    >
      <Row gap="md" style={styles.brand}>
        <Logo />
        <Text variant="title">{t('common.appName')}</Text>
      </Row>
      <Column isFlexible gap="xs">
        {TABS.map(({ name, href, icon }) => (
          <SidebarLink key={name} href={href} icon={icon} label={t(`shell.tabs.${name}`)} />
        ))}
      </Column>
      <SidebarLink href="/settings" icon="settings" label={t('settings.title')} />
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
}));
