import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from 'expo-router/js-tabs';
import { useContext, useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import { useIsWideLayout } from '@/hooks/use-layout';
import { createStyles } from '@/hooks/use-theme';

import { TABS } from './tabs';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useIsWideLayout();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);

  // The tabs mount after their route's guards, by when the router has dropped the tab from the browser's address.
  // Any change of the navigation state makes it write the address again.
  const restoreAddress = useEffectEvent(() => navigation.setParams({}));
  useEffect(() => restoreAddress(), []);

  if (isWide) return null;
  return (
    <View
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      <Row role="tablist">
        {TABS.map(({ name, icon }) => {
          const isSelected = state.routes[state.index]?.name === name;
          const color = isSelected ? 'primary' : 'textSecondary';
          const label = t(`shell.tabs.${name}`);
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isSelected}
              label={label}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <View style={[styles.iconPill, isSelected && styles.selectedIconPill]}>
                <Icon name={icon} size={22} color={color} />
              </View>
              <Text
                variant="caption"
                weight={isSelected ? 'semibold' : 'medium'}
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.1}
                style={styles.label}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING.sm },
  iconPill: { overflow: 'hidden', paddingHorizontal: SPACING.lg, paddingVertical: 3, borderRadius: RADIUS.pill },
  selectedIconPill: { backgroundColor: colors.primarySoft },
  label: { fontSize: 11 },
}));
