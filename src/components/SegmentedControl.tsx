import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useAppTheme';

import { AppText } from './AppText';
import { CHIP_HEIGHT } from './Chip';
import type { SelectionProps } from './option';
import { Touchable } from './Touchable';

/** A few options in one pill that fills its row. It needs less width than chips. */
export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SelectionProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <View style={styles.track} />
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.touchArea}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="captionStrong"
                color={isSelected ? 'inverseOnSurface' : 'onSurface'}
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
    group: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' },
    track: {
      position: 'absolute',
      left: 0,
      right: 0,
      height: CHIP_HEIGHT,
      borderRadius: radius.pill,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    touchArea: { flexGrow: 1, justifyContent: 'center' },
    segment: {
      height: CHIP_HEIGHT,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: spacing.sm,
      borderRadius: radius.pill,
      overflow: 'hidden',
    },
    selected: { backgroundColor: colors.inverseSurface },
  }),
);
