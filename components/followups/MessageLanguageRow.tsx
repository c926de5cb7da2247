import { LANGUAGES, type Language } from '@chukta/core';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceSheet } from '@/components/ui/ChoiceSheet';
import { ListRow } from '@/components/ui/ListRow';
import { callOnline } from '@/db/commands';
import { useCompany } from '@/db/company-scope';
import { useUserScope } from '@/db/user-scope';
import { useAction } from '@/hooks/use-action';
import { requestConfirmation } from '@/store/confirmation';
import { showToast } from '@/store/toast';

export function MessageLanguageRow(): ReactNode {
  const { t } = useTranslation();
  const { server } = useUserScope();
  const { companyId, settings, canAdminister } = useCompany();
  const [isOpen, setIsOpen] = useState(false);

  // It bypasses the outbox: a reminder queued behind the change would go out in another language than its preview.
  const changeLanguage = useAction(async (messageLanguage: Language) => {
    if (messageLanguage === settings.messageLanguage) return;
    const isConfirmed = await requestConfirmation({
      title: t(`language.messages.questions.${messageLanguage}`),
      message: t(`language.messages.effects.${messageLanguage}`),
      confirmLabel: t('language.messages.confirm'),
    });
    if (!isConfirmed) return;
    await callOnline(server, 'saveFollowupSettings', {
      companyId,
      requestId: randomUUID(),
      settings: { messageLanguage },
    });
    showToast(t('followups.saved'));
  });

  return (
    <>
      <ListRow
        icon="type"
        tone="neutral"
        title={t('language.messages.title')}
        subtitle={changeLanguage.isRunning ? t('common.loading') : t(`language.names.${settings.messageLanguage}`)}
        onPress={canAdminister ? () => setIsOpen(true) : undefined}
      />
      {isOpen && (
        <ChoiceSheet
          label={t('language.messages.title')}
          options={LANGUAGES.map((value) => ({ value, label: t(`language.names.${value}`) }))}
          value={settings.messageLanguage}
          onChange={changeLanguage.start}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
