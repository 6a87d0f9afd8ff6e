import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface BadgeRowProps {
  badge?: ReactNode;
  title: string;
  subtitle: string;
  /** Shown before the chevron. */
  children?: ReactNode;
  onPress(): void;
}

/** A two-line list row that opens a screen. */
export function BadgeRow({
  badge,
  title,
  subtitle,
  children,
  onPress,
}: BadgeRowProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {badge}
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant" numberOfLines={2}>
          {subtitle}
        </AppText>
      </View>
      {children}
      <Icon icon={ChevronRight} color="onSurfaceVariant" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: 2 },
});
