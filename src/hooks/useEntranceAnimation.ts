import { useEffect, useState } from 'react';
import { Animated, Easing, type ViewStyle } from 'react-native';

const ENTRANCE_OFFSET = 64;
const ENTRANCE_DURATION_MS = 200;

/** Slides a view up on mount. */
export function useEntranceAnimation(): Animated.WithAnimatedObject<ViewStyle> {
  const [translateY] = useState(() => new Animated.Value(ENTRANCE_OFFSET));
  useEffect(() => {
    Animated.timing(translateY, {
      toValue: 0,
      duration: ENTRANCE_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    }).start();
  }, [translateY]);
  return { transform: [{ translateY }] };
}
