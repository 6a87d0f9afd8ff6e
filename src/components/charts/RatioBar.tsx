import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/theme/palettes';
import { radius } from '@/theme/tokens';
import { useAppTheme } from '@/theme/useAppTheme';

const HEIGHT = 6;

interface RatioBarProps {
  value: number;
  /** The value that fills the track. */
  maximum: number;
  color: ColorName;
}

/** Decorative: the text beside it states the value. */
export function RatioBar({
  value,
  maximum,
  color,
}: RatioBarProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.track, { backgroundColor: colors.outline }]}>
      {value > 0 && (
        <View
          style={[
            styles.bar,
            {
              width: `${(100 * value) / maximum}%`,
              backgroundColor: colors[color],
            },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: HEIGHT, borderRadius: radius.pill },
  bar: { height: HEIGHT, minWidth: HEIGHT, borderRadius: radius.pill },
});
