import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PagedLoadable } from '@/db/loadable';

import { Button } from './Button';

/** Loads the next page of `source`, when there is one. */
export function ShowMoreButton({ source }: { source: PagedLoadable<unknown> }): ReactNode {
  const { t } = useTranslation();
  if (!source.hasNextPage) return null;
  return (
    <Button
      variant="plain"
      label={t('common.showMore')}
      onPress={source.loadNextPage}
      isLoading={source.isLoadingNextPage}
    />
  );
}
