const lightColors = {
  background: '#F3F6F7',
  surface: '#FFFFFF',
  surfaceVariant: '#E3EAED',
  onSurface: '#12222B',
  onSurfaceVariant: '#566872',
  outline: '#7C8D96',
  outlineVariant: '#DCE4E8',
  primary: '#0A6570',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DCEFF1',
  selection: '#ECF6F7',
  currentPoint: '#C96A00',
  increase: '#B9322A',
  increaseContainer: '#FBE9E7',
  decrease: '#1F5FBF',
  humidityLine: '#1B7F8B',
  enthalpyLine: '#85693F',
  wetBulbLine: '#4A6FA5',
  volumeLine: '#7A5C99',
  comfortZone: '#2B7A3B',
  fog: '#DDE6EA',
  backdrop: 'rgba(13, 22, 27, 0.45)',
};

export type Colors = typeof lightColors;

const darkColors: Colors = {
  background: '#0D161B',
  surface: '#16232A',
  surfaceVariant: '#283942',
  onSurface: '#E7EFF2',
  onSurfaceVariant: '#9BAEB8',
  outline: '#6E828C',
  outlineVariant: '#283942',
  primary: '#63CBD6',
  onPrimary: '#0D161B',
  primaryContainer: '#143A41',
  selection: '#152F36',
  currentPoint: '#FFB04A',
  increase: '#FF8F85',
  increaseContainer: '#3E2322',
  decrease: '#86B7FF',
  humidityLine: '#58B4BF',
  enthalpyLine: '#C2A577',
  wetBulbLine: '#93B2E0',
  volumeLine: '#BFA3DC',
  comfortZone: '#7BCF8B',
  fog: '#22323B',
  backdrop: 'rgba(0, 0, 0, 0.6)',
};

export const COLORS = { light: lightColors, dark: darkColors };

export const FONTS = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
} as const;

/** Line heights leave room for Thai and Vietnamese marks. */
export const TYPOGRAPHY = {
  display: { fontSize: 34, lineHeight: 42, fontFamily: FONTS.semibold, letterSpacing: -0.6 },
  title: { fontSize: 26, lineHeight: 36, fontFamily: FONTS.semibold, letterSpacing: -0.6 },
  value: { fontSize: 22, lineHeight: 30, fontFamily: FONTS.semibold, letterSpacing: -0.2 },
  heading: { fontSize: 17, lineHeight: 24, fontFamily: FONTS.semibold, letterSpacing: -0.2 },
  strong: { fontSize: 15, lineHeight: 22, fontFamily: FONTS.semibold, letterSpacing: -0.1 },
  body: { fontSize: 15, lineHeight: 22, fontFamily: FONTS.regular, letterSpacing: 0 },
  label: { fontSize: 13, lineHeight: 19, fontFamily: FONTS.medium, letterSpacing: 0 },
  detail: { fontSize: 13, lineHeight: 19, fontFamily: FONTS.regular, letterSpacing: 0 },
  caption: { fontSize: 12, lineHeight: 18, fontFamily: FONTS.regular, letterSpacing: 0 },
} as const;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const RADIUS = { field: 12, card: 16, sheet: 24, pill: 999 } as const;
export const TOUCH_TARGET = 44;

/** A window narrower than this, at normal font size, gets the layouts for a small phone. */
export const NARROW_WIDTH = 360;

/** Screens at least this wide show two columns. */
export const TABLET_WIDTH = 720;
