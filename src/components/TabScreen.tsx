import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LIMITED_FONT_SCALE, SCREEN_MARGIN, spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { ScreenBackground } from './ScreenBackground';
import { SnackbarSlot } from './SnackbarSlot';

/** A longer title, such as one with a player's name, gets a smaller font. */
const MAX_LARGE_TITLE_LENGTH = 18;

interface TabScreenProps {
  title: string;
  overline?: string;
  actions?: ReactNode;
  /** Stays above the tab bar. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of a tab: a large title, then a body that does its own scrolling. */
export function TabScreen({
  title,
  overline,
  actions,
  footer,
  children,
}: TabScreenProps): ReactElement {
  return (
    <ScreenBackground>
      <View style={styles.header}>
        <View style={overline ? styles.titleWithOverline : styles.title}>
          {overline !== undefined && (
            <AppText variant="captionStrong" color="primary">
              {overline}
            </AppText>
          )}
          <AppText
            role="heading"
            variant={
              title.length > MAX_LARGE_TITLE_LENGTH ? 'subtitle' : 'title'
            }
            numberOfLines={2}
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          >
            {title}
          </AppText>
        </View>
        {actions}
      </View>
      <View style={styles.body}>{children}</View>
      <SnackbarSlot />
      {footer && <View style={styles.footer}>{footer}</View>}
    </ScreenBackground>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing.xs,
  },
  title: { flexGrow: 1, flexShrink: 0 },
  titleWithOverline: { flex: 1 },
  body: { flex: 1 },
  footer: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: spacing.sm },
});
