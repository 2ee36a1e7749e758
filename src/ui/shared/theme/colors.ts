/** Colours that are the same in both themes. */
const fixedColors = {
  heroStart: '#065F46',
  heroEnd: '#053B2E',
  heroLine: 'rgba(255, 255, 255, 0.09)',
  heroOutline: '#8FC4B1',
  onHero: '#FFFFFF',
  onHeroSecondary: '#BBF0DA',
  heroYes: '#6EE7B7',
  heroNo: '#FCA5A5',
  heroMaybe: '#FBBF24',
  heroNeutral: '#E2E8F0',
  brand: '#047857',
  clockPanel: '#020617',
  clockTrack: '#334155',
  maybeBar: '#F59E0B',
  yellowCard: '#FACC15',
  redCard: '#DC2626',
  blueCard: '#2563EB',
  cardOutline: '#111827',
  shade: 'rgba(0, 0, 0, 0.22)',
  scrim: 'rgba(0, 0, 0, 0.55)',
  transparent: 'transparent',
};

export const lightColors = {
  ...fixedColors,
  background: '#F3F5F7',
  surface: '#FFFFFF',
  elevated: '#E9EDF1',
  selectedSegment: '#FFFFFF',
  border: '#DFE4EA',
  outline: '#7B8794',
  text: '#111827',
  textSecondary: '#4B5563',
  primary: '#047857',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DDF5EA',
  warning: '#92400E',
  warningContainer: '#FEF3C7',
  danger: '#B91C1C',
  dangerContainer: '#FEE2E2',
};

export type Palette = typeof lightColors;
export type ColorName = keyof Palette;

export const darkColors: Palette = {
  ...fixedColors,
  background: '#0F172A',
  surface: '#1E293B',
  elevated: '#2B394F',
  selectedSegment: '#0F172A',
  border: '#334155',
  outline: '#8493A8',
  text: '#F8FAFC',
  textSecondary: '#B6C2D2',
  primary: '#34D399',
  onPrimary: '#0F172A',
  primaryContainer: '#123B38',
  warning: '#FBBF24',
  warningContainer: '#3D3017',
  danger: '#FCA5A5',
  dangerContainer: '#45222B',
};

export interface ColorPair {
  background: ColorName;
  foreground: ColorName;
}

export const TONES = {
  neutral: { background: 'elevated', foreground: 'textSecondary' },
  positive: { background: 'primaryContainer', foreground: 'primary' },
  warning: { background: 'warningContainer', foreground: 'warning' },
  danger: { background: 'dangerContainer', foreground: 'danger' },
  solid: { background: 'primary', foreground: 'onPrimary' },
  onHero: { background: 'onHero', foreground: 'heroEnd' },
} satisfies Record<string, ColorPair>;

export type Tone = keyof typeof TONES;

/** Each has a contrast of at least 4.5 with white. */
export const CREST_COLORS = [
  '#0E7490',
  '#B91C1C',
  '#1D4ED8',
  '#A16207',
  '#6D28D9',
  '#BE185D',
  '#15803D',
  '#C2410C',
  '#475569',
  '#86198F',
  '#4D7C0F',
];
