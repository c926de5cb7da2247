import { formatMoney, type Customer, type Worklist } from '@chukta/core';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { LoadableView } from '@/components/ui/LoadableView';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { Column, Row } from '@/components/ui/Stack';
import { StatusView } from '@/components/ui/StatusView';
import { Text } from '@/components/ui/Text';
import { useRefreshControl } from '@/components/ui/use-refresh-control';
import { SPACING } from '@/constants/theme';
import { useCompany } from '@/db/company-scope';
import type { LoadableWorklist } from '@/db/worklist';
import { useContentColumn } from '@/hooks/use-layout';

import { WorklistCard } from './WorklistCard';

const SKELETON_HEIGHTS = [68, 114, 114, 114];

interface WorklistBodyProps {
  worklist: LoadableWorklist;
  onDialed: (customer: Customer) => void;
  onRemind: (customer: Customer) => void;
}

export function WorklistBody({ worklist, onDialed, onRemind }: WorklistBodyProps): ReactNode {
  const { t } = useTranslation();
  const contentColumn = useContentColumn();
  const refreshControl = useRefreshControl(worklist.refresh);

  if (!worklist.data || (worklist.data.entries.length === 0 && !worklist.isTruncated)) {
    return (
      <ScrollBody onRefresh={worklist.refresh}>
        <LoadableView
          source={worklist}
          errorTitle={t('chasing.loadFailed')}
          skeleton={SKELETON_HEIGHTS.map((height, index) => (
            <SkeletonBlock key={index} height={height} />
          ))}
        >
          {(data) => <EmptyWorklist {...data} />}
        </LoadableView>
      </ScrollBody>
    );
  }

  return (
    <Column isFlexible style={contentColumn}>
      <FlashList
        data={worklist.data.entries}
        keyExtractor={({ customer }) => customer.id}
        renderItem={({ item }) => (
          <WorklistCard
            entry={item}
            onDialed={() => onDialed(item.customer)}
            onRemind={() => onRemind(item.customer)}
          />
        )}
        ListHeaderComponent={<ProgressCard {...worklist.data} />}
        ListFooterComponent={worklist.isTruncated ? <TruncationFooter worklist={worklist} /> : null}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
    </Column>
  );
}

function ProgressCard({ entries, doneCount, remainingAmount }: Worklist): ReactNode {
  const { t } = useTranslation();
  const { baseCurrency } = useCompany().company;
  const total = doneCount + entries.length;
  const label = t('chasing.progress', { done: doneCount, total });
  return (
    <Card gap="sm">
      <Row canWrap justify="space-between">
        <Text weight="semibold">{label}</Text>
        {remainingAmount > 0 && (
          <Text variant="secondary" color="textSecondary">
            {t('chasing.remaining', { amount: formatMoney(remainingAmount, baseCurrency) })}
          </Text>
        )}
      </Row>
      <ProgressBar label={label} percent={Math.round((100 * doneCount) / Math.max(total, 1))} />
    </Card>
  );
}

function EmptyWorklist(worklist: Worklist): ReactNode {
  const { t } = useTranslation();
  const state = worklist.doneCount > 0 ? 'done' : 'empty';
  return (
    <>
      {state === 'done' && <ProgressCard {...worklist} />}
      <StatusView icon="check" title={t(`chasing.${state}Title`)} message={t(`chasing.${state}Message`)}>
        <Button variant="soft" label={t('reminders.openOverdue')} onPress={() => router.dismissTo('/overdue')} />
      </StatusView>
    </>
  );
}

function TruncationFooter({ worklist }: { worklist: LoadableWorklist }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column style={styles.footer}>
      <Text variant="secondary" color="textSecondary" align="center">
        {t('chasing.truncated')}
      </Text>
      <Button
        variant="plain"
        label={t('common.showMore')}
        onPress={worklist.extendList}
        isLoading={worklist.isExtending}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg },
  footer: { paddingTop: SPACING.lg },
});
