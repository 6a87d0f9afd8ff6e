import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getContrastRatio } from '@/theme/contrast';
import { radius } from '@/theme/tokens';
import { useAppTheme } from '@/theme/useAppTheme';

/** Below this contrast with the surface, a badge gets a stronger outline. */
const MIN_VISIBLE_CONTRAST = 1.15;

interface ColorBadgeProps {
  color: string;
  size?: number;
  children?: ReactNode;
}

/** A decorative circle filled with `color`. */
export function ColorBadge({
  color,
  size = 44,
  children,
}: ColorBadgeProps): ReactElement {
  const { colors } = useAppTheme();
  const isFaint =
    getContrastRatio(color, colors.surface) < MIN_VISIBLE_CONTRAST;
  return (
    <View
      aria-hidden
      style={[
        styles.badge,
        {
          width: size,
          height: size,
          backgroundColor: color,
          borderColor: isFaint ? colors.onSurfaceVariant : colors.outline,
        },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    overflow: 'hidden',
  },
});
