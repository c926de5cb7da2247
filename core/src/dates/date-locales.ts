import type { Locale } from 'date-fns';
import { enUS } from 'date-fns/locale/en-US';
import { hi } from 'date-fns/locale/hi';

import type { Language } from '../entities/language';

/** Adds the abbreviation sign that date-fns leaves out. Without it, जन (January) is easily misread as जून (June). */
const formatHindiMonth: Locale['localize']['month'] = (month, options) => {
  const name = hi.localize.month(month, options);
  return name === hi.localize.month(month, { width: 'wide' }) ? name : `${name}॰`;
};

export const DATE_LOCALES: Record<Language, Locale> = {
  en: enUS,
  hi: { ...hi, localize: { ...hi.localize, month: formatHindiMonth } },
};
