import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceSheet } from '@/components/ui/ChoiceSheet';
import { ListRow } from '@/components/ui/ListRow';
import { THEME_CHOICES, usePreferences } from '@/store/preferences';

export function ThemeRow(): ReactNode {
  const { t } = useTranslation();
  const theme = usePreferences((preferences) => preferences.theme);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow
        icon="moon"
        tone="neutral"
        title={t('settings.theme')}
        subtitle={t(`settings.themes.${theme}`)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChoiceSheet
          label={t('settings.theme')}
          options={THEME_CHOICES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
          value={theme}
          onChange={(value) => usePreferences.setState({ theme: value })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
