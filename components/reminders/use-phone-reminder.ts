import type { CallableResponse, PhoneChannel } from '@chukta/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { callOnline, useCommands } from '@/db/commands';
import { useCompany } from '@/db/company-scope';
import { useUserScope } from '@/db/user-scope';
import { useAction, type Action } from '@/hooks/use-action';
import { playHaptic } from '@/services/haptics';
import { openMessageDraft } from '@/services/message-draft';
import { showToast } from '@/store/toast';

import { useCapConfirmation } from './use-cap-confirmation';
import type { ReminderTarget } from './use-send-reminder';

export type ReminderDraft = CallableResponse<'draftPhoneReminder'>;

export interface PhoneReminder {
  /** The message that the messaging app was given. It holds a statement link, so it is kept in memory only. */
  openedDraft: ReminderDraft | null;
  openDraft: Action<[PhoneChannel]>;
  recordDraft: Action<[ReminderDraft]>;
  discardDraft: () => void;
}

export function usePhoneReminder(target: ReminderTarget, onRecorded: () => void): PhoneReminder {
  const { t } = useTranslation();
  const { server } = useUserScope();
  const { companyId } = useCompany();
  const { enqueueCommand } = useCommands();
  const { overrideCap, confirmSend } = useCapConfirmation(target);
  const [openedDraft, setOpenedDraft] = useState<ReminderDraft | null>(null);
  const { customerId, customerName, invoice } = target;

  const openDraft = useAction(async (channel: PhoneChannel) => {
    if (!(await confirmSend())) return;
    const request = { companyId, customerId, invoiceId: invoice?.id, channel, overrideCap };
    const draft = await callOnline(server, 'draftPhoneReminder', request);
    await openMessageDraft(draft);
    setOpenedDraft(draft);
  }, 'inline');

  const recordDraft = useAction(async ({ channel, invoiceIds }: ReminderDraft) => {
    const label = { title: t('reminders.phone.outboxTitle'), subtitle: customerName };
    await enqueueCommand('recordPhoneReminder', { customerId, channel, invoiceIds }, label);
    playHaptic('success');
    onRecorded();
    showToast(t('reminders.phone.recorded'));
  });

  return { openedDraft, openDraft, recordDraft, discardDraft: () => setOpenedDraft(null) };
}
