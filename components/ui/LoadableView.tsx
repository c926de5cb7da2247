import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Loadable } from '@/db/loadable';
import { useAction } from '@/hooks/use-action';

import { Button } from './Button';
import { Skeleton, SkeletonRows } from './Skeleton';
import { StatusView } from './StatusView';

interface LoadableViewProps<T> {
  source: Loadable<T>;
  errorTitle: string;
  /** Placeholder shapes in the layout of the content; rows by default. */
  skeleton?: ReactNode;
  children: (data: T) => ReactNode;
}

/** The one way to show a read: its data when there is any, or else an error with a retry, or else a skeleton. */
export function LoadableView<T>({
  source,
  errorTitle,
  skeleton = <SkeletonRows />,
  children,
}: LoadableViewProps<T>): ReactNode {
  const { t } = useTranslation();
  const retry = useAction(source.refresh);

  if (source.data !== undefined) return children(source.data);
  if (!source.hasFailed) return <Skeleton>{skeleton}</Skeleton>;
  return (
    <StatusView icon="cloud-off" tone="danger" title={errorTitle} message={t('common.loadFailedHint')}>
      <Button
        variant="soft"
        icon="refresh-cw"
        label={t('common.tryAgain')}
        onPress={retry.start}
        isLoading={retry.isRunning}
      />
    </StatusView>
  );
}
