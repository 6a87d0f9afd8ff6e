import {
  Children,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

interface ColumnsProps {
  columnCount?: number;
  gap?: number;
  /** Widens the cells of an incomplete last row to fill it. */
  fillsLastRow?: boolean;
  children: ReactNode;
}

/** Lays its children out in a grid of equal columns. */
export function Columns({
  columnCount = 2,
  gap = spacing.md,
  fillsLastRow = false,
  children,
}: ColumnsProps): ReactElement {
  const width: DimensionValue = `${Math.floor(10_000 / columnCount) / 100}%`;
  return (
    <View style={[styles.grid, { rowGap: gap, marginHorizontal: -gap / 2 }]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map(child => (
          <View
            key={child.key}
            style={[
              { width, paddingHorizontal: gap / 2 },
              fillsLastRow && styles.growing,
            ]}
          >
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  growing: { flexGrow: 1 },
});
