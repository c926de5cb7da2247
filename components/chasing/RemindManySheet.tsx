import {
  formatTotalBalance,
  getCompanyPath,
  loadBulkReminderPlan,
  type BulkReminderPlan,
  type Invoice,
} from '@chukta/core';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DemoExitButton } from '@/components/demo/DemoExitButton';
import { CHANNEL_ICONS } from '@/components/reminders/channel-icons';
import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { ErrorText } from '@/components/ui/ErrorText';
import { ListRow } from '@/components/ui/ListRow';
import { LoadableView } from '@/components/ui/LoadableView';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Sheet } from '@/components/ui/Sheet';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { Column } from '@/components/ui/Stack';
import { useCommands } from '@/db/commands';
import { useCompany } from '@/db/company-scope';
import { useChannelSetup } from '@/db/message-setup';
import { useTransientRead } from '@/db/reads';
import { useUserScope } from '@/db/user-scope';
import { useAction } from '@/hooks/use-action';
import { playHaptic } from '@/services/haptics';
import { useLanguage } from '@/store/language';
import { showToast } from '@/store/toast';

const COLLAPSED_ROW_COUNT = 3;

interface RemindManySheetProps {
  invoices: Invoice[];
  onSent: () => void;
  onClose: () => void;
}

export function RemindManySheet({ invoices, onSent, onClose }: RemindManySheetProps): ReactNode {
  const { t } = useTranslation();
  const { dataSource } = useUserScope();
  const { companyId, settings } = useCompany();
  const { channels } = useChannelSetup();
  // Each opening has its own key, so that a cached plan is never sent.
  const [planId] = useState(() => randomUUID());
  const plan = useTransientRead([getCompanyPath(companyId), 'computed', { name: 'remindMany', planId }], () =>
    loadBulkReminderPlan(dataSource, invoices, { companyId, settings, channels, now: new Date() }),
  );

  return (
    <Sheet title={t('chasing.bulkTitle')} subtitle={t('common.invoices', { count: invoices.length })} onClose={onClose}>
      <LoadableView source={plan} errorTitle={t('chasing.bulkFailed')} skeleton={<SkeletonRows rowCount={3} />}>
        {(data) => (
          <>
            <PlanSections {...data} />
            {data.messages.length > 0 && <SendAllButton messages={data.messages} onSent={onSent} />}
          </>
        )}
      </LoadableView>
    </Sheet>
  );
}

function PlanSections({ messages, exclusions }: BulkReminderPlan): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <>
      <CollapsedRows
        title={t('chasing.bulkMessages', { count: messages.length })}
        rows={messages.map(({ customer, channel, invoices }) => (
          <ListRow
            key={customer.id}
            icon={CHANNEL_ICONS[channel]}
            title={customer.name}
            subtitle={`${t(`reminders.channels.${channel}`)} · ${formatTotalBalance(invoices, language)}`}
          />
        ))}
      />
      {exclusions.length > 0 && (
        <CollapsedRows
          title={t('chasing.bulkExcluded', { count: exclusions.length })}
          rows={exclusions.map(({ customer, cause }) => (
            <ListRow
              key={customer.id}
              icon="slash"
              tone="neutral"
              title={customer.name}
              subtitle={t(`chasing.exclusions.${cause}`)}
            />
          ))}
        />
      )}
    </>
  );
}

/** Shows the first few rows, which keeps the Send button in view. */
function CollapsedRows({ title, rows }: { title: string; rows: ReactNode[] }): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const shownRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);
  const link = { label: t('reminders.showAll'), onPress: () => setIsExpanded(true) };
  return (
    <Column gap="sm">
      <SectionHeading title={title} link={shownRows.length < rows.length ? link : undefined} />
      {rows.length > 0 && <RowCard>{shownRows}</RowCard>}
    </Column>
  );
}

function SendAllButton({ messages, onSent }: Pick<BulkReminderPlan, 'messages'> & { onSent: () => void }): ReactNode {
  const { t } = useTranslation();
  const { isDemo } = useUserScope();
  const { enqueueCommand } = useCommands();
  const count = messages.length;

  const send = useAction(async () => {
    for (const { customer, channel, invoices } of messages) {
      await enqueueCommand(
        'sendReminder',
        { customerId: customer.id, channel, invoiceIds: invoices.map(({ id }) => id) },
        { title: t('reminders.outboxTitleAll'), subtitle: customer.name },
      );
    }
    playHaptic('success');
    showToast(t('chasing.bulkQueued', { count }));
    onSent();
  }, 'inline');

  if (isDemo) return <DemoExitButton onExit={onSent} />;
  return (
    <>
      <ErrorText message={send.errorMessage} />
      <Button icon="send" label={t('chasing.bulkSend', { count })} onPress={send.start} isLoading={send.isRunning} />
    </>
  );
}
