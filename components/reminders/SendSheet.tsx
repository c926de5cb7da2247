import { isOverdue } from '@chukta/core';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadableView } from '@/components/ui/LoadableView';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { useCompany } from '@/db/company-scope';
import { useContacts } from '@/db/contact';
import { combineLoadables, mapLoadable } from '@/db/loadable';
import { useMessageSetup } from '@/db/message-setup';
import { MAX_REMINDABLE_INVOICE_COUNT, useRemindableInvoices, useWeekReminderCount } from '@/db/reminder';

import { BalanceWarning } from './BalanceWarning';
import { SendForm } from './SendForm';
import type { ReminderTarget } from './use-send-reminder';

interface SendSheetProps extends PropsWithChildren<ReminderTarget> {
  onClose: () => void;
}

export function SendSheet({ customerId, customerName, invoice, onClose, children }: SendSheetProps): ReactNode {
  const { t } = useTranslation();
  const { companyId, settings, today } = useCompany();
  const used = useWeekReminderCount(customerId).data;
  const [coversAll, setCoversAll] = useState(false);

  const overdue = mapLoadable(useRemindableInvoices(customerId), (invoices) =>
    invoices.filter((open) => isOverdue(open, today)),
  );
  const overdueCount = overdue.data?.length ?? 0;
  const hasChoice = invoice !== undefined && Boolean(overdue.data?.some(({ id }) => id !== invoice.id));
  const target = { customerId, customerName, invoice: hasChoice && coversAll ? undefined : invoice };
  const source = combineLoadables({
    invoices: target.invoice ? { ...overdue, data: [target.invoice] } : overdue,
    contacts: useContacts(customerId),
    setup: useMessageSetup(companyId),
  });
  const allLabel =
    overdueCount < MAX_REMINDABLE_INVOICE_COUNT
      ? t('reminders.allOverdue', { count: overdueCount })
      : t('reminders.allOverdueUncounted');

  return (
    <Sheet
      title={t('reminders.sheetTitle', { customer: customerName })}
      subtitle={
        used === undefined ? undefined : t('reminders.weekUsage', { used, limit: settings.maxRemindersPerWeek })
      }
      onClose={onClose}
    >
      <BalanceWarning customerId={customerId} />
      {hasChoice && (
        <SegmentedControl
          label={t('reminders.coverage')}
          options={[
            { value: false, label: t('reminders.thisInvoice') },
            { value: true, label: allLabel },
          ]}
          value={coversAll}
          onChange={setCoversAll}
        />
      )}
      <LoadableView source={source} errorTitle={t('reminders.loadFailed')} skeleton={<SkeletonBlock height={300} />}>
        {(data) => <SendForm {...data} target={target} onClose={onClose} />}
      </LoadableView>
      {children}
    </Sheet>
  );
}
