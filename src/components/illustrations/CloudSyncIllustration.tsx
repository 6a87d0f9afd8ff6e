import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useAppTheme } from '@/theme/useAppTheme';

const VIEW_BOX_WIDTH = 240;
const VIEW_BOX_HEIGHT = 124;
const PHONE_TRANSFORMS = [
  'translate(8 56) rotate(-8)',
  'translate(194 51) rotate(8)',
];

/** A baseball in a cloud, between two phones that show the same diamond. */
export function CloudSyncIllustration({
  width,
}: {
  width: number;
}): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * VIEW_BOX_HEIGHT) / VIEW_BOX_WIDTH}
      viewBox={`0 0 ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}
    >
      <G
        stroke={colors.primary}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path
          d="M88 80a23 23 0 0 1-2-46 35 35 0 0 1 66-3 24.5 24.5 0 0 1 0 49Z"
          fill={colors.fieldGrass}
        />
        <Path
          d="M62 104q32 4 42-14M178 104q-32 4-42-14"
          fill="none"
          strokeDasharray="1 7"
        />
        {PHONE_TRANSFORMS.map(transform => (
          <G key={transform} transform={transform}>
            <Rect width={38} height={64} rx={8} fill={colors.surface} />
            <Path
              d="m19 13 11 11-11 11L8 24Z"
              fill={colors.fieldDirt}
              strokeWidth={1.5}
            />
            <Path d="M9 45h20M9 53h12" strokeWidth={2} />
          </G>
        ))}
      </G>
      <G stroke={colors.ballSeam} strokeWidth={1.6} strokeLinecap="round">
        <Circle cx={120} cy={48} r={20} fill={colors.ballLeather} />
        <Path
          d="M107 33q11 15 0 30M133 33q-11 15 0 30M108 41l5-2M110 48h5M108 55l5 2M132 41l-5-2M130 48h-5M132 55l-5 2"
          fill="none"
        />
      </G>
    </Svg>
  );
}
