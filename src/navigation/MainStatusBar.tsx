import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { getReadableTextColor } from '@/theme/contrast';
import { useAppTheme } from '@/theme/useAppTheme';

/**
 * Returns the stack's `statusBarStyle` option for a background color. The app
 * uses that option because React Native's `StatusBar` does nothing on iOS 27.
 */
export function getStatusBarStyle(backgroundColor: string): 'light' | 'dark' {
  return getReadableTextColor(backgroundColor) === '#FFFFFF' ? 'light' : 'dark';
}

/**
 * Styles the status bar of the `Main` route, from that route or one of its tabs:
 * for `backgroundColor` while the caller is focused, and otherwise for the theme.
 */
export function MainStatusBar({
  backgroundColor,
}: {
  backgroundColor?: string;
}): null {
  const navigation = useNavigation();
  const { colors } = useAppTheme();
  const isFocused = useIsFocused();
  const statusBarStyle = getStatusBarStyle(
    isFocused && backgroundColor ? backgroundColor : colors.background,
  );
  useEffect(() => {
    (navigation.getParent() ?? navigation).setOptions({ statusBarStyle });
  }, [navigation, statusBarStyle]);
  return null;
}
