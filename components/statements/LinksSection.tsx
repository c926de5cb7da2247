import { STATEMENT_LINK_LIFETIME_DAYS, type Customer } from '@chukta/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useCommands } from '@/db/commands';
import { useAction } from '@/hooks/use-action';
import { requestConfirmation } from '@/store/confirmation';
import { showToast } from '@/store/toast';

export function LinksSection({ customer, onClose }: { customer: Customer; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { submitCommand } = useCommands();

  const revoke = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('statements.revokeTitle'),
      message: t('statements.revokeMessage', { customer: customer.name }),
      confirmLabel: t('statements.revokeConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    const label = { title: t('statements.revokeOutboxTitle'), subtitle: customer.name };
    const outcome = await submitCommand('revokeStatementLinks', { customerId: customer.id }, label);
    onClose();
    showToast(t(`statements.revoked.${outcome}`));
  }, 'inline');

  return (
    <Column gap="sm">
      <SectionHeading title={t('statements.linksTitle')} />
      <Text variant="secondary" color="textSecondary">
        {t('statements.linksNote', { days: STATEMENT_LINK_LIFETIME_DAYS })}
      </Text>
      <ErrorText message={revoke.errorMessage} />
      <Button
        variant="danger"
        icon="slash"
        label={t('statements.revoke')}
        onPress={revoke.start}
        isLoading={revoke.isRunning}
      />
    </Column>
  );
}
