import { router, usePathname, type Href } from 'expo-router';
import type { ReactNode } from 'react';

import { Icon, type IconName } from '@/components/ui/Icon';
import { dismissScreens } from '@/components/ui/navigation';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import { createStyles } from '@/hooks/use-theme';

export function SidebarLink({ href, icon, label }: { href: Href; icon: IconName; label: string }): ReactNode {
  const styles = useStyles();
  const isCurrent = href === `/${usePathname().split('/')[1]}`;
  const color = isCurrent ? 'primary' : 'textSecondary';

  function openSection(): void {
    dismissScreens();
    router.navigate(href);
  }

  return (
    <Touchable
      label={label}
      aria-current={isCurrent && 'page'}
      onPress={openSection}
      style={[styles.link, isCurrent && styles.currentLink]}
    >
      <Row gap="md">
        <Icon name={icon} color={color} />
        <Text weight={isCurrent ? 'semibold' : 'medium'} color={color}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  link: { paddingHorizontal: SPACING.md, borderRadius: RADIUS.tile },
  currentLink: { backgroundColor: colors.primarySoft },
}));
