import type { TextStyle, ViewStyle } from 'react-native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
} from 'react-native-paper';

import type { ThemeName } from '@/domain/settings';

import { classicPalette, type Palette, stadiumPalette } from './palettes';
import { fontFamily, radius, typography } from './tokens';

/** What differs between the themes besides color. Screens never test the theme's name. */
export interface Decoration {
  cardShadow: ViewStyle;
  /** The frame of a sticky note or stat tile. */
  noteFrame: ViewStyle;
  tiltDegrees: number;
  memoText: TextStyle;
}

export interface AppTheme extends MD3Theme {
  colors: MD3Theme['colors'] & Palette;
  decoration: Decoration;
}

const fonts = configureFonts({
  config: {
    fontFamily: fontFamily.medium,
    fontWeight: 'normal',
    letterSpacing: 0,
  },
});

export const THEMES: Record<ThemeName, AppTheme> = {
  classic: {
    ...MD3LightTheme,
    fonts,
    colors: { ...MD3LightTheme.colors, ...classicPalette },
    decoration: {
      cardShadow: { boxShadow: '0 3px 9px rgba(51, 45, 37, 0.08)' },
      noteFrame: {
        borderRadius: 3,
        boxShadow: '0 3px 8px rgba(51, 45, 37, 0.12)',
      },
      tiltDegrees: 1,
      memoText: {
        fontFamily: fontFamily.handwriting,
        fontSize: 22,
        lineHeight: 25,
        color: classicPalette.onSurface,
      },
    },
  },
  stadium: {
    ...MD3DarkTheme,
    fonts,
    colors: { ...MD3DarkTheme.colors, ...stadiumPalette },
    decoration: {
      cardShadow: {},
      noteFrame: {
        borderRadius: radius.card,
        borderWidth: 1,
        borderColor: stadiumPalette.outline,
      },
      tiltDegrees: 0,
      memoText: {
        ...typography.body,
        fontSize: 14,
        color: stadiumPalette.onSurfaceVariant,
      },
    },
  },
};
