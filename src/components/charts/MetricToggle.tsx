import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useAppTheme';

import { AppText } from '../AppText';
import type { SelectionProps } from '../option';
import { RadioRow } from '../RadioRow';

/** Selects what a chart shows. It is narrower than chips, to share a row with text. */
export function MetricToggle<Value>(
  props: SelectionProps<Value>,
): ReactElement {
  const styles = useStyles();
  return (
    <RadioRow
      {...props}
      renderOption={(label, isSelected) => (
        <View style={[styles.segment, isSelected && styles.selected]}>
          <AppText
            variant="captionStrong"
            color={isSelected ? 'onPrimaryContainer' : 'onSurfaceVariant'}
            align="center"
          >
            {label}
          </AppText>
        </View>
      )}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    segment: {
      paddingHorizontal: spacing.sm,
      paddingVertical: spacing.xs,
      borderRadius: radius.pill,
    },
    selected: { backgroundColor: colors.primaryContainer },
  }),
);
