import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { navigateBack } from '@/components/ui/navigation';
import { Notice } from '@/components/ui/Notice';
import { useOutboxCommands } from '@/db/commands';
import { useCompany } from '@/db/company-scope';
import { useFollowupSteps } from '@/db/followup';
import { useBankDetail } from '@/db/message-setup';
import { useAction } from '@/hooks/use-action';
import { playHaptic } from '@/services/haptics';
import { showToast } from '@/store/toast';

import { CreditDaysSheet } from './CreditDaysSheet';
import { useFollowupCommands } from './use-followup-commands';

/** Enables the first step, after asking for bank details and, where invoices depend on them, for credit days. */
export function TurnOnFooter({
  stepId,
  hasDefaultDueDates,
}: {
  stepId: string;
  hasDefaultDueDates: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const steps = useFollowupSteps().data;
  const bank = useBankDetail(useCompany().companyId).data;
  const isRedating = useOutboxCommands('saveFollowupSettings').some(({ failure }) => !failure);
  const { setStepEnabled } = useFollowupCommands();
  const [question, setQuestion] = useState<'unasked' | 'open' | 'answered'>('unasked');

  const turnOn = useAction(async () => {
    if (!steps) return;
    await setStepEnabled(steps, stepId, true);
    playHaptic('success');
    showToast(t('followups.turnedOn'));
    navigateBack();
  });

  if (hasDefaultDueDates && question !== 'answered') {
    return (
      <>
        <Notice tone="warning" icon="calendar" message={t('followups.creditDaysNotice')} />
        <Button label={t('followups.setCreditDays')} onPress={() => setQuestion('open')} />
        {question === 'open' && (
          <CreditDaysSheet onSaved={() => setQuestion('answered')} onClose={() => setQuestion('unasked')} />
        )}
      </>
    );
  }

  const bankAction = { label: t('followups.addBank'), onPress: () => router.push('/settings/bank') };
  return (
    <>
      {bank === null && (
        <Notice tone="warning" icon="credit-card" message={t('followups.bankNotice')} action={bankAction} />
      )}
      <Button
        label={t('followups.turnOn')}
        onPress={turnOn.start}
        isLoading={turnOn.isRunning || isRedating || !steps}
      />
    </>
  );
}
