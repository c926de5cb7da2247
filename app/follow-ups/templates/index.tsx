import type { Channel } from '@chukta/core';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChannelPicker } from '@/components/reminders/ChannelPicker';
import { RowCard } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { LoadableView } from '@/components/ui/LoadableView';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import { useCompany } from '@/db/company-scope';
import { useChannelSetup } from '@/db/message-setup';
import { useTemplates } from '@/db/template';

export default function TemplatesRoute(): ReactNode {
  const { t } = useTranslation();
  const { canAdminister } = useCompany();
  const { channels } = useChannelSetup();
  const source = useTemplates();
  const [channel, setChannel] = useState<Channel>('Email');

  function addTemplate(): void {
    router.push({ pathname: '/follow-ups/templates/new', params: { channel } });
  }

  return (
    <Screen
      title={t('templates.title')}
      source={source}
      actions={canAdminister && <IconButton icon="plus" label={t('templates.add')} onPress={addTemplate} />}
    >
      <ScrollBody>
        <ChannelPicker channels={channels} value={channel} onChange={setChannel} />
        <LoadableView source={source} errorTitle={t('templates.loadFailed')}>
          {(templates) => (
            <RowCard>
              {templates
                .filter((template) => template.channel === channel)
                .map(({ id, name, body }) => (
                  <ListRow
                    key={id}
                    title={name}
                    subtitle={body.replace(/\s+/g, ' ')}
                    onPress={() => router.push(`/follow-ups/templates/${id}`)}
                  />
                ))}
            </RowCard>
          )}
        </LoadableView>
        <Text variant="caption" color="textSecondary">
          {t('templates.manualHint')}
        </Text>
      </ScrollBody>
    </Screen>
  );
}
