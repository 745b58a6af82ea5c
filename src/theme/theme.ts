// Every colour, text style and measure of the app. LOOK.md explains them.

import type { TextStyle } from 'react-native';

const lightColors = {
  background: '#FCFCFC',
  fill: '#F2F2F7',
  card: '#FFFFFF',
  border: '#E5E5E5',
  /** Outlines that carry meaning, such as an empty PIN dot or a switch that is off. */
  outline: '#8E8E93',
  text: '#000000',
  secondaryText: '#636366',
  primary: '#0761E0',
  danger: '#C4160C',
  onSolid: '#FFFFFF',
  accent: '#0761E0',
  accentTint: '#F2F8FF',
  success: '#17702B',
  successTint: '#E8F5E9',
  warning: '#8A4B00',
  warningTint: '#FFF3E0',
  error: '#C4160C',
  errorTint: '#FFEBEA',
  sheet: '#FFFFFF',
  scrim: '#00000073',
  paper: '#FFFFFF',
  ink: '#000000',
  faintInk: '#636366',
  fareCardStart: '#111111',
  fareCardEnd: '#333333',
  fareCardBorder: '#00000000',
  fareCardDetail: '#D1D1D6',
  fareCardTrack: '#FFFFFF33',
  free: '#30D158',
  occupied: '#64AEFF',
  stopped: '#FFB84D',
  payment: '#FFD60A',
  stale: '#AEAEB2',
};

export type ColorName = keyof typeof lightColors;

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Record<ColorName, string>;
}

export const lightTheme: Theme = { scheme: 'light', colors: lightColors };

export const darkTheme: Theme = {
  scheme: 'dark',
  colors: {
    ...lightColors,
    background: '#1C1C1E',
    fill: '#2C2C2E',
    card: '#2C2C2E',
    border: '#38383A',
    text: '#FFFFFF',
    secondaryText: '#AEAEB2',
    accent: '#64AEFF',
    accentTint: '#14283F',
    success: '#4CDB70',
    successTint: '#1A3A1A',
    warning: '#FFB84D',
    warningTint: '#3A2A10',
    error: '#FF8078',
    errorTint: '#3A1A1A',
    sheet: '#1C1C1E',
    scrim: '#000000A6',
    fareCardStart: '#000000',
    fareCardEnd: '#1A1A1A',
    fareCardBorder: '#38383A',
  },
};

export const TONES = {
  neutral: { foreground: 'secondaryText', background: 'fill' },
  accent: { foreground: 'accent', background: 'accentTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  error: { foreground: 'error', background: 'errorTint' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;

export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

export const typography = {
  fare: { fontFamily: fonts.semiBold, fontSize: 72, letterSpacing: -2 },
  amount: { fontFamily: fonts.semiBold, fontSize: 44, letterSpacing: -1 },
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  heading: { fontFamily: fonts.semiBold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  figure: { fontFamily: fonts.bold, fontSize: 20, letterSpacing: -0.2 },
  action: { fontFamily: fonts.semiBold, fontSize: 18, lineHeight: 22 },
  strong: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 21 },
  paragraph: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23 },
  banner: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 18 },
  detail: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 },
  label: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 16 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const spacing = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32, screen: 20 };
export const radii = { tile: 14, card: 16, sheet: 22, fareCard: 28, pill: 999 };
export const sizes = { target: 48, button: 56, largeButton: 64, header: 64, tabBar: 58 };

export const MOTION_DURATION_MS = 250;
export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.4;
/** Limit on the system font scale for text in a bar of fixed height. */
export const FIXED_BAR_MAX_FONT_SCALE = 1.2;
/** Limit for headings and for controls that stay on screen while the content scrolls. */
export const CONTROL_MAX_FONT_SCALE = 1.4;
