import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

const SEAM_PATH = 'M22 12Q48 50 22 88';
const STITCHES_PATH =
  'M25 23l6-3M28.5 32l6.5-2M31 41l6.5-1M31.5 50h7M31 59l6.5 1M28.5 68l6.5 2M25 77l6 3';

interface BaseballOutlineProps {
  size: number;
  color: string;
  style?: StyleProp<ViewStyle>;
}

/** The outline in a box of 100 by 100 units, for use inside an `Svg`. */
export function BaseballShape({ color }: { color: string }): ReactElement {
  return (
    <G
      fill="none"
      stroke={color}
      strokeWidth={1.8}
      strokeLinecap="round"
      opacity={0.2}
    >
      <Circle cx={50} cy={50} r={47} />
      <Path d={SEAM_PATH + STITCHES_PATH} />
      <Path d={SEAM_PATH + STITCHES_PATH} transform="rotate(180 50 50)" />
    </G>
  );
}

/** A faint baseball, used as a watermark on a team's color. */
export function BaseballOutline({
  size,
  color,
  style,
}: BaseballOutlineProps): ReactElement {
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="0 0 100 100"
      style={style}
    >
      <BaseballShape color={color} />
    </Svg>
  );
}
