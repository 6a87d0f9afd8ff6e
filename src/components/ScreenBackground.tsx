import { type ReactElement, type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { useAppTheme } from '@/theme/useAppTheme';

const GLOW_HEIGHT = 260;

/** Fills the screen with the theme's background and pads for the status bar. */
export function ScreenBackground({
  children,
}: {
  children?: ReactNode;
}): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const gradientId = useId();
  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      <Svg aria-hidden width="100%" height={GLOW_HEIGHT} style={styles.glow}>
        <Defs>
          <RadialGradient id={gradientId} cx="50%" cy="0%" r="100%">
            <Stop offset={0} stopColor={colors.backgroundGlow} />
            <Stop offset={1} stopColor={colors.background} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      <View style={[styles.fill, { paddingTop: insets.top }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  glow: { position: 'absolute', top: 0, left: 0 },
});
