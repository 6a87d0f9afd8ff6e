import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useAppTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export const CHIP_HEIGHT = 36;

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  isSelected?: boolean;
  trailingIcon?: LucideIcon;
}

export function Chip({
  label,
  isSelected = false,
  trailingIcon,
  style,
  ...props
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'inverseOnSurface' : 'onSurface';
  return (
    <Touchable {...props} style={[styles.touchArea, style]}>
      <View
        style={[
          styles.chip,
          trailingIcon && styles.withIcon,
          isSelected && styles.selected,
        ]}
      >
        <AppText
          variant="captionStrong"
          color={color}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
        {trailingIcon && <Icon icon={trailingIcon} color={color} size={16} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    touchArea: { justifyContent: 'center', maxWidth: 220 },
    chip: {
      minHeight: CHIP_HEIGHT,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      paddingHorizontal: 14,
      borderRadius: radius.pill,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    withIcon: { paddingRight: 10 },
    selected: {
      borderColor: colors.inverseSurface,
      backgroundColor: colors.inverseSurface,
    },
    label: { flexShrink: 1 },
  }),
);
