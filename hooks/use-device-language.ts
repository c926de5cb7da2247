import { LANGUAGES, type Language } from '@chukta/core';
import { useLocales } from 'expo-localization';

/** Returns the first of the device's preferred languages that the app has, or else English. */
export function useDeviceLanguage(): Language {
  const languages = useLocales().flatMap(({ languageCode }) => LANGUAGES.filter((code) => code === languageCode));
  return languages[0] ?? 'en';
}
