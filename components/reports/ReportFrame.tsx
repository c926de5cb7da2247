import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadableView } from '@/components/ui/LoadableView';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SkeletonBlock, SkeletonRows } from '@/components/ui/Skeleton';
import type { Loadable } from '@/db/loadable';

import { ExportButton, type ExportTable } from './ExportButton';

interface ReportFrameProps<T> {
  title: string;
  source: Loadable<T>;
  /** Shows above the report in every state. */
  controls?: ReactNode;
  isEmpty: (data: T) => boolean;
  emptyView: ReactNode;
  listTables: (data: T) => ExportTable[];
  children: (data: T) => ReactNode;
}

/** The screen of a report without a paged list: its states, pull to refresh and export. */
export function ReportFrame<T>({
  title,
  source,
  controls,
  isEmpty,
  emptyView,
  listTables,
  children,
}: ReportFrameProps<T>): ReactNode {
  const { t } = useTranslation();
  const tables = source.data === undefined || isEmpty(source.data) ? [] : listTables(source.data);

  return (
    <Screen title={title} source={source} actions={<ExportButton tables={tables} />}>
      <ScrollBody onRefresh={source.refresh}>
        {controls}
        <LoadableView
          source={source}
          errorTitle={t('reports.loadFailed')}
          skeleton={
            <>
              <SkeletonBlock height={280} />
              <SkeletonRows rowCount={3} />
            </>
          }
        >
          {(data) => (isEmpty(data) ? emptyView : children(data))}
        </LoadableView>
      </ScrollBody>
    </Screen>
  );
}
