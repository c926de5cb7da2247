import {
  composeMessage,
  findRecipient,
  formatMobile,
  getDefaultChannel,
  getManualTemplateId,
  getTemplateBody,
  listUsableChannels,
  type Channel,
  type Contact,
  type Invoice,
} from '@chukta/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useCompany } from '@/db/company-scope';
import { useCustomer } from '@/db/customer';
import type { MessageSetup } from '@/db/message-setup';
import { MAX_REMINDABLE_INVOICE_COUNT } from '@/db/reminder';

import { BankNote } from './BankNote';
import { ChannelPicker } from './ChannelPicker';
import { MessagePreview } from './MessagePreview';
import { MissingContactForm } from './MissingContactForm';
import { SendButton } from './SendButton';
import type { ReminderTarget } from './use-send-reminder';

interface SendFormProps {
  target: ReminderTarget;
  invoices: Invoice[];
  contacts: Contact[];
  setup: MessageSetup;
  onClose: () => void;
}

export function SendForm({ target, invoices, contacts, setup, onClose }: SendFormProps): ReactNode {
  const { t } = useTranslation();
  const { company, today } = useCompany();
  const lastChannel = useCustomer(target.customerId).data?.lastChannel;
  const [chosenChannel, setChosenChannel] = useState<Channel>();

  const channels = listUsableChannels(contacts, setup.channels);
  const channel = getDefaultChannel(channels, chosenChannel ?? lastChannel);
  const recipient = channel && findRecipient(contacts, channel);
  if (invoices.length === 0) return <Notice tone="primary" icon="check" message={t('reminders.nothingOverdue')} />;
  if (!channel || !recipient) return <MissingContactForm {...target} />;

  const templateId = getManualTemplateId(channel, invoices, today);
  const template = setup.templates.find(({ id }) => id === templateId);
  const { parts } = composeMessage({
    channel,
    templateBody: getTemplateBody(template, channel),
    approvedTemplate: setup.approvedTemplates[channel],
    companyName: company.name,
    customerName: target.customerName,
    invoices,
    bank: setup.bank,
  });
  const address = recipient.kind === 'Mobile' ? formatMobile(recipient.value) : recipient.value;

  return (
    <>
      <ChannelPicker channels={channels} value={channel} onChange={setChosenChannel} />
      {recipient.isUndeliverable && (
        <Notice tone="warning" icon="alert-triangle" message={t('reminders.undeliverableWarning')} />
      )}
      {invoices.length === MAX_REMINDABLE_INVOICE_COUNT && (
        <Notice message={t('reminders.partialPreview', { count: invoices.length })} />
      )}
      <Column gap="sm">
        <Text variant="secondary" color="textSecondary">
          {t('reminders.recipient', { address })}
        </Text>
        <MessagePreview parts={parts} />
        <BankNote parts={parts} hasBankDetail={setup.bank !== null} onLeave={onClose} />
      </Column>
      <SendButton target={target} channel={channel} onClose={onClose} />
    </>
  );
}
