import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { radius, spacing } from '@/theme/tokens';
import { useAppTheme } from '@/theme/useAppTheme';

import { AppText } from '../AppText';
import { ErrorNotice } from '../ErrorNotice';
import { useInvalidFieldRef } from './invalidFields';

export interface FieldFrameProps {
  label: string;
  /** Shown after `label` when that is an abbreviation. */
  fullName?: string;
  error?: string;
}

/** Puts a label above a control and its error below. */
export function FieldFrame({
  label,
  fullName,
  error,
  children,
}: FieldFrameProps & { children: ReactNode }): ReactElement {
  const viewRef = useInvalidFieldRef(fullName ?? label, error !== undefined);
  return (
    <View ref={viewRef} style={styles.field}>
      <View style={styles.label}>
        <AppText variant="captionStrong">
          {label}
          {fullName !== undefined && fullName !== label && (
            <AppText variant="micro" color="onSurfaceVariant">
              {`  ${fullName}`}
            </AppText>
          )}
        </AppText>
      </View>
      {children}
      {error !== undefined && <ErrorNotice text={error} />}
    </View>
  );
}

/** Returns the style of the outlined box around an input. */
export function useInputBoxStyle(
  error: string | undefined,
  isFocused = false,
): StyleProp<ViewStyle> {
  const { colors } = useAppTheme();
  const idleBorderColor = isFocused ? colors.primary : colors.outline;
  return [
    styles.box,
    {
      backgroundColor: colors.inputBackground,
      borderColor: error === undefined ? idleBorderColor : colors.error,
    },
  ];
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  // Extends into the column gap: in large text, "Plate appearances" is wider than its input.
  label: { marginRight: -spacing.sm },
  box: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.input,
    borderWidth: 1,
  },
});
