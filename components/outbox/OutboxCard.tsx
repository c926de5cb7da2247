import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorText } from '@/components/ui/ErrorText';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { OutboxItem } from '@/db/outbox/outbox-item';
import { useUserScope } from '@/db/user-scope';
import { useAction } from '@/hooks/use-action';
import { useElapsedText } from '@/hooks/use-elapsed-text';
import { describeReason } from '@/locales/describe-error';
import { requestConfirmation } from '@/store/confirmation';

import { isAwaitingConfirmation } from './cap-refusal';

export function OutboxCard({ item }: { item: OutboxItem }): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useUserScope();
  const elapsed = useElapsedText(item.createdAt);
  const { title, subtitle } = item.label;

  const needsConfirmation = isAwaitingConfirmation(item);
  const request = needsConfirmation ? { ...item.request, overrideCap: true } : item.request;
  const retry = useAction(() => outbox.updateItem(item.id, { failure: null, request }));
  const discard = useAction(async () => {
    const question = {
      title: t('outbox.discardTitle'),
      message: t('outbox.discardMessage', { title }),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    };
    if (await requestConfirmation(question)) await outbox.removeItem(item.id);
  });

  return (
    <Card gap="sm">
      <Row gap="md" align="flex-start">
        <Column isFlexible>
          <Text weight="semibold">{title}</Text>
          <Text variant="secondary" color="textSecondary">
            {compact([subtitle, elapsed]).join(' · ')}
          </Text>
        </Column>
        <OutboxBadge item={item} />
      </Row>
      <ErrorText message={item.failure && describeReason(item.failure.reason, item.failure.parameters)} />
      <Row gap="sm" justify="flex-end" canWrap>
        <Button
          isCompact
          variant="danger"
          icon="trash-2"
          label={t('common.discard')}
          accessibilityLabel={t('outbox.discardLabel', { title })}
          onPress={discard.start}
        />
        {item.failure && (
          <Button
            isCompact
            variant="soft"
            icon={needsConfirmation ? 'send' : 'refresh-cw'}
            label={t(needsConfirmation ? 'reminders.capConfirm' : 'outbox.retry')}
            accessibilityLabel={t(needsConfirmation ? 'outbox.sendAnywayLabel' : 'outbox.retryLabel', { title })}
            onPress={retry.start}
          />
        )}
      </Row>
    </Card>
  );
}

function OutboxBadge({ item }: { item: OutboxItem }): ReactNode {
  const { t } = useTranslation();
  if (isAwaitingConfirmation(item))
    return <Badge tone="warning" icon="pause" label={t('outbox.awaitingConfirmation')} />;
  if (item.failure) return <Badge tone="danger" icon="alert-circle" label={t('outbox.failed')} />;
  return <Badge tone="info" icon="clock" label={t('outbox.queued')} />;
}
