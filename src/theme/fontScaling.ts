import { createContext, useContext } from 'react';
import { PixelRatio } from 'react-native';

import { MAX_FONT_SCALE } from './tokens';

/** False inside a view that is exported as an image and ignores the system text size. */
export const FontScalingContext = createContext(true);

/** Returns the factor by which `AppText` is scaled at this position in the tree. */
export function useFontScale(): number {
  return useContext(FontScalingContext)
    ? Math.min(PixelRatio.getFontScale(), MAX_FONT_SCALE)
    : 1;
}
