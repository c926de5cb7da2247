import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TemplateForm } from '@/components/followups/TemplateForm';
import { TemplatePreview } from '@/components/followups/TemplatePreview';
import { LoadableView } from '@/components/ui/LoadableView';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { StatusView } from '@/components/ui/StatusView';
import { useCompany } from '@/db/company-scope';
import { useTemplates } from '@/db/template';

export default function TemplateRoute(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { canAdminister } = useCompany();
  const templates = useTemplates();
  const template = templates.data?.find((candidate) => candidate.id === id);
  if (template && canAdminister) return <TemplateForm template={template} />;

  return (
    <Screen
      title={template?.name ?? t('templates.title')}
      subtitle={template && t(`reminders.channels.${template.channel}`)}
      source={templates}
    >
      <ScrollBody>
        <LoadableView
          source={templates}
          errorTitle={t('templates.loadFailed')}
          skeleton={<SkeletonBlock height={260} />}
        >
          {() =>
            template ? (
              <TemplatePreview channel={template.channel} body={template.body} />
            ) : (
              <StatusView
                icon="file-text"
                tone="neutral"
                title={t('templates.missingTitle')}
                message={t('templates.missingMessage')}
              />
            )
          }
        </LoadableView>
      </ScrollBody>
    </Screen>
  );
}
