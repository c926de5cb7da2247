import type { Locale } from 'date-fns';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { hi } from 'date-fns/locale/hi';
import { parseISO } from 'date-fns/parseISO';

import type { Language } from '../entities/language';
import type { CalendarDate } from './calendar-date';

/** Adds the abbreviation sign that date-fns leaves out. Without it, जन (January) is easily misread as जून (June). */
const formatHindiMonth: Locale['localize']['month'] = (month, options) => {
  const name = hi.localize.month(month, options);
  return name === hi.localize.month(month, { width: 'wide' }) ? name : `${name}॰`;
};

export const DATE_LOCALES: Record<Language, Locale> = {
  en: enUS,
  hi: { ...hi, localize: { ...hi.localize, month: formatHindiMonth } },
};

/** For text that a customer reads. `formatCalendarDate` follows the app's language instead. */
export function formatDateInLanguage(date: CalendarDate, language: Language, pattern = 'd MMM yyyy'): string {
  return format(parseISO(date), pattern, { locale: DATE_LOCALES[language] });
}
