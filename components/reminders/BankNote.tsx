import type { MessagePart } from '@chukta/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { useCompany } from '@/db/company-scope';

interface BankNoteProps {
  parts: MessagePart[];
  hasBankDetail: boolean;
  onLeave: () => void;
}

/** Says under a preview that the bank details are missing, or that only the preview masks the number. */
export function BankNote({ parts, hasBankDetail, onLeave }: BankNoteProps): ReactNode {
  const { t } = useTranslation();
  const { canAdminister } = useCompany();
  if (hasBankDetail && !parts.some(({ placeholder }) => placeholder === 'bank')) return null;

  function openBankDetails(): void {
    onLeave();
    router.push('/settings/bank');
  }

  return (
    <Row gap="xs" canWrap justify="space-between">
      <Text variant="caption" color="textSecondary">
        {t(hasBankDetail ? 'reminders.fullNumberNote' : 'reminders.noBankDetails')}
      </Text>
      {!hasBankDetail && canAdminister && <TextLink label={t('reminders.addBankDetails')} onPress={openBankDetails} />}
    </Row>
  );
}
