import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { AppText } from './AppText';

interface SectionHeaderProps {
  title: string;
  /** Muted text at the end of the row. */
  caption?: string;
  /** A control at the end of the row. */
  children?: ReactNode;
}

export function SectionHeader({
  title,
  caption,
  children,
}: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      {Boolean(caption) && (
        <AppText variant="caption" color="onSurfaceVariant">
          {caption}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
