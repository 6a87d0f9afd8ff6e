import { area, line } from 'd3-shape';
import type { ReactElement } from 'react';
import { Circle, G, Line, Path, Text as SvgText } from 'react-native-svg';

import { fontFamily } from '@/theme/tokens';
import { useAppTheme } from '@/theme/useAppTheme';

import {
  ChartFrame,
  type ChartScales,
  type ChartSelection,
} from './ChartFrame';

/** A longer series has no dot on each point. */
const MAX_DOTTED_POINT_COUNT = 12;
const VALUE_LABEL_WIDTH = 40;

export interface LinePoint {
  value: number;
  valueText: string;
  xLabel: string;
}

interface LineChartProps extends ChartSelection {
  /** At least one point, with no negative value. */
  points: LinePoint[];
  summary: string;
  /** The smallest span of the y axis, so that a flat series looks flat. */
  minSpan: number;
  formatTick(value: number): string;
}

function getDomain(points: LinePoint[], minSpan: number): [number, number] {
  const values = points.map(point => point.value);
  const lowest = Math.min(...values);
  const highest = Math.max(...values);
  const padding = Math.max(0, minSpan - (highest - lowest)) / 2;
  const start = Math.max(0, lowest - padding);
  return [start, Math.max(highest, start + minSpan)];
}

function LineSeries({
  points,
  selectedIndex,
  scales: { xScale, yScale, width },
}: Pick<LineChartProps, 'points' | 'selectedIndex'> & {
  scales: ChartScales;
}): ReactElement {
  const { colors } = useAppTheme();
  const coordinates = points.map(({ value }, index): [number, number] => [
    xScale(index),
    yScale(value),
  ]);
  const [baselineY = 0, topY = 0] = yScale.range();
  const [selectedX, selectedY] = coordinates[selectedIndex] ?? [0, 0];
  return (
    <G>
      <Path
        d={area().y0(baselineY)(coordinates) ?? ''}
        fill={colors.primary}
        fillOpacity={0.14}
      />
      <Line
        x1={selectedX}
        x2={selectedX}
        y1={topY - 4}
        y2={baselineY}
        stroke={colors.onSurfaceVariant}
        strokeDasharray="2 3"
      />
      <Path
        d={line()(coordinates) ?? ''}
        fill="none"
        stroke={colors.primary}
        strokeWidth={2.25}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {points.length <= MAX_DOTTED_POINT_COUNT &&
        coordinates.map(([x, y]) => (
          <Circle key={x} cx={x} cy={y} r={3} fill={colors.primary} />
        ))}
      <Circle
        cx={selectedX}
        cy={selectedY}
        r={5.5}
        fill={colors.primary}
        stroke={colors.surface}
        strokeWidth={2}
      />
      <SvgText
        x={Math.min(selectedX, width - VALUE_LABEL_WIDTH / 2)}
        y={topY - 8}
        textAnchor="middle"
        fill={colors.statValue}
        fontFamily={fontFamily.numeric}
        fontSize={16}
      >
        {points[selectedIndex]?.valueText}
      </SvgText>
    </G>
  );
}

export function LineChart({
  points,
  minSpan,
  ...frameProps
}: LineChartProps): ReactElement {
  return (
    <ChartFrame
      {...frameProps}
      xLabels={points.map(point => point.xLabel)}
      yDomain={getDomain(points, minSpan)}
    >
      {scales => (
        <LineSeries
          points={points}
          selectedIndex={frameProps.selectedIndex}
          scales={scales}
        />
      )}
    </ChartFrame>
  );
}
