import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { MIN_TOUCH_SIZE, spacing, type TextVariant } from '@/theme/tokens';
import { useAppTheme } from '@/theme/useAppTheme';

import { AppText } from './AppText';

interface SwitchRowProps {
  label: string;
  labelVariant?: TextVariant;
  description?: string;
  value: boolean;
  disabled?: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({
  label,
  labelVariant = 'bodyStrong',
  description,
  value,
  disabled,
  onChange,
}: SwitchRowProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText variant={labelVariant}>{label}</AppText>
        {description !== undefined && (
          <AppText variant="caption" color="onSurfaceVariant">
            {description}
          </AppText>
        )}
      </View>
      <Switch
        // The native switch ignores `aria-label`.
        accessibilityLabel={label}
        trackColor={{
          false: colors.switchOffTrack,
          // Android colors the thumb, and iOS the track.
          true: Platform.OS === 'ios' ? colors.primary : colors.switchOnTrack,
        }}
        value={value}
        disabled={disabled}
        onValueChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flex: 1, gap: 2 },
});
