import { useTheme } from 'react-native-paper';

import type { AppTheme } from './themes';

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}

/** Returns a hook that gives the current theme's styles, created once per theme. */
export function createThemedStyles<Styles>(
  createStyles: (theme: AppTheme) => Styles,
): () => Styles {
  const stylesByTheme = new WeakMap<AppTheme, Styles>();
  return function useStyles(): Styles {
    const theme = useAppTheme();
    const styles = stylesByTheme.get(theme) ?? createStyles(theme);
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
