import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/theme/tokens';
import { useAppTheme } from '@/theme/useAppTheme';

import { AppText, type AppTextProps } from './AppText';

interface StickyNoteProps extends ViewProps {
  color?: 'battingTileBackground' | 'pitchingTileBackground';
  tiltDirection?: 1 | -1 | 0;
}

export function StickyNote({
  color = 'battingTileBackground',
  tiltDirection = -1,
  style,
  ...props
}: StickyNoteProps): ReactElement {
  const { colors, decoration } = useAppTheme();
  return (
    <View
      {...props}
      style={[
        styles.note,
        decoration.noteFrame,
        {
          backgroundColor: colors[color],
          transform: [
            { rotate: `${tiltDirection * decoration.tiltDegrees}deg` },
          ],
        },
        style,
      ]}
    />
  );
}

/** The player's own words, in the theme's memo typeface. */
export function MemoText({ style, ...props }: AppTextProps): ReactElement {
  const { decoration } = useAppTheme();
  return <AppText {...props} style={[decoration.memoText, style]} />;
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: 14, paddingVertical: spacing.md },
});
