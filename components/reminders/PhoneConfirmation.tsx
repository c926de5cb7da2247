import { formatMobile } from '@chukta/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/use-action';
import { openMessageDraft } from '@/services/message-draft';

import { CHANNEL_ICONS } from './channel-icons';
import type { PhoneReminder, ReminderDraft } from './use-phone-reminder';

/** Waits in the sheet for the user's return from the messaging app, which reports nothing. */
export function PhoneConfirmation({ draft, phone }: { draft: ReminderDraft; phone: PhoneReminder }): ReactNode {
  const { t } = useTranslation();
  const reopen = useAction(() => openMessageDraft(draft));

  return (
    <>
      <Column gap="sm">
        <RowCard>
          <ListRow
            icon={CHANNEL_ICONS[draft.channel]}
            title={t('reminders.phone.question')}
            subtitle={t('reminders.recipient', { address: formatMobile(draft.mobile) })}
          />
        </RowCard>
        <Text variant="secondary" color="textSecondary">
          {t('reminders.phone.questionNote')}
        </Text>
      </Column>
      <Column gap="sm">
        <Button
          icon="check"
          label={t('reminders.phone.confirm')}
          onPress={() => phone.recordDraft.start(draft)}
          isLoading={phone.recordDraft.isRunning}
        />
        <Button variant="soft" label={t('reminders.phone.discard')} onPress={phone.discardDraft} />
        <Button variant="plain" label={t('reminders.phone.reopen')} onPress={reopen.start} />
      </Column>
    </>
  );
}
