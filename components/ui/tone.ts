import type { Colors } from '@/constants/colors';

export type ColorName = keyof Colors;

export type Tone = 'primary' | 'danger' | 'warning' | 'info' | 'neutral';

/** Each pair keeps a contrast of 4.5 in both themes. */
export const TONE_COLORS: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  primary: { foreground: 'primary', background: 'primarySoft' },
  danger: { foreground: 'danger', background: 'dangerSoft' },
  warning: { foreground: 'warning', background: 'warningSoft' },
  info: { foreground: 'info', background: 'infoSoft' },
  neutral: { foreground: 'text', background: 'surfaceMuted' },
};
