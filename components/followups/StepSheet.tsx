import {
  followupStepSchema,
  getDefaultTemplateId,
  isDefaultTemplate,
  scheduleSchema,
  type Channel,
  type FollowupStep,
  type Template,
} from '@chukta/core';
import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ChannelPicker } from '@/components/reminders/ChannelPicker';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SelectField } from '@/components/ui/SelectField';
import { Sheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { useCompany } from '@/db/company-scope';
import { useChannelSetup } from '@/db/message-setup';
import { useAction } from '@/hooks/use-action';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { requestConfirmation } from '@/store/confirmation';

import { typedIntegerSchema } from './typed-integer';
import { useFollowupCommands } from './use-followup-commands';

const schema = followupStepSchema
  .pick({ channel: true, templateId: true })
  .extend({ isBefore: z.boolean(), dayCount: typedIntegerSchema });

interface StepSheetProps {
  /** Null adds a step. */
  step: FollowupStep | null;
  steps: FollowupStep[];
  templates: Template[];
  /** A new step starts enabled only when follow-ups are on, so that it never bypasses the preview. */
  areFollowupsOn: boolean;
  onClose: () => void;
}

export function StepSheet({ step, steps, templates, areFollowupsOn, onClose }: StepSheetProps): ReactNode {
  const { t } = useTranslation();
  const { companyId } = useCompany();
  const { channels } = useChannelSetup();
  const { saveSchedule } = useFollowupCommands();
  const otherSteps = steps.filter(({ id }) => id !== step?.id);

  const { control, setValue, setError, submit } = useSchemaForm({
    schema,
    defaultValues: step
      ? {
          channel: step.channel,
          templateId: step.templateId,
          isBefore: step.offsetDays < 0,
          dayCount: String(Math.abs(step.offsetDays)),
        }
      : { channel: 'Email', templateId: getDefaultTemplateId('Email', 'gentle'), isBefore: false, dayCount: '' },
    onSubmit: saveStep,
  });
  const [channel, templateId, isBefore] = useWatch({ control, name: ['channel', 'templateId', 'isBefore'] });

  async function saveStep({ isBefore: isEarly, dayCount, ...fields }: z.output<typeof schema>): Promise<void> {
    const offsetDays = isEarly && dayCount > 0 ? -dayCount : dayCount;
    const schedule = [
      ...otherSteps,
      { id: randomUUID(), companyId, enabled: areFollowupsOn, ...step, ...fields, offsetDays },
    ];
    const [issue] = scheduleSchema.safeParse(schedule).error?.issues ?? [];
    if (issue) return setError('dayCount', { message: issue.message });
    await saveSchedule(schedule);
    onClose();
  }

  const remove = useAction(async () => {
    const question = { title: t('followups.deleteStepTitle'), message: t('followups.deleteStepMessage') };
    if (!(await requestConfirmation({ ...question, confirmLabel: t('followups.deleteStep'), isDestructive: true })))
      return;
    await saveSchedule(otherSteps);
    onClose();
  });

  function changeChannel(chosenChannel: Channel): void {
    setValue('channel', chosenChannel);
    setValue('templateId', getDefaultTemplateId(chosenChannel, isBefore ? 'upcoming' : 'gentle'));
  }

  function changeTiming(isEarly: boolean): void {
    setValue('isBefore', isEarly);
    if (isDefaultTemplate(templateId))
      setValue('templateId', getDefaultTemplateId(channel, isEarly ? 'upcoming' : 'gentle'));
  }

  return (
    <Sheet title={t(step ? 'followups.editStep' : 'followups.addStep')} onClose={onClose}>
      <SegmentedControl
        label={t('followups.timing')}
        options={[
          { value: true, label: t('followups.before') },
          { value: false, label: t('followups.after') },
        ]}
        value={isBefore}
        onChange={changeTiming}
      />
      <TextField
        control={control}
        name="dayCount"
        label={t('followups.days')}
        hint={t('followups.daysHint')}
        inputMode="numeric"
        returnKeyType="done"
      />
      <ChannelPicker channels={channels} value={channel} onChange={changeChannel} />
      <SelectField
        label={t('followups.template')}
        options={templates
          .filter((template) => template.channel === channel)
          .map(({ id, name }) => ({ value: id, label: name }))}
        value={templateId}
        onChange={(id) => setValue('templateId', id)}
      />
      <Column gap="sm">
        <ErrorText message={submit.errorMessage} />
        <Button label={t('followups.saveStep')} onPress={submit.start} isLoading={submit.isRunning} />
        {step && <Button variant="danger" label={t('followups.deleteStep')} onPress={remove.start} />}
      </Column>
    </Sheet>
  );
}
