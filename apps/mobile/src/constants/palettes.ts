const LIGHT = {
  text: '#2B1433',
  textMuted: '#5C5363',
  background: '#FBF8FC',
  surface: '#FFFFFF',
  surfaceTinted: '#F1EAF6',
  ruledLine: '#DCCDE5',
  border: '#E5DAEA',
  outline: '#2B1433',
  control: '#85758D',
  primary: '#6A2F7A',
  primaryTint: '#F0E8F3',
  onPrimary: '#FFFFFF',
  highlight: '#E5F263',
  onHighlight: '#2B1433',
  danger: '#B8321C',
  dangerTint: '#F9E2DC',
  success: '#23704B',
  successTint: '#DDEFE4',
  scrim: '#2B143380',
};

export type ThemeColors = typeof LIGHT;

const DARK: ThemeColors = {
  text: '#F4ECF6',
  textMuted: '#CDBBD4',
  background: '#17111A',
  surface: '#221A26',
  surfaceTinted: '#261D2A',
  ruledLine: '#3A2E3F',
  border: '#3D3242',
  outline: '#8E7A97',
  control: '#8E7A97',
  primary: '#D7A6E6',
  primaryTint: '#3A2A41',
  onPrimary: '#2B1433',
  highlight: '#E5F263',
  onHighlight: '#2B1433',
  danger: '#F2836F',
  dangerTint: '#3E1C16',
  success: '#7CCB9E',
  successTint: '#1E3327',
  scrim: '#000000B3',
};

const LIGHT_HIGH_CONTRAST: ThemeColors = {
  ...LIGHT,
  text: '#14061A',
  textMuted: '#2B1433',
  background: '#FFFFFF',
  border: '#5C5363',
  outline: '#14061A',
  control: '#5C5363',
  primary: '#4A1858',
  danger: '#82200F',
  success: '#124B30',
};

const DARK_HIGH_CONTRAST: ThemeColors = {
  ...DARK,
  text: '#FFFFFF',
  textMuted: '#F4ECF6',
  background: '#000000',
  border: '#B3A0BB',
  outline: '#FFFFFF',
  primary: '#EFD0F9',
  onPrimary: '#14061A',
  danger: '#FFB8AB',
  success: '#A8E8C4',
};

export const PALETTES = {
  light: { standard: LIGHT, highContrast: LIGHT_HIGH_CONTRAST },
  dark: { standard: DARK, highContrast: DARK_HIGH_CONTRAST },
};

/** Drawings keep these colors in every theme. */
export const ILLUSTRATION_COLORS = {
  ink: '#2B1433',
  white: '#FFFFFF',
  cream: '#FFF6E3',
  sand: '#F3D9B1',
  citron: '#E5F263',
  amber: '#FFBE4D',
  brown: '#B5713F',
  peach: '#FFC4A3',
  blush: '#FFB09A',
  coral: '#F2705A',
  terracotta: '#E8664F',
  pink: '#F9B3C8',
  lilac: '#E2C6EC',
  lavender: '#B07CC6',
  plum: '#7A4A8A',
  darkPlum: '#5A3569',
  mint: '#B5E3CB',
  green: '#7CBF6A',
  darkGreen: '#4E9A63',
};
