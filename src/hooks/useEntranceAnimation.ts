import { useEffect, useState } from 'react';
import { Animated, Easing, type ViewStyle } from 'react-native';

import { useAppTheme } from '@/theme/useAppTheme';

const ENTRANCE_OFFSET = 64;
const ENTRANCE_DURATION_MS = 200;

/** Slides a view up on mount. */
export function useEntranceAnimation(): Animated.WithAnimatedObject<ViewStyle> {
  const { animation } = useAppTheme();
  const [translateY] = useState(() => new Animated.Value(ENTRANCE_OFFSET));
  useEffect(() => {
    Animated.timing(translateY, {
      toValue: 0,
      duration: ENTRANCE_DURATION_MS * animation.scale,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    }).start();
  }, [animation.scale, translateY]);
  return { transform: [{ translateY }] };
}
