import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useStore } from 'zustand';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppContext } from '@/hooks/useAppContext';
import {
  fontFamily,
  MAX_FONT_SCALE,
  radius,
  SCREEN_MARGIN,
} from '@/theme/tokens';

const DURATION_MS = 3000;
const DURATION_WITH_ACTION_MS = 8000;

/** Keeps the snackbar clear of the tab bar and of a screen's footer. */
const BOTTOM_OFFSET = 64;

/** The distance from the tab bar at which a button clears a snackbar of two lines. */
export const SNACKBAR_CLEARANCE = 84;

export function SnackbarHost(): ReactElement | null {
  const { sessionStore } = useAppContext();
  const message = useStore(sessionStore, session => session.snackbar);
  useAnnouncement(message?.text);
  if (!message) {
    return null;
  }
  return (
    <Snackbar
      // A new key restarts the timer for each message.
      key={message.id}
      visible
      duration={message.action ? DURATION_WITH_ACTION_MS : DURATION_MS}
      action={
        message.action && {
          ...message.action,
          labelStyle: styles.action,
          maxFontSizeMultiplier: MAX_FONT_SCALE,
        }
      }
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      onDismiss={() => sessionStore.setState({ snackbar: null })}
      wrapperStyle={styles.wrapper}
      style={styles.snackbar}
    >
      {message.text}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: BOTTOM_OFFSET },
  snackbar: { marginHorizontal: SCREEN_MARGIN, borderRadius: radius.button },
  action: { fontFamily: fontFamily.bold },
});
