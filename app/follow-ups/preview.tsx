import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { describeRunTime } from '@/components/followups/followup-text';
import { PreviewList } from '@/components/followups/PreviewList';
import { TurnOnFooter } from '@/components/followups/TurnOnFooter';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useCompany } from '@/db/company-scope';
import { useFollowupPreview, useNextRunAt } from '@/db/followup';

/** With `stepId` it shows the run as it would be with that step on, and offers to turn it on. */
export default function FollowupPreviewRoute(): ReactNode {
  const { t } = useTranslation();
  const { stepId } = useLocalSearchParams<{ stepId?: string }>();
  const scope = useCompany();
  const runAt = useNextRunAt();
  const preview = useFollowupPreview(stepId);
  const [showsHolds, setShowsHolds] = useState(false);
  const { data } = preview;

  const options = data && [
    { value: false, label: t('followups.sending', { count: data.messageCount }) },
    { value: true, label: t('followups.held', { count: data.heldCount }) },
  ];

  return (
    <Screen
      title={t('followups.previewTitle')}
      subtitle={describeRunTime(t, runAt, scope)}
      source={preview}
      toolbar={
        options && (
          <SegmentedControl
            label={t('followups.previewTitle')}
            options={options}
            value={showsHolds}
            onChange={setShowsHolds}
          />
        )
      }
      footer={
        data &&
        stepId &&
        scope.canAdminister && <TurnOnFooter stepId={stepId} hasDefaultDueDates={data.hasDefaultDueDates} />
      }
    >
      <PreviewList preview={preview} showsHolds={showsHolds} />
    </Screen>
  );
}
