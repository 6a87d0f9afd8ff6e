import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useAppTheme } from '@/theme/useAppTheme';

const VIEW_BOX_WIDTH = 240;
const VIEW_BOX_HEIGHT = 176;
const BASE_CENTERS = [
  [162, 120],
  [120, 78],
  [78, 120],
];

/** A ball field with a drive to right center. */
export function FieldIllustration({ width }: { width: number }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * VIEW_BOX_HEIGHT) / VIEW_BOX_WIDTH}
      viewBox={`0 0 ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}
    >
      <Path d="M120 166 6 52a161 161 0 0 1 228 0Z" fill={colors.fieldGrass} />
      <Path d="M120 166 62 108a62 62 0 0 1 116 0Z" fill={colors.fieldDirt} />
      <Path d="m120 154-33-34 33-33 33 33Z" fill={colors.fieldGrass} />
      <Circle cx={120} cy={121} r={7} fill={colors.fieldDirt} />
      <G stroke={colors.primary} strokeLinejoin="round" strokeLinecap="round">
        <Path d="m6 52 114 114L234 52" fill="none" strokeWidth={2.5} />
        {BASE_CENTERS.map(([x, y]) => (
          <Path
            key={x}
            d={`M${x} ${y}m0-6 6 6-6 6-6-6Z`}
            fill={colors.ballLeather}
            strokeWidth={1.5}
          />
        ))}
        <Path
          d="M114 156h12v7l-6 6-6-6Z"
          fill={colors.ballLeather}
          strokeWidth={1.5}
        />
      </G>
      <Path
        d="M122 150C134 84 160 28 194 21"
        fill="none"
        stroke={colors.error}
        strokeWidth={2}
        strokeLinecap="round"
        strokeDasharray="2 6"
      />
      <G stroke={colors.ballSeam} strokeWidth={1.2}>
        <Circle cx={207} cy={20} r={10} fill={colors.ballLeather} />
        <Path d="M201 12q5 8 0 16M213 12q-5 8 0 16" fill="none" />
      </G>
    </Svg>
  );
}
