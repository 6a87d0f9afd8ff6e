import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radius } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useAppTheme';

import { AppText } from '../AppText';
import type { Option } from '../option';
import { Touchable } from '../Touchable';

interface ChoiceButtonProps {
  role: 'radio' | 'checkbox';
  option: Option<unknown>;
  isSelected: boolean;
  onPress(): void;
}

export function ChoiceButton({
  role,
  option,
  isSelected,
  onPress,
}: ChoiceButtonProps): ReactElement {
  const styles = useStyles();
  // A word that is too wide shrinks instead of breaking in the middle.
  const isSingleWord = !option.label.includes(' ');
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      aria-label={option.accessibilityLabel}
      onPress={onPress}
      style={[styles.button, isSelected && styles.selected]}
    >
      <AppText
        variant="captionStrong"
        color={isSelected ? 'onPrimaryContainer' : 'onSurface'}
        align="center"
        numberOfLines={isSingleWord ? 1 : undefined}
        adjustsFontSizeToFit={isSingleWord}
      >
        {option.label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    button: {
      flexGrow: 1,
      minHeight: 48,
      justifyContent: 'center',
      padding: 3,
      borderRadius: radius.button,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.inputBackground,
    },
    selected: {
      // One less, for the wider border.
      padding: 2,
      borderWidth: 2,
      borderColor: colors.primary,
      backgroundColor: colors.primaryContainer,
    },
  }),
);
