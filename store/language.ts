import type { Language } from '@chukta/core';
import { create } from 'zustand';

/** The language on screen. It follows the preference once that language's text and fonts have loaded. */
export const useLanguage = create<Language>(() => 'en');
