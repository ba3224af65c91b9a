import type { TextStyle } from 'react-native';

export type ColorScheme = 'light' | 'dark';

const darkPalette = {
  background: '#080E14',
  surface: '#121820',
  text: '#F2E9DA',
  textSecondary: '#B9AD9A',
  accent: '#E2C58D',
  accentSecondary: '#A899FF',
  primary: '#E2C58D',
  onPrimary: '#080E14',
  success: '#6ECF8B',
  warning: '#E0A65A',
  error: '#F2707A',
};

type Palette = typeof darkPalette;

const lightPalette: Palette = {
  background: '#F6F0E4',
  surface: '#FFFCF6',
  text: '#141A22',
  textSecondary: '#5E5344',
  accent: '#7A5A1E',
  accentSecondary: '#5546D6',
  primary: '#141A22',
  onPrimary: '#F2DFB4',
  success: '#1F6F3F',
  warning: '#8A5410',
  error: '#B4232F',
};

/** A color that also has a translucent fill, named `<tone>Tint`. */
export type Tone = 'accent' | 'accentSecondary' | 'success' | 'warning' | 'error';

export type ColorName =
  | keyof Palette
  | `${Tone}Tint`
  | 'borderStrong'
  | 'border'
  | 'borderSubtle'
  | 'selection'
  | 'backdrop'
  | 'photoBackground'
  | 'photoOverlay'
  | 'onPhoto'
  | 'onPhotoAccent';

export type Colors = Record<ColorName, string>;

export interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
}

/** Appends `alpha` (0 to 1) to a `#RRGGBB` color. */
function applyAlpha(color: string, alpha: number): string {
  const alphaByte = Math.round(alpha * 255);
  return color + alphaByte.toString(16).padStart(2, '0');
}

function deriveColors(palette: Palette): Colors {
  return {
    ...palette,
    accentTint: applyAlpha(palette.accent, 0.12),
    accentSecondaryTint: applyAlpha(palette.accentSecondary, 0.16),
    successTint: applyAlpha(palette.success, 0.12),
    warningTint: applyAlpha(palette.warning, 0.12),
    errorTint: applyAlpha(palette.error, 0.12),
    borderStrong: applyAlpha(palette.accent, 0.6),
    border: applyAlpha(palette.accent, 0.28),
    borderSubtle: applyAlpha(palette.accent, 0.14),
    selection: applyAlpha(palette.accent, 0.18),
    backdrop: applyAlpha('#030712', 0.72),
    // Photos have a black background in both themes, so controls over them use the dark palette.
    photoBackground: '#000000',
    photoOverlay: applyAlpha('#000000', 0.6),
    onPhoto: darkPalette.text,
    onPhotoAccent: darkPalette.accent,
  };
}

export const themes: Record<ColorScheme, Theme> = {
  dark: { colorScheme: 'dark', colors: deriveColors(darkPalette) },
  light: { colorScheme: 'light', colors: deriveColors(lightPalette) },
};

/** Each weight is its own family: Android does not select a runtime-loaded font by `fontWeight`. */
export const fonts = {
  serif: 'SourceSerif4_400Regular',
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const typography = {
  amount: { fontFamily: fonts.serif, fontSize: 44, lineHeight: 52 },
  screenTitle: { fontFamily: fonts.serif, fontSize: 34, lineHeight: 39 },
  stampTitle: { fontFamily: fonts.serif, fontSize: 28, lineHeight: 33 },
  sectionTitle: { fontFamily: fonts.serif, fontSize: 24, lineHeight: 29 },
  cardTitle: { fontFamily: fonts.serif, fontSize: 21, lineHeight: 26 },
  rowTitle: { fontFamily: fonts.serif, fontSize: 17, lineHeight: 23 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  smallStrong: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  button: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  // A line height misaligns the text of a single-line input on iOS.
  input: { fontFamily: fonts.regular, fontSize: 16 },
  overline: {
    fontFamily: fonts.bold,
    fontSize: 12,
    lineHeight: 18,
    letterSpacing: 1.3,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const spacing = {
  xxs: 4,
  xs: 8,
  sm: 12,
  md: 16,
  lg: 20,
  xl: 24,
  xxl: 32,
  gutter: 18,
} as const;

export const radii = {
  small: 10,
  input: 13,
  button: 14,
  row: 14,
  card: 18,
  sheet: 24,
  full: 999,
} as const;

export const sizes = {
  border: 1,
  touchTarget: 44,
  input: 50,
  button: 52,
  row: 56,
  thumbnailSmall: 52,
  thumbnail: 62,
  iconSmall: 16,
  icon: 20,
  iconLarge: 24,
  maxContentWidth: 640,
} as const;

export const opacities = { pressed: 0.72, disabled: 0.45 } as const;

/** In milliseconds. */
export const durations = { fade: 220, pulse: 900 } as const;
