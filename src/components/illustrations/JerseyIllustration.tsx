import { type ReactElement, useId } from 'react';
import Svg, {
  Defs,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
  Text,
} from 'react-native-svg';

import type { TeamColors } from '@/theme/teamColors';
import { fontFamily } from '@/theme/tokens';

import { BaseballShape } from './BaseballOutline';

const BODY_PATH =
  'M121 112Q150 130 179 112L226 128Q246 135 254 156L280 222L234 240L224 214V330H76V214L66 240L20 222L46 156Q54 135 74 128Z';
const TRIM_PATH = 'M114 116Q150 143 186 116M24 212L70 230M276 212L230 230';
const SEAM_PATH = 'M76 214Q88 170 78 128M224 214Q212 170 222 128';
const PINSTRIPE_PATH =
  'M96 128V330M114 124V330M132 132V330M150 136V330M168 132V330M186 124V330M204 128V330';

export const JERSEY_ASPECT_RATIO = 300 / 330;

interface JerseyIllustrationProps {
  colors: TeamColors;
  /** Printed on the back: a number or an initial. */
  text: string;
}

/** The back of a jersey on the team's color. It fills its parent. */
export function JerseyIllustration({
  colors,
  text,
}: JerseyIllustrationProps): ReactElement {
  const gradientId = useId();
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 300 330"
      preserveAspectRatio="xMidYMax slice"
    >
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0.6} y2={1}>
          <Stop offset={0.4} stopColor={colors.background} />
          <Stop offset={1} stopColor={colors.shade} />
        </LinearGradient>
      </Defs>
      <Rect width={300} height={330} fill={`url(#${gradientId})`} />
      <G transform="translate(190 70) scale(1.5)">
        <BaseballShape color={colors.text} />
      </G>
      <Path d={BODY_PATH} fill={colors.text} />
      <G fill="none" stroke={colors.background}>
        <Path d={PINSTRIPE_PATH + SEAM_PATH} opacity={0.16} />
        <Path d={TRIM_PATH} strokeWidth={4} />
      </G>
      <Text
        x={150}
        y={272}
        textAnchor="middle"
        fontFamily={
          /^\d+$/.test(text) ? fontFamily.numeric : fontFamily.extraBold
        }
        fontSize={112}
        fill={colors.background}
      >
        {text}
      </Text>
    </Svg>
  );
}
