import type { Language } from '@chukta/core';

import { ENGLISH_WORDING, type Wording } from './english-wording';
import { HINDI_WORDING } from './hindi-wording';

export type { Wording };

export const WORDINGS: Record<Language, Wording> = { en: ENGLISH_WORDING, hi: HINDI_WORDING };
