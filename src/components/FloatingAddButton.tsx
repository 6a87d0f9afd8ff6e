import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SCREEN_MARGIN, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useAppTheme';

import { IconButton } from './IconButton';

const BUTTON_SIZE = 56;

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = BUTTON_SIZE + 2 * spacing.lg;

interface FloatingAddButtonProps {
  label: string;
  onPress(): void;
}

export function FloatingAddButton(props: FloatingAddButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <IconButton
      {...props}
      icon={Plus}
      color="onPrimary"
      size={26}
      style={styles.button}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    button: {
      position: 'absolute',
      right: SCREEN_MARGIN,
      bottom: spacing.lg,
      width: BUTTON_SIZE,
      height: BUTTON_SIZE,
      borderRadius: 18,
      backgroundColor: colors.primary,
      boxShadow: `0 4px 10px ${colors.floatingShadow}`,
    },
  }),
);
