import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useAppTheme';

import { AppText } from './AppText';

interface ProgressMeterProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
}

export function ProgressMeter({
  label,
  progress,
}: ProgressMeterProps): ReactElement {
  const styles = useStyles();
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.meter}
    >
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
      <AppText variant="numberSmall" align="right" style={styles.percent}>
        {percent}%
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    meter: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    track: {
      flex: 1,
      height: 8,
      borderRadius: radius.pill,
      backgroundColor: colors.outline,
      overflow: 'hidden',
    },
    bar: { height: '100%', backgroundColor: colors.primary },
    percent: { minWidth: 40 },
  }),
);
