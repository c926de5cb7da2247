import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/components/ui/tone';
import { Touchable } from '@/components/ui/Touchable';
import { AMOUNT_COLUMN_WIDTH, SPACING } from '@/constants/theme';
import { useIsTableLayout } from '@/hooks/use-layout';

import { getPendingBadge } from './pending-badge';

interface AmountRowProps {
  title: string;
  subtitle: string;
  amountText: string;
  amountColor?: ColorName;
  /** Shows under the amount, unless a badge does. */
  note?: string;
  badge?: BadgeProps;
  /** Replaces `badge` and `note` with the Pending badge. */
  isPending?: boolean;
  /** Marks an amount that has no exchange rate. */
  unconvertedText?: string | false;
  leading?: ReactNode;
  onPress?: () => void;
}

/** A list row with an amount. The amount moves under the title when both do not fit on a line. */
export function AmountRow({
  title,
  subtitle,
  amountText,
  note,
  unconvertedText,
  onPress,
  ...props
}: AmountRowProps): ReactNode {
  const { t } = useTranslation();
  const isTable = useIsTableLayout();
  const badge = props.isPending ? getPendingBadge(t) : props.badge;

  const titleCell = (
    <Text weight="semibold" numberOfLines={2} style={styles.start}>
      {title}
    </Text>
  );
  const subtitleCell = (
    <Text variant="secondary" color="textSecondary" numberOfLines={2} style={styles.subtitle}>
      {subtitle}
    </Text>
  );
  const amountCell = (
    <Text weight="semibold" color={props.amountColor} isTabular>
      {amountText}
    </Text>
  );
  const noteCell = badge ? (
    <Badge {...badge} />
  ) : (
    Boolean(note) && (
      <Text variant="secondary" color="textSecondary" isTabular>
        {note}
      </Text>
    )
  );
  const unconvertedCell = Boolean(unconvertedText) && (
    <Text variant="secondary" color="warning">
      {unconvertedText}
    </Text>
  );

  const content = (
    <Row gap="md" style={styles.row}>
      {props.leading}
      {isTable ? (
        <>
          <Row isFlexible canWrap style={styles.line}>
            <Row style={styles.textColumn}>{titleCell}</Row>
            <Row style={styles.textColumn}>{subtitleCell}</Row>
          </Row>
          <Row style={styles.noteColumn}>{noteCell}</Row>
          <Column align="flex-end" style={styles.amountColumn}>
            {amountCell}
            {unconvertedCell}
          </Column>
        </>
      ) : (
        <Column isFlexible gap="xs">
          <Row canWrap align="flex-start" style={styles.line}>
            {titleCell}
            {amountCell}
          </Row>
          <Row canWrap style={styles.line}>
            {subtitleCell}
            {noteCell}
          </Row>
          {unconvertedCell}
        </Column>
      )}
    </Row>
  );

  if (!onPress) return content;
  return (
    <Touchable
      label={compact([title, amountText, subtitle, badge?.label ?? note, unconvertedText]).join(', ')}
      onPress={onPress}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  line: { columnGap: SPACING.sm, rowGap: 2 },
  start: { flexGrow: 1, flexBasis: 92 },
  subtitle: { flexGrow: 1 },
  textColumn: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
  noteColumn: { minWidth: 96 },
  amountColumn: { minWidth: AMOUNT_COLUMN_WIDTH },
});
