import type { Locale } from 'date-fns';
import { enUS } from 'date-fns/locale/en-US';
import { hi } from 'date-fns/locale/hi';

import type { Language } from '../entities/language';

export const DATE_LOCALES: Record<Language, Locale> = { en: enUS, hi };
