import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { DisplayAmount } from '@/components/ui/DisplayAmount';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Notice } from '@/components/ui/Notice';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';

/** The main figure at the top of a record's card. */
export function HeadlineAmount({
  label,
  amountText,
  badge,
}: {
  label: string;
  amountText: string;
  badge?: BadgeProps;
}): ReactNode {
  return (
    <Row canWrap justify="space-between" style={styles.line}>
      <Column>
        <Text variant="secondary" color="textSecondary">
          {label}
        </Text>
        <DisplayAmount>{amountText}</DisplayAmount>
      </Column>
      {badge && <Badge {...badge} />}
    </Row>
  );
}

export function DetailLine({ label, children }: PropsWithChildren<{ label: string }>): ReactNode {
  return (
    <Row canWrap accessible justify="space-between" style={styles.line}>
      <Text color="textSecondary">{label}</Text>
      {typeof children === 'string' ? <Text weight="medium">{children}</Text> : children}
    </Row>
  );
}

export interface EmptyMessageProps {
  icon: IconName;
  message: string;
}

export function EmptyMessage({ icon, message }: EmptyMessageProps): ReactNode {
  return (
    <Row gap="md">
      <IconTile icon={icon} tone="neutral" />
      <Text color="textSecondary">{message}</Text>
    </Row>
  );
}

/** The empty state of one section of a screen. */
export function EmptySection(props: EmptyMessageProps): ReactNode {
  return (
    <Card>
      <EmptyMessage {...props} />
    </Card>
  );
}

export function PendingNotice(): ReactNode {
  const { t } = useTranslation();
  return <Notice icon="clock" message={t('bookkeeping.pendingNotice')} />;
}

const styles = StyleSheet.create({
  line: { columnGap: SPACING.md, rowGap: SPACING.xs },
});
