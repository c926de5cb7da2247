import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useIsWideLayout } from '@/hooks/use-layout';

const TILES = [
  { name: 'forecast', icon: 'trending-up' },
  { name: 'ageing', icon: 'layers' },
  { name: 'ledger', icon: 'book-open' },
  { name: 'health', icon: 'heart' },
  { name: 'collections', icon: 'activity' },
  { name: 'reminders', icon: 'send' },
  { name: 'projection', icon: 'calendar' },
] as const;

export function ReportTiles(): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  return (
    <Row gap="md" align="stretch" canWrap>
      {TILES.map(({ name, icon }) => (
        <Touchable
          key={name}
          label={`${t(`reports.${name}.title`)}, ${t(`reports.${name}.hint`)}`}
          onPress={() => router.push(`/reports/${name}`)}
          style={[styles.tile, isWide && styles.wideTile]}
        >
          <Card gap="sm" style={styles.card}>
            <IconTile icon={icon} />
            <Column gap="xs">
              <Text weight="semibold">{t(`reports.${name}.title`)}</Text>
              <Text variant="caption" color="textSecondary">
                {t(`reports.${name}.hint`)}
              </Text>
            </Column>
          </Card>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%' },
  wideTile: { flexBasis: '22%' },
  card: { flexGrow: 1, padding: 14 },
});
