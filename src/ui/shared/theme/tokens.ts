import type { TextStyle } from 'react-native';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const RADIUS = { control: 12, card: 16, hero: 20, pill: 999 } as const;
export const TOUCH_TARGET = { standard: 48, comfortable: 52, large: 64 } as const;
export const MOTION_DURATION_MS = 200;
export const MAX_CONTENT_WIDTH = 680;

export const FONTS = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  extraBold: 'Inter-ExtraBold',
  figure: 'BarlowCondensed-Medium',
  figureBold: 'BarlowCondensed-Bold',
} as const;

interface TypeStyle extends TextStyle {
  fontSize: number;
  lineHeight: number;
  /** Caps the text scale of a variant that is already large, or that has a fixed width. */
  maxScale?: number;
}

const figure: TextStyle = { fontFamily: FONTS.figureBold, fontVariant: ['tabular-nums'] };

export const TYPE_STYLES = {
  title: {
    fontFamily: FONTS.extraBold,
    fontSize: 30,
    lineHeight: 38,
    letterSpacing: -0.6,
    maxScale: 1.3,
  },
  heading: {
    fontFamily: FONTS.extraBold,
    fontSize: 20,
    lineHeight: 26,
    letterSpacing: -0.2,
    maxScale: 1.8,
  },
  body: { fontFamily: FONTS.regular, fontSize: 17, lineHeight: 24 },
  label: { fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 22 },
  labelMedium: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 21, letterSpacing: -0.1 },
  compactLabel: { fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 21, maxScale: 1.3 },
  largeLabel: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26, maxScale: 1.3 },
  labelSmall: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 20 },
  overline: {
    fontFamily: FONTS.bold,
    fontSize: 14,
    lineHeight: 20,
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
  badge: { fontFamily: FONTS.bold, fontSize: 14, lineHeight: 18 },
  tab: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 16, maxScale: 1.2 },
  figure: { ...figure, fontFamily: FONTS.figure, fontSize: 18, lineHeight: 24 },
  figureHeader: { ...figure, fontSize: 16, lineHeight: 20 },
  figureStrong: { ...figure, fontSize: 23, lineHeight: 28 },
  score: { ...figure, fontSize: 28, lineHeight: 32, maxScale: 1.6 },
  display: { ...figure, fontSize: 38, lineHeight: 44, maxScale: 1.4 },
  scoreLarge: { ...figure, fontSize: 64, lineHeight: 72, maxScale: 1 },
  clockCompact: { ...figure, fontSize: 84, lineHeight: 88, maxScale: 1 },
  clock: { ...figure, fontSize: 124, lineHeight: 132, maxScale: 1 },
} satisfies Record<string, TypeStyle>;

export type TextVariant = keyof typeof TYPE_STYLES;

export function getTextStyle(variant: TextVariant, textScale: number): TextStyle {
  const { maxScale = Infinity, ...style }: TypeStyle = TYPE_STYLES[variant];
  const scale = Math.min(textScale, maxScale);
  return { ...style, fontSize: style.fontSize * scale, lineHeight: style.lineHeight * scale };
}
