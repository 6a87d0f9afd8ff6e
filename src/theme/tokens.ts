import type { TextStyle } from 'react-native';

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
} as const;

export const SCREEN_MARGIN = spacing.xl;
export const MIN_TOUCH_SIZE = 44;

export const radius = {
  input: 10,
  button: 12,
  card: 14,
  sheet: 24,
  pill: 999,
} as const;

/** PostScript names, which are also the file names in `src/assets/fonts`. */
export const fontFamily = {
  medium: 'Pretendard-Medium',
  bold: 'Pretendard-Bold',
  extraBold: 'Pretendard-ExtraBold',
  numeric: 'BarlowCondensed-SemiBold',
  handwriting: 'NanumPen-Regular',
} as const;

/** The ratio of the largest standard system text size to the default one. */
export const MAX_FONT_SCALE = 1.35;

/** The limit for text that is already large or has no room to grow. */
export const LIMITED_FONT_SCALE = 1.15;

export const typography = {
  title: { fontFamily: fontFamily.extraBold, fontSize: 26, lineHeight: 33 },
  subtitle: { fontFamily: fontFamily.bold, fontSize: 20, lineHeight: 27 },
  heading: { fontFamily: fontFamily.bold, fontSize: 17, lineHeight: 23 },
  body: { fontFamily: fontFamily.medium, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamily.bold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fontFamily.medium, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fontFamily.bold, fontSize: 13, lineHeight: 18 },
  micro: { fontFamily: fontFamily.medium, fontSize: 12, lineHeight: 16 },
  numberSmall: { fontFamily: fontFamily.numeric, fontSize: 18, lineHeight: 23 },
  number: { fontFamily: fontFamily.numeric, fontSize: 24, lineHeight: 29 },
  numberLarge: { fontFamily: fontFamily.numeric, fontSize: 32, lineHeight: 39 },
  numberHero: { fontFamily: fontFamily.numeric, fontSize: 52, lineHeight: 62 },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typography;
