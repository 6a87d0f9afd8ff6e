import { useIsFocused, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useRouteSnackbar } from '@/hooks/useSnackbar';
import {
  fontFamily,
  MAX_FONT_SCALE,
  MIN_TOUCH_SIZE,
  radius,
  SCREEN_MARGIN,
} from '@/theme/tokens';

const DURATION_MS = 3000;
const DURATION_WITH_ACTION_MS = 8000;

interface SnackbarSlotProps {
  /** The safe-area inset, when nothing is below the slot. */
  bottomInset?: number;
}

/**
 * Shows the snackbar of the focused screen. It takes up a row of the layout, so
 * it covers neither the content above it nor the footer or tab bar below it.
 */
export function SnackbarSlot({
  bottomInset = 0,
}: SnackbarSlotProps): ReactNode {
  const route = useRoute();
  const isFocused = useIsFocused();
  const { message, dismissMessage } = useRouteSnackbar(route.key, isFocused);
  useAnnouncement(message?.text);
  return (
    message && (
      <Snackbar
        // A new key restarts the timer for each message.
        key={message.id}
        visible
        duration={message.action ? DURATION_WITH_ACTION_MS : DURATION_MS}
        action={
          message.action && {
            ...message.action,
            contentStyle: styles.action,
            labelStyle: styles.actionLabel,
            maxFontSizeMultiplier: MAX_FONT_SCALE,
          }
        }
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onDismiss={dismissMessage}
        wrapperStyle={[styles.wrapper, { paddingBottom: bottomInset }]}
        style={styles.snackbar}
      >
        {message.text}
      </Snackbar>
    )
  );
}

const styles = StyleSheet.create({
  wrapper: { position: 'relative' },
  snackbar: { marginHorizontal: SCREEN_MARGIN, borderRadius: radius.button },
  action: { minHeight: MIN_TOUCH_SIZE },
  actionLabel: { fontFamily: fontFamily.bold },
});
