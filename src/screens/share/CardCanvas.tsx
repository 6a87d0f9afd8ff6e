import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { FontScalingContext } from '@/theme/fontScaling';
import { radius, SCREEN_MARGIN, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useAppTheme';

import { AppMark } from './AppMark';

const CANVAS_WIDTH = 360;
const FRAME_BORDER_WIDTH = 1;
const FRAME_WIDTH = CANVAS_WIDTH + 2 * FRAME_BORDER_WIDTH;

interface CardCanvasProps {
  /** Receives the view to capture. */
  ref: Ref<View>;
  /** Spans the full width, above `children`. */
  banner?: ReactNode;
  children: ReactNode;
}

/**
 * Lays a card out at a fixed width and text size, so that every phone produces
 * the same image. Only the frame around the captured view is scaled to the screen.
 */
export function CardCanvas({
  ref,
  banner,
  children,
}: CardCanvasProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const availableWidth = useWindowDimensions().width - 2 * SCREEN_MARGIN;
  const scale = Math.min(1, availableWidth / FRAME_WIDTH);
  const [frameHeight, setFrameHeight] = useState(0);

  return (
    <View
      onLayout={({ nativeEvent }) => setFrameHeight(nativeEvent.layout.height)}
      style={[
        styles.frame,
        // A transform does not affect layout, so the margin removes the slack.
        {
          transform: [{ scale }],
          marginVertical: (frameHeight * (scale - 1)) / 2,
        },
      ]}
    >
      <FontScalingContext value={false}>
        <View ref={ref} collapsable={false} style={styles.canvas}>
          {banner}
          <View style={styles.body}>
            {children}
            <View style={styles.signature}>
              <AppMark />
              <AppText variant="captionStrong">{t('common.appName')}</AppText>
            </View>
          </View>
        </View>
      </FontScalingContext>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, decoration }) =>
  StyleSheet.create({
    frame: {
      width: FRAME_WIDTH,
      alignSelf: 'center',
      borderRadius: radius.card,
      borderWidth: FRAME_BORDER_WIDTH,
      borderColor: colors.outline,
      overflow: 'hidden',
      pointerEvents: 'none',
      ...decoration.cardShadow,
    },
    canvas: { width: CANVAS_WIDTH, backgroundColor: colors.background },
    body: { gap: spacing.lg, padding: spacing.lg },
    signature: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
    },
  }),
);
