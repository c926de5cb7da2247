import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/theme';
import { useContentColumn } from '@/hooks/use-layout';
import { createStyles } from '@/hooks/use-theme';

import { IconButton } from './IconButton';
import { navigateBack } from './navigation';
import { Column, Row } from './Stack';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  /** Takes the position of `title` and `subtitle`. */
  titleView?: ReactNode;
  hasBackButton?: boolean;
  /** `IconButton`s. */
  actions?: ReactNode;
  /** Search and filters, which stay in view while the body scrolls. */
  toolbar?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  titleView,
  hasBackButton,
  actions,
  toolbar,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={[styles.header, Boolean(title ?? titleView) && styles.ruled, { paddingTop: useSafeAreaInsets().top }]}>
      <Column gap="sm" style={[useContentColumn(), styles.content]}>
        <Row gap="xs" style={[styles.titleRow, hasBackButton && styles.titleRowWithBack]}>
          {hasBackButton && <IconButton icon="arrow-left" label={t('common.back')} onPress={navigateBack} isPlain />}
          <Column isFlexible>
            {titleView}
            {Boolean(title) && (
              <Text variant="title" role="heading" numberOfLines={2}>
                {title}
              </Text>
            )}
            {Boolean(subtitle) && (
              <Text variant="secondary" color="textSecondary">
                {subtitle}
              </Text>
            )}
          </Column>
          {actions}
        </Row>
        {toolbar}
      </Column>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  header: { backgroundColor: colors.surface },
  ruled: { borderBottomWidth: 1, borderColor: colors.border },
  content: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  titleRow: { minHeight: 46 },
  titleRowWithBack: { marginLeft: -SPACING.md },
}));
