import type { Language } from '@chukta/core';
import { loadAsync as loadFonts } from 'expo-font';

import { i18n } from './i18n';

/** Loads the text and fonts of `language`. English is in the main bundle; on the web, Hindi is a separate download. */
export async function loadLanguage(language: Language): Promise<void> {
  if (language === 'en') return;
  const { translation, fontSources } = await import('./hi/language-pack');
  await loadFonts(fontSources);
  i18n.addResourceBundle(language, 'translation', translation);
}
