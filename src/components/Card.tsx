import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useAppTheme';

interface CardProps extends ViewProps {
  isTaped?: boolean;
}

export function Card({
  isTaped = false,
  style,
  children,
  ...props
}: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View {...props} style={[styles.card, style]}>
      {children}
      {isTaped && <View style={styles.tape} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, decoration }) =>
  StyleSheet.create({
    card: {
      padding: spacing.lg,
      gap: spacing.md,
      borderRadius: radius.card,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
      ...decoration.cardShadow,
    },
    tape: {
      position: 'absolute',
      top: -9,
      alignSelf: 'center',
      width: 64,
      height: 18,
      opacity: 0.85,
      backgroundColor: colors.cardTape,
      transform: [{ rotate: '-2deg' }],
      pointerEvents: 'none',
    },
  }),
);
