import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { ColorName } from '@/theme/palettes';
import { radius, spacing } from '@/theme/tokens';
import { useAppTheme } from '@/theme/useAppTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ButtonColors {
  label: ColorName;
  background?: ColorName;
  border?: ColorName;
}

const COLORS_BY_VARIANT = {
  primary: { label: 'onPrimary', background: 'primary' },
  secondary: { label: 'onSurface', background: 'surface', border: 'outline' },
  danger: { label: 'onError', background: 'error' },
  text: { label: 'primary' },
  dangerText: { label: 'error' },
} satisfies Record<string, ButtonColors>;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof COLORS_BY_VARIANT;
  icon?: LucideIcon;
  /** A smaller button, for use inside a row or beside a heading. */
  isCompact?: boolean;
  isLoading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isCompact = false,
  isLoading = false,
  disabled,
  style,
  ...props
}: ButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const variantColors: ButtonColors = COLORS_BY_VARIANT[variant];
  const {
    label: labelColor,
    background,
    border,
  }: ButtonColors = disabled
    ? {
        label: 'onSurfaceVariant',
        background: variantColors.background && 'disabledBackground',
      }
    : variantColors;

  return (
    <Touchable
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      {...props}
      style={[
        styles.button,
        background && [
          isCompact ? styles.compactFilled : styles.filled,
          {
            backgroundColor: colors[background],
            borderColor: colors[border ?? background],
          },
        ],
        style,
      ]}
    >
      {isLoading && (
        <ActivityIndicator aria-hidden color={colors[labelColor]} />
      )}
      {icon && !isLoading && (
        <Icon icon={icon} color={labelColor} size={isCompact ? 16 : 20} />
      )}
      <AppText
        variant={isCompact ? 'captionStrong' : 'bodyStrong'}
        color={labelColor}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radius.button,
  },
  filled: {
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 1,
  },
  compactFilled: { paddingHorizontal: spacing.md, borderWidth: 1 },
  label: { flexShrink: 1 },
});
