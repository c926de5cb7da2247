import {
  composeMessage,
  composePhoneMessage,
  getManualTemplateId,
  getTemplateBody,
  type Contact,
  type Invoice,
} from '@chukta/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatAddress } from '@/components/customers/format-address';
import { DemoExitButton } from '@/components/demo/DemoExitButton';
import { Notice } from '@/components/ui/Notice';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useCompany } from '@/db/company-scope';
import type { MessageSetup } from '@/db/message-setup';
import { useUserScope } from '@/db/user-scope';
import { useIsShortScreen } from '@/hooks/use-layout';

import { BankNote } from './BankNote';
import { ChannelPicker } from './ChannelPicker';
import { MessagePreview } from './MessagePreview';
import { MissingContactForm } from './MissingContactForm';
import { OpenDraftButton } from './OpenDraftButton';
import { SendButton } from './SendButton';
import type { PhoneReminder } from './use-phone-reminder';
import { useSendMethod } from './use-send-method';
import type { ReminderTarget } from './use-send-reminder';

interface SendFormProps {
  target: ReminderTarget;
  invoices: Invoice[];
  contacts: Contact[];
  setup: MessageSetup;
  phone: PhoneReminder;
  onClose: () => void;
}

export function SendForm({ target, invoices, contacts, setup, phone, onClose }: SendFormProps): ReactNode {
  const { t } = useTranslation();
  const { company, settings, today } = useCompany();
  const { isDemo } = useUserScope();
  const isShortScreen = useIsShortScreen();
  const method = useSendMethod(target.customerId, contacts, setup.channels);
  if (invoices.length === 0) return <Notice tone="primary" icon="check" message={t('reminders.nothingOverdue')} />;
  if (!method) {
    return (
      <>
        <Notice icon="user-x" message={t('reminders.noContact')} />
        {isDemo ? <DemoExitButton onExit={onClose} /> : <MissingContactForm {...target} />}
      </>
    );
  }

  const { channel, recipient, phoneChannel } = method;
  const templateId = getManualTemplateId(channel, invoices, today);
  const template = setup.templates.find(({ id }) => id === templateId);
  const content = {
    channel,
    language: settings.messageLanguage,
    templateBody: getTemplateBody(template, channel, settings.messageLanguage),
    approvedTemplate: setup.approvedTemplates[channel],
    companyName: company.name,
    customerName: target.customerName,
    invoices,
    bank: setup.bank,
  };
  const parts = phoneChannel ? composePhoneMessage(content) : composeMessage(content).parts;
  const address = formatAddress(recipient);
  const sendButton = phoneChannel ? (
    <OpenDraftButton channel={phoneChannel} action={phone.openDraft} />
  ) : (
    <SendButton target={target} channel={channel} onClose={onClose} />
  );

  return (
    <>
      <ChannelPicker channels={method.channels} value={channel} onChange={method.setChannel} />
      {method.hasSenderChoice && (
        <SegmentedControl
          label={t('reminders.phone.sender')}
          options={[
            { value: false, label: t('reminders.phone.fromGateway') },
            { value: true, label: t('reminders.phone.fromPhone') },
          ]}
          value={phoneChannel !== null}
          onChange={method.setPrefersPhone}
        />
      )}
      {recipient.isUndeliverable && (
        <Notice tone="warning" icon="alert-triangle" message={t('reminders.undeliverableWarning')} />
      )}
      <Column gap="sm">
        <Text variant="secondary" color="textSecondary">
          {t('reminders.recipient', { address })}
        </Text>
        <MessagePreview parts={parts} isCollapsible={isShortScreen} />
        <BankNote parts={parts} hasBankDetail={setup.bank !== null} onLeave={onClose} />
      </Column>
      {isDemo ? <DemoExitButton onExit={onClose} /> : sendButton}
    </>
  );
}
