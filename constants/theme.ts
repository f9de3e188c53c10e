const LIGHT_COLORS = {
  /** Brand color for text, icons and lines. */
  primary: '#4A25B5',
  /** Brand color as the background of `onPrimary` content. */
  primaryFill: '#4A25B5',
  primaryTint: '#EEE9FE',
  primaryOutline: '#8C74DD',
  onPrimary: '#FFFFFF',
  onPrimaryMuted: '#F3EAFB',
  headerControl: 'rgba(255, 255, 255, 0.13)',
  page: '#F8FAFC',
  card: '#FFFFFF',
  fill: '#F1F5F9',
  border: '#E2E8F0',
  borderStrong: '#CBD5E1',
  heading: '#0F172A',
  body: '#475569',
  caption: '#556277',
  success: '#065F46',
  warning: '#92400E',
  error: '#991B1B',
  clash: '#DC2626',
  backdrop: 'rgba(15, 23, 42, 0.55)',
};

const DARK_COLORS: typeof LIGHT_COLORS = {
  primary: '#C4B5FD',
  primaryFill: '#6D4AE0',
  primaryTint: '#2B2357',
  primaryOutline: '#8C74DD',
  onPrimary: '#FFFFFF',
  onPrimaryMuted: '#F3EAFB',
  headerControl: 'rgba(255, 255, 255, 0.13)',
  page: '#0B1020',
  card: '#161D31',
  fill: '#212A42',
  border: '#2A3450',
  borderStrong: '#46536F',
  heading: '#F1F5F9',
  body: '#CBD5E1',
  caption: '#AEBACD',
  success: '#6EE7B7',
  warning: '#FCD34D',
  error: '#FCA5A5',
  clash: '#F87171',
  backdrop: 'rgba(2, 4, 12, 0.72)',
};

const LIGHT_TONES = {
  brand: { fill: LIGHT_COLORS.primaryTint, accent: LIGHT_COLORS.primary },
  neutral: { fill: LIGHT_COLORS.fill, accent: LIGHT_COLORS.body },
  success: { fill: '#D1FAE5', accent: LIGHT_COLORS.success },
  warning: { fill: '#FEF3C7', accent: LIGHT_COLORS.warning },
  error: { fill: '#FEF2F2', accent: LIGHT_COLORS.error },
  sky: { fill: '#E0F2FE', accent: '#0369A1' },
  indigo: { fill: '#E0E7FF', accent: '#4338CA' },
  green: { fill: '#DCFCE7', accent: '#15803D' },
  fuchsia: { fill: '#FAE8FF', accent: '#A21CAF' },
  yellow: { fill: '#FEF9C3', accent: '#A16207' },
  orange: { fill: '#FFEDD5', accent: '#C2410C' },
  teal: { fill: '#CCFBF1', accent: '#0F766E' },
  purple: { fill: '#F3E8FF', accent: '#7E22CE' },
  pink: { fill: '#FCE7F3', accent: '#BE185D' },
};

const DARK_TONES: typeof LIGHT_TONES = {
  brand: { fill: DARK_COLORS.primaryTint, accent: DARK_COLORS.primary },
  neutral: { fill: DARK_COLORS.fill, accent: DARK_COLORS.body },
  success: { fill: '#0F352C', accent: DARK_COLORS.success },
  warning: { fill: '#3A2C10', accent: DARK_COLORS.warning },
  error: { fill: '#3B181E', accent: DARK_COLORS.error },
  sky: { fill: '#10304A', accent: '#7DD3FC' },
  indigo: { fill: '#252A5C', accent: '#A5B4FC' },
  green: { fill: '#143724', accent: '#86EFAC' },
  fuchsia: { fill: '#421C48', accent: '#F0ABFC' },
  yellow: { fill: '#383212', accent: '#FDE047' },
  orange: { fill: '#432714', accent: '#FDBA74' },
  teal: { fill: '#0F3838', accent: '#5EEAD4' },
  purple: { fill: '#342055', accent: '#D8B4FE' },
  pink: { fill: '#451A33', accent: '#F9A8D4' },
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type ToneName = keyof typeof LIGHT_TONES;

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Record<ColorName, string>;
  /** Each `accent` has a contrast ratio of at least 4.5 on its `fill`. */
  tones: Record<ToneName, { fill: string; accent: string }>;
  gradient: readonly [string, string, string];
  /** Values for the `boxShadow` style. */
  shadows: { card: string; primary: string; floating: string };
}

export const LIGHT_THEME: Theme = {
  scheme: 'light',
  colors: LIGHT_COLORS,
  tones: LIGHT_TONES,
  gradient: ['#2A1472', '#6A2399', '#B0357F'],
  shadows: {
    card: '0 2px 6px rgba(15, 23, 42, 0.06)',
    primary: '0 4px 10px rgba(74, 37, 181, 0.28)',
    floating: '0 10px 30px rgba(15, 23, 42, 0.22)',
  },
};

export const DARK_THEME: Theme = {
  scheme: 'dark',
  colors: DARK_COLORS,
  tones: DARK_TONES,
  gradient: ['#1F0F57', '#521B78', '#8A2963'],
  shadows: {
    card: '0 2px 6px rgba(0, 0, 0, 0.25)',
    primary: '0 4px 10px rgba(0, 0, 0, 0.35)',
    floating: '0 10px 30px rgba(0, 0, 0, 0.55)',
  },
};

export const SUBJECT_TONES = [
  'sky',
  'indigo',
  'green',
  'fuchsia',
  'yellow',
  'orange',
  'teal',
  'purple',
] as const satisfies readonly ToneName[];

export const LOGO_COLORS = { tile: '#FFFFFF', bell: '#4A25B5', clapper: '#B0357F' } as const;

/** One family for each weight: Android does not apply `fontWeight` to fonts loaded at runtime. */
export const FONTS = {
  regular: 'Inter-Regular',
  semibold: 'Inter-SemiBold',
  heavy: 'Inter-ExtraBold',
} as const;

export const RADII = {
  input: 12,
  iconBox: 14,
  button: 18,
  card: 20,
  tile: 24,
  sheet: 28,
  pill: 999,
} as const;

/** The same in both themes. */
export const PHOTO_VIEWER_BACKGROUND = '#000000';

export const SPACING = { gutter: 20, card: 16, gap: 12, small: 8, tiny: 4 } as const;

/** Values for `maxFontSizeMultiplier`. The largest iOS text size is over 300%. */
export const MAX_FONT_SCALES = {
  content: 2,
  /** Headers do not scroll, so they must leave room for a form above the keyboard. */
  header: 1.4,
} as const;

export const SIZES = {
  touchTarget: 44,
  inputHeight: 50,
  narrowBreakpoint: 360,
  wideBreakpoint: 900,
  contentWidth: 720,
  wideContentWidth: 1200,
  sheetWidth: 540,
} as const;
