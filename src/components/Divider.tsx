import type { ReactElement } from 'react';
import Svg, { Line } from 'react-native-svg';
import { Divider as PaperDivider } from 'react-native-paper';

import { useAppTheme } from '@/theme/useAppTheme';

export function Divider(): ReactElement {
  const { colors } = useAppTheme();
  return <PaperDivider bold style={{ backgroundColor: colors.outline }} />;
}

/** Drawn in SVG, because iOS cannot dash a border on one side only. */
export function DashedDivider(): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Svg aria-hidden width="100%" height={1}>
      <Line
        x1={0}
        y1={0.5}
        x2="100%"
        y2={0.5}
        stroke={colors.outline}
        strokeDasharray="4 3"
      />
    </Svg>
  );
}
