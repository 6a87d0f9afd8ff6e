import type { ReactElement, Ref } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';

import { SCREEN_MARGIN, spacing } from '@/theme/tokens';

interface ScreenContentProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

/** The scrolling body of a screen, with the standard margins and gap. */
export function ScreenContent({
  contentContainerStyle,
  ...props
}: ScreenContentProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...props}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing.md,
    paddingBottom: spacing.xxl,
  },
});
