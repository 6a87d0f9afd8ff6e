import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useAppTheme';

import { AppText } from './AppText';
import { CHIP_HEIGHT } from './Chip';
import type { SelectionProps } from './option';
import { RadioRow } from './RadioRow';

/** A few options in one pill that fills its row. It needs less width than chips. */
export function SegmentedControl<Value>(
  props: SelectionProps<Value>,
): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.track} />
      <RadioRow
        {...props}
        optionStyle={styles.option}
        renderOption={(label, isSelected) => (
          <View style={[styles.segment, isSelected && styles.selected]}>
            <AppText
              variant="captionStrong"
              color={isSelected ? 'inverseOnSurface' : 'onSurface'}
            >
              {label}
            </AppText>
          </View>
        )}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    container: { flexGrow: 1, justifyContent: 'center' },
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
    option: { flexGrow: 1 },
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
