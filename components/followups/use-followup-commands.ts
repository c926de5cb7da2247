import type { FollowupStep, Settings } from '@chukta/core';
import { isEqual, pickBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { useSubmitEdit } from '@/components/records/use-submit-edit';
import { useCommands } from '@/db/commands';
import { useFollowupSettings } from '@/db/followup';

interface FollowupCommands {
  saveSchedule: (steps: FollowupStep[]) => Promise<unknown>;
  setStepEnabled: (steps: FollowupStep[], stepId: string, enabled: boolean) => Promise<unknown>;
  /** Sends only the values that differ, because `defaultCreditDays` makes the server redate every account. */
  saveSettings: (values: Partial<Settings>) => Promise<unknown>;
}

export function useFollowupCommands(): FollowupCommands {
  const { t } = useTranslation();
  const { enqueueCommand } = useCommands();
  const submitEdit = useSubmitEdit();
  const currentSettings = useFollowupSettings();

  const saveSchedule: FollowupCommands['saveSchedule'] = (steps) =>
    enqueueCommand('saveFollowupSteps', { steps }, { title: t('followups.scheduleOutboxTitle') });

  return {
    saveSchedule,
    setStepEnabled: (steps, stepId, enabled) =>
      saveSchedule(steps.map((step) => (step.id === stepId ? { ...step, enabled } : step))),
    saveSettings(values) {
      const settings = pickBy(values, (value, name) => !isEqual(value, currentSettings[name]));
      return submitEdit(
        'saveFollowupSettings',
        { settings },
        { title: t('followups.limitsTitle'), appliedMessage: t('followups.saved') },
      );
    },
  };
}
