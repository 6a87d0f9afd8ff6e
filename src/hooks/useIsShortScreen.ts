import { useWindowDimensions } from 'react-native';

const MAX_SHORT_SCREEN_HEIGHT = 700;

/** True on a phone so short that an illustration would push the actions out of view. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height <= MAX_SHORT_SCREEN_HEIGHT;
}
