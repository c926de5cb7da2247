import { DATE_LOCALES, type Language } from '@chukta/core';
import { setDefaultOptions } from 'date-fns/setDefaultOptions';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { useDeviceLanguage } from '@/hooks/use-device-language';
import { i18n } from '@/locales/i18n';
import { loadLanguage } from '@/locales/load-language';
import { useLanguage } from '@/store/language';
import { usePreferences } from '@/store/preferences';
import { showToast } from '@/store/toast';

function activateLanguage(language: Language): void {
  setDefaultOptions({ locale: DATE_LOCALES[language] });
  void i18n.changeLanguage(language);
  useLanguage.setState(language, true);
  if (Platform.OS === 'web') document.documentElement.lang = language;
}

/** Keeps the app in the user's language. Returns true once the first load has succeeded or failed. */
export function usePreferredLanguage(arePreferencesRestored: boolean): boolean {
  const deviceLanguage = useDeviceLanguage();
  const language = usePreferences((preferences) => preferences.language) ?? deviceLanguage;
  const [isSettled, setIsSettled] = useState(false);

  useEffect(() => {
    if (!arePreferencesRestored) return;
    let isCurrent = true;
    loadLanguage(language)
      .then(() => {
        if (isCurrent) activateLanguage(language);
      })
      .catch(() => showToast(i18n.t('language.loadFailed')))
      .finally(() => setIsSettled(true));
    return () => {
      isCurrent = false;
    };
  }, [arePreferencesRestored, language]);

  return isSettled;
}
