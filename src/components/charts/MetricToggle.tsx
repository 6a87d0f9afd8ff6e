import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useAppTheme';

import { AppText } from '../AppText';
import type { SelectionProps } from '../option';
import { Touchable } from '../Touchable';

/** Selects what a chart shows. It is narrower than chips, to share a row with text. */
export function MetricToggle<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SelectionProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.touchArea}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="captionStrong"
                color={isSelected ? 'onPrimaryContainer' : 'onSurfaceVariant'}
                align="center"
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    group: { flexDirection: 'row' },
    touchArea: { justifyContent: 'center' },
    segment: {
      paddingHorizontal: spacing.sm,
      paddingVertical: spacing.xs,
      borderRadius: radius.pill,
    },
    selected: { backgroundColor: colors.primaryContainer },
  }),
);
