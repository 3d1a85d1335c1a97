/** The only source of design tokens. `tailwind.config.js` reads this file. */

export const colors = {
  background: '#0a0a0a',
  surface: '#1c1c1c',
  raised: '#242424',
  highlight: '#2a2a2a',
  track: '#4a4a4a',
  primary: '#ffffff',
  secondary: 'rgba(255, 255, 255, 0.7)',
  muted: 'rgba(255, 255, 255, 0.55)',
  divider: 'rgba(255, 255, 255, 0.08)',
  scrim: 'rgba(0, 0, 0, 0.6)',
  /** Text and icons on an accent or white fill. */
  inverse: '#0a0a0a',
  success: '#4ade80',
  warning: '#fbbf24',
  error: '#f87171',
} as const;

export const accentColors = {
  sky: '#0ea5e9',
  teal: '#14b8a6',
  green: '#22c55e',
  orange: '#f97316',
  violet: '#a78bfa',
  pink: '#f472b6',
} as const;

export const sectionColors = {
  convert: '#38bdf8',
  optimize: '#4ade80',
  create: '#fb923c',
  smart: '#a78bfa',
  effects: '#f472b6',
} as const;

export const checkerboardColors = ['#2e2e2e', '#454545'] as const;

export const heroGradientColors = ['#075985', '#12304a', '#1e1b4b'] as const;

/** Colors that tools draw into the user's image. */
export const contentColors = {
  white: '#ffffff',
  black: '#000000',
  cream: '#f5efe0',
  red: '#ef4444',
  orange: '#f97316',
  yellow: '#facc15',
  green: '#22c55e',
  blue: '#3b82f6',
  navy: '#1e3a8a',
  purple: '#8b5cf6',
  pink: '#ec4899',
} as const;

/** The four greens of Pixel Art's handheld console palette. */
export const handheldPalette = ['#0f2a16', '#3a6634', '#86a846', '#d8e8a0'] as const;

export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const textVariants = {
  display: { fontSize: 48, lineHeight: 56, fontFamily: fontFamilies.bold, letterSpacing: -1 },
  screenTitle: { fontSize: 28, lineHeight: 34, fontFamily: fontFamilies.bold, letterSpacing: -0.6 },
  result: { fontSize: 26, lineHeight: 32, fontFamily: fontFamilies.bold, letterSpacing: -0.5 },
  stateTitle: { fontSize: 22, lineHeight: 28, fontFamily: fontFamilies.bold, letterSpacing: -0.3 },
  section: { fontSize: 17, lineHeight: 22, fontFamily: fontFamilies.bold },
  button: { fontSize: 16, lineHeight: 20, fontFamily: fontFamilies.semibold },
  strong: { fontSize: 15, lineHeight: 20, fontFamily: fontFamilies.semibold },
  row: { fontSize: 15, lineHeight: 20, fontFamily: fontFamilies.medium },
  body: { fontSize: 15, lineHeight: 22, fontFamily: fontFamilies.regular },
  chip: { fontSize: 13, lineHeight: 18, fontFamily: fontFamilies.medium },
  overline: { fontSize: 12, lineHeight: 16, fontFamily: fontFamilies.semibold, letterSpacing: 0.8 },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: fontFamilies.regular },
  tab: { fontSize: 11, lineHeight: 14, fontFamily: fontFamilies.medium },
} as const;

export const durationsMs = { press: 100, fade: 150, push: 200, sheet: 250 } as const;

export const PRESSED_SCALE = 0.97;

/** Below this width, dense rows use smaller text or stack. */
export const NARROW_WINDOW_WIDTH = 360;

/** Screens wider than this (tablets) center their content. */
export const MAX_CONTENT_WIDTH = 720;

/** Returns a `#rrggbb` color at the 13% opacity of icon tiles and selected chips. */
export function getTintColor(hexColor: string): string {
  return `${hexColor}21`;
}

/** Returns the border and fill of a chip or tile. */
export function getChoiceFill(
  accent: string,
  isSelected = false,
): { borderColor: string; backgroundColor: string } {
  return isSelected
    ? { borderColor: accent, backgroundColor: getTintColor(accent) }
    : { borderColor: colors.surface, backgroundColor: colors.surface };
}
