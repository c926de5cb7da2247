export const LIGHT_COLORS = {
  background: '#F8F9FA',
  surface: '#FFFFFF',
  surfaceMuted: '#F1F3F4',
  border: '#E2EAE3',
  inputBorder: '#8A9199',
  text: '#202124',
  textSecondary: '#5F6368',
  primary: '#2E7D32',
  onPrimary: '#FFFFFF',
  primarySoft: '#EDF7EE',
  danger: '#C5221F',
  dangerSoft: '#FDEDEC',
  warning: '#8F5600',
  warningSoft: '#FEF4DC',
  info: '#1765CC',
  infoSoft: '#E9F1FD',
  /** `primary` on a surface that has the color of `text`, such as a toast. */
  inversePrimary: '#81C784',
  onHero: '#FFFFFF',
};

export type Colors = typeof LIGHT_COLORS;

export const DARK_COLORS: Colors = {
  background: '#101311',
  surface: '#1A1E1B',
  surfaceMuted: '#262B27',
  border: '#2D352E',
  inputBorder: '#8A9199',
  text: '#ECEFEC',
  textSecondary: '#A3ABA4',
  primary: '#81C784',
  onPrimary: '#0C2A0E',
  primarySoft: '#1E3020',
  danger: '#F28B82',
  dangerSoft: '#3A2220',
  warning: '#FDD663',
  warningSoft: '#372F16',
  info: '#8AB4F8',
  infoSoft: '#1D2A3D',
  inversePrimary: '#17501C',
  onHero: '#FFFFFF',
};

export const HERO_GRADIENT = ['#2E7D32', '#17501C'] as const;
export const CHART_COLOR = '#4CAF50';
export const SCRIM_COLOR = 'rgba(0, 0, 0, 0.5)';
export const RAISED_SHADOW = '0 4px 12px rgba(0, 0, 0, 0.2)';

export const AGEING_COLORS = {
  notDue: CHART_COLOR,
  days1To30: '#FBBC04',
  days31To60: '#FA7B17',
  days61To90: '#EA4335',
  over90: '#A50E0E',
};
