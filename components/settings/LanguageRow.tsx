import { LANGUAGES, type Language } from '@chukta/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceSheet } from '@/components/ui/ChoiceSheet';
import { ListRow } from '@/components/ui/ListRow';
import { useAction } from '@/hooks/use-action';
import { useDeviceLanguage } from '@/hooks/use-device-language';
import { loadLanguage } from '@/locales/load-language';
import { usePreferences } from '@/store/preferences';
import { showToast } from '@/store/toast';

export function LanguageRow(): ReactNode {
  const { t } = useTranslation();
  const deviceLanguage = useDeviceLanguage();
  const chosenLanguage = usePreferences((preferences) => preferences.language);
  const [isOpen, setIsOpen] = useState(false);

  // A language that fails to download is not stored, so the row keeps naming the one on screen.
  const chooseLanguage = useAction((language: Language | null) =>
    loadLanguage(language ?? deviceLanguage).then(
      () => usePreferences.setState({ language }),
      () => showToast(t('language.loadFailed')),
    ),
  );
  const getLabel = (language: Language | null): string =>
    t(language ? `language.names.${language}` : 'language.system');

  return (
    <>
      <ListRow
        icon="type"
        tone="neutral"
        title={t('language.title')}
        subtitle={chooseLanguage.isRunning ? t('common.loading') : getLabel(chosenLanguage)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChoiceSheet
          label={t('language.title')}
          options={[null, ...LANGUAGES].map((value) => ({ value, label: getLabel(value) }))}
          value={chosenLanguage}
          onChange={chooseLanguage.start}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
