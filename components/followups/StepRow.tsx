import type { FollowupStep } from '@chukta/core';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CHANNEL_ICONS } from '@/components/reminders/channel-icons';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { Column, Row } from '@/components/ui/Stack';
import { Toggle } from '@/components/ui/Toggle';
import type { Tone } from '@/components/ui/tone';
import { useCompany } from '@/db/company-scope';

import { describeOffset } from './followup-text';

interface StepRowProps {
  step: FollowupStep;
  templateName: string | undefined;
  onEdit: () => void;
  onToggle: (enabled: boolean) => void;
}

function getStepTone({ offsetDays }: FollowupStep): Tone {
  if (offsetDays >= 30) return 'danger';
  return offsetDays >= 10 ? 'warning' : 'primary';
}

export function StepRow({ step, templateName, onEdit, onToggle }: StepRowProps): ReactNode {
  const { t } = useTranslation();
  const { canAdminister } = useCompany();
  const title = describeOffset(t, step.offsetDays);
  const channelName = t(`reminders.channels.${step.channel}`);

  return (
    <Row style={styles.row}>
      <Column isFlexible>
        <ListRow
          icon={CHANNEL_ICONS[step.channel]}
          tone={getStepTone(step)}
          title={title}
          subtitle={compact([channelName, templateName]).join(' · ')}
          onPress={canAdminister ? onEdit : undefined}
          hasChevron={false}
        />
      </Column>
      {canAdminister ? (
        <Toggle label={`${title}, ${channelName}`} value={step.enabled} onChange={onToggle} />
      ) : (
        <Badge
          tone={step.enabled ? 'primary' : 'neutral'}
          label={t(step.enabled ? 'followups.stepOn' : 'followups.off')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingRight: 14 } });
