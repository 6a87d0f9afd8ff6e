import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius } from '@/theme/tokens';
import { useAppTheme } from '@/theme/useAppTheme';

interface ColorBadgeProps {
  color: string;
  size?: number;
  children?: ReactNode;
}

/** A decorative circle. Its outline keeps it visible on a surface of the same color. */
export function ColorBadge({
  color,
  size = 44,
  children,
}: ColorBadgeProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View
      aria-hidden
      style={[
        styles.badge,
        {
          width: size,
          height: size,
          backgroundColor: color,
          borderColor: colors.outline,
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
