import { composeMessage, countSmsSegments, joinMessageParts, type Channel, type MessageContent } from '@chukta/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MessagePreview } from '@/components/reminders/MessagePreview';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { useCompany } from '@/db/company-scope';
import { useBankDetail, useChannelSetup } from '@/db/message-setup';

const TYPICAL_ACCOUNT_NUMBER_LENGTH = 14;

/** The preview's mask is outside GSM-7, so the count takes digits in its place, as the real message has. */
function countSampleSegments({ bank, ...content }: MessageContent): number {
  const sampleBank = bank && {
    ...bank,
    accountNumber: bank.lastFourDigits.padStart(TYPICAL_ACCOUNT_NUMBER_LENGTH, '0'),
  };
  return countSmsSegments(joinMessageParts(composeMessage({ ...content, bank: sampleBank }).parts));
}

/** Shows `body` as a customer would receive it for a sample invoice. */
export function TemplatePreview({ channel, body }: { channel: Channel; body: string }): ReactNode {
  const { t } = useTranslation();
  const { companyId, company, settings, today } = useCompany();
  const approvedTemplate = useChannelSetup().approvedTemplates[channel];
  const content = {
    channel,
    language: settings.messageLanguage,
    templateBody: body,
    approvedTemplate,
    companyName: company.name,
    customerName: t('templates.sampleCustomer'),
    invoices: [{ number: 'INV-1001', dueDate: today, balance: 25_000_00, currency: company.baseCurrency }],
    bank: useBankDetail(companyId).data ?? null,
  };

  return (
    <Card gap="sm">
      <SectionHeading title={t('templates.preview')} />
      {approvedTemplate?.parameters.includes('message') === false && (
        <Notice tone="warning" message={t('templates.fixedWording')} />
      )}
      <MessagePreview parts={composeMessage(content).parts} />
      {channel === 'SMS' && (
        <Text variant="caption" color="textSecondary">
          {t('templates.segmentCount', { count: countSampleSegments(content) })}
        </Text>
      )}
      {!content.bank && body.includes('{bank}') && (
        <Text variant="caption" color="textSecondary">
          {t('templates.bankLineOmitted')}
        </Text>
      )}
    </Card>
  );
}
