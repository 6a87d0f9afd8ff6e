import type { Theme } from '@react-navigation/native';

import type { AppTheme } from './themes';
import { fontFamily } from './tokens';

export function toNavigationTheme({ dark, colors }: AppTheme): Theme {
  return {
    dark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.outline,
      notification: colors.error,
    },
    fonts: {
      regular: { fontFamily: fontFamily.medium, fontWeight: 'normal' },
      medium: { fontFamily: fontFamily.medium, fontWeight: 'normal' },
      bold: { fontFamily: fontFamily.bold, fontWeight: 'normal' },
      heavy: { fontFamily: fontFamily.extraBold, fontWeight: 'normal' },
    },
  };
}
