import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '@/theme/tokens';

const MIN_REGULAR_WIDTH = 370;

/** True when a row holds little text: on a narrow phone, or at a large text size. */
export function useIsNarrowScreen(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.min(fontScale, MAX_FONT_SCALE) < MIN_REGULAR_WIDTH;
}
