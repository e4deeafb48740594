import type { TextStyle } from 'react-native';

export const colors = {
  background: '#131313',
  sheet: '#1A1A1A',
  tabBar: '#262626',
  card: 'rgba(255, 255, 255, 0.06)',
  cardBorder: 'rgba(255, 255, 255, 0.08)',
  control: 'rgba(255, 255, 255, 0.10)',
  track: 'rgba(255, 255, 255, 0.12)',
  outline: 'rgba(255, 255, 255, 0.42)',
  scrim: 'rgba(0, 0, 0, 0.62)',
  transparent: 'rgba(19, 19, 19, 0)',
  text: '#FFFFFF',
  textSecondary: 'rgba(255, 255, 255, 0.68)',
  textCaption: 'rgba(255, 255, 255, 0.60)',
  onAccent: '#131313',
  accent: '#FF6B9D',
  accentEnd: '#FF6B35',
  accentText: '#FF8FB5',
  accentTint: 'rgba(255, 107, 157, 0.14)',
  accentBorder: 'rgba(255, 107, 157, 0.30)',
  success: '#5FE0A0',
  successTint: 'rgba(95, 224, 160, 0.14)',
  gold: '#FFC94D',
  goldTint: 'rgba(255, 201, 77, 0.14)',
  night: '#B79CFF',
  nightTint: 'rgba(183, 156, 255, 0.14)',
  error: '#FF7A7A',
  errorTint: 'rgba(255, 122, 122, 0.14)',
} as const;

export type ColorName = keyof typeof colors;

export const gradients = {
  accent: [colors.accent, colors.accentEnd],
  leadCard: ['rgba(255, 107, 157, 0.20)', 'rgba(255, 107, 53, 0.07)'],
  scanGlow: ['rgba(255, 107, 157, 0)', 'rgba(255, 107, 157, 0.45)'],
  fadeToBackground: [colors.transparent, colors.background],
} as const;

/** One family per font file: Android cannot pick a file by `fontWeight`. */
export const fonts = {
  medium: 'PlusJakartaSans-Medium',
  semiBold: 'PlusJakartaSans-SemiBold',
  bold: 'PlusJakartaSans-Bold',
  extraBold: 'PlusJakartaSans-ExtraBold',
} as const;

export const typography = {
  display: { fontFamily: fonts.extraBold, fontSize: 38, lineHeight: 46, letterSpacing: -1 },
  title: { fontFamily: fonts.extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  heading: { fontFamily: fonts.bold, fontSize: 21, lineHeight: 28, letterSpacing: -0.2 },
  section: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  button: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 22 },
  small: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 19 },
  chip: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 17 },
  label: {
    fontFamily: fonts.bold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export const spacing = { tiny: 4, small: 8, gap: 12, card: 16, screen: 20, large: 28 } as const;

export const radii = { small: 12, card: 16, leadCard: 20, sheet: 28, capsule: 999 } as const;

export const sizes = { touchTarget: 44, button: 56, chip: 36, tabBar: 64 } as const;

export const durations = { fade: 200, sheet: 250, entry: 300 } as const;

export const MAX_FONT_SCALE = 1.5;
/** Titles are large already, so they grow less, as the system's own do. */
export const MAX_TITLE_FONT_SCALE = 1.15;
