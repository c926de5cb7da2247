import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

/** Names the browser's tab after the screen in front. */
export function usePageTitle(title: string | undefined): void {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const pageTitle = title ? `${title} · ${t('common.appName')}` : t('common.appName');

  useEffect(() => {
    if (Platform.OS === 'web' && isFocused) document.title = pageTitle;
  }, [pageTitle, isFocused]);
}
