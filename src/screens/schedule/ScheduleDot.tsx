import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schedule, ScheduleKind } from '@/domain/schedule';
import { useFontScale } from '@/theme/fontScaling';
import type { ColorName } from '@/theme/palettes';
import { typography } from '@/theme/tokens';
import { useAppTheme } from '@/theme/useAppTheme';

export const DOT_SIZE = 6;

export type DotType = ScheduleKind | 'cancelled';

const COLOR_BY_TYPE: Record<DotType, ColorName> = {
  game: 'primary',
  practice: 'practice',
  cancelled: 'onSurfaceVariant',
};

export function getDotType({ kind, status }: Schedule): DotType {
  return status === 'cancelled' ? status : kind;
}

/** A filled dot in the color of the kind, or a hollow one for a cancellation. */
export function ScheduleDot({ type }: { type: DotType }): ReactElement {
  const color = useAppTheme().colors[COLOR_BY_TYPE[type]];
  return (
    <View
      style={[
        styles.dot,
        { borderColor: color },
        type !== 'cancelled' && { backgroundColor: color },
      ]}
    />
  );
}

/** The dot before a row's title, centered on the title's first line. */
export function TitleDot({ schedule }: { schedule: Schedule }): ReactElement {
  const height = typography.bodyStrong.lineHeight * useFontScale();
  return (
    <View style={[styles.titleDot, { height }]}>
      <ScheduleDot type={getDotType(schedule)} />
    </View>
  );
}

const styles = StyleSheet.create({
  titleDot: { justifyContent: 'center' },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    borderWidth: 1,
  },
});
