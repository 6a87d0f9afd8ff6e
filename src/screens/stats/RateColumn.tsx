import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { spacing } from '@/theme/tokens';

interface RateColumnProps {
  label: string;
  value: string;
  /** The counts behind the rate. A line breaks only between two of them. */
  captions: string[];
  /** Puts the captions beside the rate instead of below it. */
  isFullWidth?: boolean;
  /** A bar, shown below the rate. */
  children: ReactNode;
}

export function RateColumn({
  label,
  value,
  captions,
  isFullWidth = false,
  children,
}: RateColumnProps): ReactElement {
  const captionRow = (
    <View style={styles.row}>
      {captions.map(caption => (
        <AppText
          key={caption}
          variant="caption"
          color="onSurfaceVariant"
          style={styles.caption}
        >
          {caption}
        </AppText>
      ))}
    </View>
  );
  return (
    <View style={styles.column}>
      <View style={styles.row}>
        <AppText variant="number" color="statValue">
          {value}
        </AppText>
        <AppText variant="micro" color="onSurfaceVariant" style={styles.label}>
          {label}
        </AppText>
        {isFullWidth && captionRow}
      </View>
      {children}
      {!isFullWidth && captionRow}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, flexBasis: 0, gap: spacing.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.xs,
  },
  label: { flexGrow: 1 },
  caption: { flexShrink: 1 },
});
