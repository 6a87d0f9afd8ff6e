import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface MenuRowProps {
  icon: LucideIcon;
  label: string;
  value?: string;
  isDestructive?: boolean;
  /** False for a row that runs an action instead of opening a screen. */
  hasChevron?: boolean;
  onPress(): void;
}

export function MenuRow({
  icon,
  label,
  value,
  isDestructive = false,
  hasChevron = true,
  onPress,
}: MenuRowProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Icon icon={icon} color={isDestructive ? 'error' : 'primary'} />
      <AppText
        variant="bodyStrong"
        color={isDestructive ? 'error' : 'onSurface'}
        style={styles.label}
      >
        {label}
      </AppText>
      <AppText
        variant="caption"
        color="onSurfaceVariant"
        align="right"
        numberOfLines={2}
        style={styles.value}
      >
        {value}
      </AppText>
      {hasChevron && (
        <Icon icon={ChevronRight} color="onSurfaceVariant" size={18} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  label: { flexShrink: 1 },
  value: { flex: 1 },
});
