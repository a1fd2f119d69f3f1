// The one source of colors for the app, the viewer and the sender pages.

export const brandColors = {
  teal: '#2EE6B8',
  blue: '#4FC3FF',
  violet: '#B7A0FF',
  yellow: '#FFD66B',
  streak: '#FF8A3D',
  freeze: '#7CCBFF',
  /** Text and icons on any brand color or on the brand gradient. */
  onBrand: '#06231C',
  /** Controls on the brand gradient. */
  translucentSurface: 'rgba(255, 255, 255, 0.55)',
};

const darkColors = {
  canvas: '#101417',
  surface: '#1A2024',
  surfaceRaised: '#262F35',
  border: '#2E383E',
  text: '#F3F7F6',
  textMuted: '#9FB0B0',
  accent: brandColors.teal,
  onAccent: brandColors.onBrand,
  accentText: brandColors.teal,
  accentContainer: '#12332D',
  warning: '#FFC55C',
  warningContainer: '#352B15',
  danger: '#FF8A8F',
  onDanger: '#2B0709',
  offlineBar: '#2E383E',
  onOfflineBar: '#F3F7F6',
};

export type ThemeColors = typeof darkColors;

const lightColors: ThemeColors = {
  canvas: '#F3F6F5',
  surface: '#FFFFFF',
  surfaceRaised: '#E4EBE9',
  border: '#D9E2DF',
  text: '#101817',
  textMuted: '#526361',
  accent: brandColors.teal,
  onAccent: brandColors.onBrand,
  accentText: '#006F56',
  accentContainer: '#D3F7EC',
  warning: '#7A4E00',
  warningContainer: '#FFEFC9',
  danger: '#BE2230',
  onDanger: '#FFFFFF',
  offlineBar: '#101817',
  onOfflineBar: '#F3F7F6',
};

export const themeColors = {
  light: lightColors,
  dark: darkColors,
  black: {...darkColors, canvas: '#000000'},
};
