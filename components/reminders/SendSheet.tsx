import { isOverdue, isRemindable } from '@chukta/core';
import { partition } from 'es-toolkit';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadableView } from '@/components/ui/LoadableView';
import { Notice } from '@/components/ui/Notice';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { useCompany } from '@/db/company-scope';
import { useContacts } from '@/db/contact';
import { combineLoadables, mapLoadable } from '@/db/loadable';
import { useMessageSetup } from '@/db/message-setup';
import { MAX_REMINDABLE_INVOICE_COUNT, useRemindableInvoices, useWeekReminderCount } from '@/db/reminder';

import { BalanceWarning } from './BalanceWarning';
import { PhoneConfirmation } from './PhoneConfirmation';
import { SendForm } from './SendForm';
import { UnknownOutcomeWarning } from './UnknownOutcomeWarning';
import { usePhoneReminder } from './use-phone-reminder';
import type { ReminderTarget } from './use-send-reminder';

interface SendSheetProps extends PropsWithChildren<ReminderTarget> {
  onClose: () => void;
}

export function SendSheet(props: SendSheetProps): ReactNode {
  const { t } = useTranslation();
  const limit = useCompany().settings.maxRemindersPerWeek;
  const weekReminderCount = useWeekReminderCount(props.customerId).data;

  return (
    <Sheet
      title={t('reminders.sheetTitle', { customer: props.customerName })}
      subtitle={
        weekReminderCount === undefined ? undefined : t('reminders.weekUsage', { used: weekReminderCount, limit })
      }
      onClose={props.onClose}
    >
      <SheetContent {...props} />
    </Sheet>
  );
}

function SheetContent({ customerId, customerName, invoice, onClose, children }: SendSheetProps): ReactNode {
  const { t } = useTranslation();
  const { companyId, today } = useCompany();
  const [coversAll, setCoversAll] = useState(false);

  const openInvoices = useRemindableInvoices(customerId);
  const overdue = (openInvoices.data ?? []).filter((open) => isOverdue(open, today));
  const [undisputed, disputed] = partition(overdue, isRemindable);
  const isPartial = overdue.length >= MAX_REMINDABLE_INVOICE_COUNT;
  const hasChoice = invoice !== undefined && undisputed.some(({ id }) => id !== invoice.id);
  const target = { customerId, customerName, invoice: hasChoice && coversAll ? undefined : invoice };
  const isAllDisputed = target.invoice
    ? Boolean(target.invoice.dispute)
    : disputed.length > 0 && undisputed.length === 0;

  const phone = usePhoneReminder(target, onClose);
  const source = combineLoadables({
    invoices: target.invoice
      ? { ...openInvoices, data: [target.invoice] }
      : mapLoadable(openInvoices, () => undisputed),
    contacts: useContacts(customerId),
    setup: useMessageSetup(companyId),
  });
  if (phone.openedDraft) return <PhoneConfirmation draft={phone.openedDraft} phone={phone} />;
  if (isAllDisputed) return <Notice tone="warning" icon="flag" message={t('reminders.allDisputed')} />;

  const allLabel = isPartial
    ? t('reminders.allOverdueUncounted')
    : t('reminders.allOverdue', { count: undisputed.length });
  return (
    <>
      <BalanceWarning customerId={customerId} />
      {invoice && <UnknownOutcomeWarning invoiceId={invoice.id} />}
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
      {!target.invoice && disputed.length > 0 && (
        <Notice icon="flag" message={t('reminders.disputedLeftOut', { count: disputed.length })} />
      )}
      {!target.invoice && isPartial && <Notice message={t('reminders.partialPreview', { count: undisputed.length })} />}
      <LoadableView source={source} errorTitle={t('reminders.loadFailed')} skeleton={<SkeletonBlock height={300} />}>
        {(data) => <SendForm {...data} target={target} phone={phone} onClose={onClose} />}
      </LoadableView>
      {children}
    </>
  );
}
