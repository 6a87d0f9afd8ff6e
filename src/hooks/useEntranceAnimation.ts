import { useEffect, useState } from 'react';
import {
  AccessibilityInfo,
  Animated,
  Easing,
  type ViewStyle,
} from 'react-native';

const ENTRANCE_OFFSET = 64;
const ENTRANCE_DURATION_MS = 200;

/** Slides a view up on mount, or shows it at once under Reduce Motion. */
export function useEntranceAnimation(): Animated.WithAnimatedObject<ViewStyle> {
  const [translateY] = useState(() => new Animated.Value(ENTRANCE_OFFSET));
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(isMotionReduced => {
      Animated.timing(translateY, {
        toValue: 0,
        duration: isMotionReduced ? 0 : ENTRANCE_DURATION_MS,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: true,
      }).start();
    });
  }, [translateY]);
  return { transform: [{ translateY }] };
}
