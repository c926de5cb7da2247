import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OutboxCard } from '@/components/outbox/OutboxCard';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { StatusView } from '@/components/ui/StatusView';
import { useOutboxItems } from '@/db/commands';

export default function PendingChangesRoute(): ReactNode {
  const { t } = useTranslation();
  const items = useOutboxItems();
  return (
    <Screen title={t('outbox.title')}>
      <ScrollBody>
        {items.map((item) => (
          <OutboxCard key={item.id} item={item} />
        ))}
        {items.length === 0 && (
          <StatusView icon="check" title={t('outbox.emptyTitle')} message={t('outbox.emptyMessage')} />
        )}
      </ScrollBody>
    </Screen>
  );
}
