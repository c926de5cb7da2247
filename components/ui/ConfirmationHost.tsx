import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { answerConfirmation, useConfirmation } from '@/store/confirmation';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { Column } from './Stack';
import { Text } from './Text';

export function ConfirmationHost(): ReactNode {
  const { t } = useTranslation();
  const { confirmation } = useConfirmation();
  if (!confirmation) return null;

  const { title, message, confirmLabel, cancelLabel = t('common.cancel'), isDestructive } = confirmation;
  return (
    <Dialog label={title} maxWidth={380} onClose={() => answerConfirmation(false)}>
      <Column gap="sm">
        <Text variant="title" role="heading">
          {title}
        </Text>
        <Text color="textSecondary">{message}</Text>
      </Column>
      <Column gap="xs">
        <Button
          variant={isDestructive ? 'danger' : 'solid'}
          label={confirmLabel}
          onPress={() => answerConfirmation(true)}
        />
        <Button variant="plain" label={cancelLabel} onPress={() => answerConfirmation(false)} />
      </Column>
    </Dialog>
  );
}
