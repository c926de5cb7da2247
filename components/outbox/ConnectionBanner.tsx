import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import { router, usePathname } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useOutboxItems } from '@/db/commands';
import type { Loadable } from '@/db/loadable';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useIsOnline } from '@/hooks/use-is-online';

import { isAwaitingConfirmation } from './cap-refusal';

/** A send that is over sooner does not shift the screen with a banner. */
const SLOW_SEND_MS = 3000;

/** Says when the screen's data is old, or changes are waiting or have failed. */
export function ConnectionBanner({ source }: { source?: Loadable<unknown> }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isOutboxOpen = usePathname() === '/pending-changes';
  const allItems = useOutboxItems();
  const items = isOutboxOpen ? [] : allItems;
  const failedCount = items.filter(({ failure }) => failure).length;
  const needsConfirmation = failedCount > 0 && items.filter(isAwaitingConfirmation).length === failedCount;
  const isSendSlow = useDebouncedValue(items.length > 0, SLOW_SEND_MS) && items.length > 0;
  const hasOldData = source?.hasFailed && source.data !== undefined;
  if (isOnline && !hasOldData && failedCount === 0 && !isSendSlow) return null;

  const label =
    failedCount > 0
      ? t(needsConfirmation ? 'outbox.confirmCount' : 'outbox.failedCount', { count: failedCount })
      : t('outbox.queuedCount', { count: items.length });
  const action = items.length > 0 ? { label, onPress: () => router.push('/pending-changes') } : undefined;

  if (hasOldData || !isOnline) {
    const message = hasOldData
      ? t(isOnline ? 'outbox.refreshFailedSince' : 'outbox.offlineSince', {
          time: formatUpdateTime(t, source.updatedAt),
        })
      : t('outbox.offline');
    return (
      <Notice isBanner tone="warning" icon={isOnline ? 'cloud-off' : 'wifi-off'} message={message} action={action} />
    );
  }
  if (needsConfirmation)
    return <Notice isBanner tone="warning" icon="pause" message={t('outbox.someAwaitConfirmation')} action={action} />;
  if (failedCount > 0)
    return <Notice isBanner tone="danger" icon="alert-circle" message={t('outbox.someFailed')} action={action} />;
  return <Notice isBanner icon="upload-cloud" message={t('outbox.sending')} action={action} />;
}

function formatUpdateTime(t: TFunction, updatedAt: number): string {
  return format(updatedAt, isToday(updatedAt) ? t('formats.time') : t('formats.dayAndTime'));
}
