import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface DatedRowProps {
  date: string;
  /** Shown below the day. A list without month headers needs `shortMonth`. */
  dateCaption?: 'weekday' | 'shortMonth';
  title: string;
  /** Shown before the title, such as a colored dot. */
  titleAccessory?: ReactNode;
  subtitle: string;
  /** The end of the row, such as a score. */
  children?: ReactNode;
  onPress(): void;
}

/** A list row that leads with the day of the month. */
export function DatedRow({
  date,
  dateCaption = 'weekday',
  title,
  titleAccessory,
  subtitle,
  children,
  onPress,
}: DatedRowProps): ReactElement {
  const { formatDate } = useFormatters();
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <View style={styles.date}>
        <AppText variant="number">{formatDate(date, 'dayOfMonth')}</AppText>
        <AppText variant="micro" color="onSurfaceVariant">
          {formatDate(date, dateCaption)}
        </AppText>
      </View>
      <View style={styles.text}>
        <View style={styles.titleRow}>
          {titleAccessory}
          <AppText variant="bodyStrong" numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
        </View>
        {subtitle !== '' && (
          <AppText variant="caption" color="onSurfaceVariant" numberOfLines={3}>
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  date: { minWidth: 30, alignItems: 'center' },
  text: { flex: 1, gap: 2 },
  titleRow: { flexDirection: 'row', gap: 6 },
  title: { flexShrink: 1 },
});
