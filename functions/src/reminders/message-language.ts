import { DEFAULT_SETTINGS, getSingletonPath, type Language } from '@chukta/core';

import type { Reader } from '../runtime/database';

/** For a link, which can outlive its company. A deleted company has the default language. */
export async function readMessageLanguage(reader: Reader, companyId: string): Promise<Language> {
  const settings = await reader.getDocument(getSingletonPath(companyId, 'settings'));
  return (settings ?? DEFAULT_SETTINGS).messageLanguage;
}
