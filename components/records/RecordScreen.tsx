import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { LoadableView } from '@/components/ui/LoadableView';
import { navigateBack } from '@/components/ui/navigation';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SkeletonBlock, SkeletonRows } from '@/components/ui/Skeleton';
import { StatusView } from '@/components/ui/StatusView';
import type { Loadable } from '@/db/loadable';

const TITLE_KEYS = {
  customers: 'customers.detailTitle',
  invoices: 'invoices.title',
  payments: 'payments.kinds.Receipt',
} as const;

interface RecordScreenProps<T> {
  collection: keyof typeof TITLE_KEYS;
  source: Loadable<T | null>;
  /** Returns the whole screen. */
  children: (record: T) => ReactNode;
}

/** Stands in for a record's screen while the record is loading, cannot be read or does not exist. */
export function RecordScreen<T>({ collection, source, children }: RecordScreenProps<T>): ReactNode {
  const { t } = useTranslation();
  if (source.data) return children(source.data);

  return (
    <Screen title={t(TITLE_KEYS[collection])} source={source}>
      <ScrollBody onRefresh={source.refresh}>
        <LoadableView
          source={source}
          errorTitle={t(`${collection}.loadFailed`)}
          skeleton={
            <>
              <SkeletonBlock height={180} />
              <SkeletonRows rowCount={3} />
            </>
          }
        >
          {() => (
            <StatusView
              icon="search"
              tone="neutral"
              title={t(`${collection}.missingTitle`)}
              message={t('bookkeeping.missingMessage')}
            >
              <Button variant="soft" label={t('bookkeeping.goBack')} onPress={navigateBack} />
            </StatusView>
          )}
        </LoadableView>
      </ScrollBody>
    </Screen>
  );
}
