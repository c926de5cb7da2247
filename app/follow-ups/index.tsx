import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LimitRows } from '@/components/followups/LimitRows';
import { Schedule } from '@/components/followups/Schedule';
import { LoadableView } from '@/components/ui/LoadableView';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { TextLink } from '@/components/ui/TextLink';
import { useFollowupSteps } from '@/db/followup';
import { combineLoadables } from '@/db/loadable';
import { useTemplates } from '@/db/template';

export default function FollowupsRoute(): ReactNode {
  const { t } = useTranslation();
  const source = combineLoadables({ steps: useFollowupSteps(), templates: useTemplates() });

  return (
    <Screen
      title={t('followups.title')}
      source={source}
      actions={<TextLink label={t('followups.history')} onPress={() => router.push('/reminders')} />}
    >
      <ScrollBody>
        <LoadableView source={source} errorTitle={t('followups.loadFailed')}>
          {({ steps, templates }) => (
            <>
              <Schedule steps={steps} templates={templates} />
              <LimitRows templates={templates} />
            </>
          )}
        </LoadableView>
      </ScrollBody>
    </Screen>
  );
}
