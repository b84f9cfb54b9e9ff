import type { TextStyle } from 'react-native';

const palette = {
  white: '#ffffff',
  green50: '#e6f3e8',
  green100: '#dcfce7',
  green200: '#c6f1d6',
  green300: '#7bdca0',
  green500: '#22ab56',
  green600: '#00a63e',
  green700: '#008236',
  green800: '#016630',
  green950: '#03401f',
  lime300: '#d9f24b',
  gray25: '#f7f9f8',
  gray50: '#f1f3f2',
  gray100: '#eaeeec',
  gray200: '#e5e7eb',
  gray400: '#99a1af',
  gray500: '#5f6b66',
  gray600: '#4a5565',
  gray900: '#101828',
  amber100: '#fef3c6',
  amber900: '#7b3306',
  blue100: '#dbeafe',
  blue900: '#1c398e',
  red50: '#fef2f2',
  red100: '#ffe2e2',
  red400: '#ff6467',
  red600: '#d4183d',
  red800: '#9f0712',
} as const;

export const colors = {
  primary: palette.green700,
  primaryDark: palette.green800,
  primaryTint: palette.green50,
  primarySoft: palette.green100,
  primaryBright: palette.green600,
  ball: palette.lime300,

  page: palette.gray25,
  card: palette.white,
  input: palette.gray50,
  track: palette.gray100,
  border: palette.gray200,
  divider: palette.gray50,
  overlay: 'rgba(16, 24, 40, 0.5)',

  text: palette.gray900,
  textSecondary: palette.gray500,
  textNeutral: palette.gray600,
  textDisabled: palette.gray400,
  textInverse: palette.white,
  textInverseMuted: '#f0fdf4',

  danger: palette.red600,
  dangerBright: palette.red400,
  dangerTint: palette.red50,
  warningTint: palette.amber100,
} as const;

export type ColorName = keyof typeof colors;

/** Fill and text pairs. Each has a contrast of at least 4.5:1; `inverse` is for green surfaces. */
export const tones = {
  success: { fill: palette.green100, text: palette.green800 },
  warning: { fill: palette.amber100, text: palette.amber900 },
  info: { fill: palette.blue100, text: palette.blue900 },
  danger: { fill: palette.red100, text: palette.red800 },
  neutral: { fill: palette.gray50, text: palette.gray600 },
  inverse: { fill: 'rgba(3, 64, 31, 0.45)', text: palette.white },
} as const;

export type Tone = keyof typeof tones;

export const statusTones = {
  pending: 'warning',
  confirmed: 'success',
  completed: 'info',
  no_show: 'danger',
  cancelled: 'neutral',
  blocked: 'neutral',
} as const satisfies Record<string, Tone>;

/** Occupancy colors, from empty to full. */
export const heatmapScale = [
  palette.gray50,
  palette.green200,
  palette.green300,
  palette.green500,
  palette.green800,
] as const;

export const gradients = {
  hero: [palette.green950, palette.green700],
  tabBar: [palette.green700, palette.green800],
} as const;

export const spacing = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export type Spacing = keyof typeof spacing;

export const radii = { block: 8, input: 12, card: 14, hero: 18, sheet: 24, pill: 999 } as const;

export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.6 },
  title: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  heading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  secondary: {
    fontFamily: fonts.regular,
    fontSize: 13,
    lineHeight: 18,
    color: colors.textSecondary,
  },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16, color: colors.textSecondary },
  overline: {
    fontFamily: fonts.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
    color: colors.textSecondary,
  },
  micro: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 14 },
} as const satisfies Record<string, TextStyle>;

export const shadows = {
  raised: { boxShadow: '0 1px 3px rgba(16, 24, 40, 0.16)' },
  floating: { boxShadow: '0 6px 16px rgba(16, 24, 40, 0.24)' },
} as const;

/** Animation durations in milliseconds. */
export const durations = { feedback: 150, transition: 220 } as const;

export const TOUCH_TARGET = 48;

/** Height of the tab bar above the bottom safe area. */
export const TAB_BAR_HEIGHT = 62;

/** Bottom padding that lets the last row of a list scroll clear of a floating action button. */
export const FAB_CLEARANCE = 88;

/** Font scale limit for headers, tabs and grids, whose height is fixed. */
export const COMPACT_MAX_FONT_SCALE = 1.3;
