import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useAppTheme } from '@/theme/useAppTheme';

const PLATE_PATH = 'M3 3h18v10l-9 9-9-9z';
const RULED_LINES_PATH = 'M8 8h8M8 11.5h8M8 15h4.5';

/** The app icon's page in the shape of home plate, simplified for a small size. */
export function AppMark(): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Svg aria-hidden width={20} height={20} viewBox="0 0 24 24">
      <Path
        d={PLATE_PATH}
        fill={colors.primary}
        stroke={colors.primary}
        strokeWidth={3}
        strokeLinejoin="round"
      />
      <Path
        d={RULED_LINES_PATH}
        stroke={colors.onPrimary}
        strokeWidth={1.8}
        strokeLinecap="round"
      />
    </Svg>
  );
}
