export const LIGHT_COLORS = {
  background: '#FAF7F2',
  surface: '#FFFFFF',
  surfaceMuted: '#F1ECE4',
  border: '#E8E1D7',
  /** Outlines of unchecked controls, which need a contrast of 3:1. */
  outline: '#8C8176',
  text: '#211C17',
  textSecondary: '#6A6056',
  accent: '#B8431F',
  onAccent: '#FFFFFF',
  accentMuted: '#FCE9DF',
  success: '#22694F',
  warning: '#8A5A00',
  danger: '#B3202C',
  dangerMuted: '#FBE4E3',
  /** Toasts and selected chips. */
  inverseSurface: '#211C17',
  inverseText: '#FAF7F2',
  inverseAccent: '#F5946F',
  scrim: '#16131173',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  background: '#161311',
  surface: '#221E1B',
  surfaceMuted: '#2D2824',
  border: '#37312C',
  outline: '#857A70',
  text: '#F5F0E9',
  textSecondary: '#B0A69B',
  accent: '#F5946F',
  onAccent: '#2A1208',
  accentMuted: '#3B231A',
  success: '#82CFAE',
  warning: '#EBC16A',
  danger: '#FF9A9A',
  dangerMuted: '#421F20',
  inverseSurface: '#F5F0E9',
  inverseText: '#211C17',
  inverseAccent: '#B8431F',
  scrim: '#00000099',
};
