import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Row } from './Stack';
import { Text } from './Text';

interface StatCardProps {
  value: string;
  label: string;
  icon: IconName;
}

/** Belongs in a wrapping `Row`: two share a line while their figures fit. */
export function StatCard({ value, label, icon }: StatCardProps): ReactNode {
  return (
    <Card gap="xs" accessible style={styles.card}>
      <Row gap="sm" justify="space-between">
        <Text variant="title">{value}</Text>
        <IconTile icon={icon} size={28} />
      </Row>
      <Text variant="secondary" color="textSecondary">
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, minWidth: '46%', padding: 14 },
});
