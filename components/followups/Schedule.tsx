import { listActiveSteps, type FollowupStep, type Template } from '@chukta/core';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useCompany } from '@/db/company-scope';
import { useChannelSetup } from '@/db/message-setup';
import { useAction } from '@/hooks/use-action';

import { NextRunRow } from './NextRunRow';
import { StepRow } from './StepRow';
import { StepSheet } from './StepSheet';
import { useFollowupCommands } from './use-followup-commands';

export function Schedule({ steps, templates }: { steps: FollowupStep[]; templates: Template[] }): ReactNode {
  const { t } = useTranslation();
  const { canAdminister } = useCompany();
  const { channels } = useChannelSetup();
  const { setStepEnabled } = useFollowupCommands();
  const [editor, setEditor] = useState<{ step: FollowupStep | null } | null>(null);
  const offeredSteps = steps.filter(({ channel }) => channels.includes(channel));
  const areFollowupsOn = listActiveSteps(steps, channels).length > 0;

  const toggle = useAction(async (stepId: string, enabled: boolean) => {
    if (enabled && !areFollowupsOn) router.push({ pathname: '/follow-ups/preview', params: { stepId } });
    else await setStepEnabled(steps, stepId, enabled);
  });

  return (
    <>
      <RowCard>
        {areFollowupsOn ? (
          <NextRunRow />
        ) : (
          <ListRow
            icon="pause"
            tone="neutral"
            title={t('followups.offTitle')}
            subtitle={t(canAdminister ? 'followups.offHint' : 'followups.offHintMember')}
          />
        )}
      </RowCard>
      <SectionHeading
        title={t('followups.schedule')}
        link={canAdminister ? { label: t('followups.addStep'), onPress: () => setEditor({ step: null }) } : undefined}
      />
      <RowCard>
        {offeredSteps.length === 0 && <ListRow title={t('followups.noSteps')} subtitle={t('followups.noStepsHint')} />}
        {offeredSteps.map((step) => (
          <StepRow
            key={step.id}
            step={step}
            templateName={templates.find(({ id }) => id === step.templateId)?.name}
            onEdit={() => setEditor({ step })}
            onToggle={(enabled) => toggle.start(step.id, enabled)}
          />
        ))}
      </RowCard>
      {editor && (
        <StepSheet
          step={editor.step}
          steps={steps}
          templates={templates}
          areFollowupsOn={areFollowupsOn}
          onClose={() => setEditor(null)}
        />
      )}
    </>
  );
}
