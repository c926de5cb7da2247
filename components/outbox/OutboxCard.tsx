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

export function OutboxCard({ item }: { item: OutboxItem }): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useUserScope();
  const elapsed = useElapsedText(item.createdAt);
  const { title, subtitle } = item.label;

  const retry = useAction(() => outbox.updateItem(item.id, { failure: null }));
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
        {item.failure ? (
          <Badge tone="danger" icon="alert-circle" label={t('outbox.failed')} />
        ) : (
          <Badge tone="info" icon="clock" label={t('outbox.queued')} />
        )}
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
            icon="refresh-cw"
            label={t('outbox.retry')}
            accessibilityLabel={t('outbox.retryLabel', { title })}
            onPress={retry.start}
          />
        )}
      </Row>
    </Card>
  );
}
