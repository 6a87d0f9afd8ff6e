import { type ScaleLinear, scaleLinear } from 'd3-scale';
import type { ReactElement, ReactNode } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import Svg, { G, Line, Text as SvgText } from 'react-native-svg';

import { useMeasuredWidth } from '@/hooks/useMeasuredWidth';
import { fontFamily } from '@/theme/tokens';
import { useAppTheme } from '@/theme/useAppTheme';

import { type AxisLabel, selectAxisLabels } from './axisLabels';

/** The chart's width on a 390 pt phone, assumed until it is measured. */
const INITIAL_WIDTH = 316;
const HEIGHT = 140;
const MARGIN = { top: 26, right: 10, bottom: 22 };
const FONT_SIZE = 11;
/** The approximate width of a digit at `FONT_SIZE`. */
const DIGIT_WIDTH = 6.5;
const AXIS_GAP = 8;
const TICK_COUNT = 3;

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export interface ChartScales {
  /** Maps the index of a datum to the center of its column. */
  xScale: ScaleLinear<number, number>;
  yScale: ScaleLinear<number, number>;
  columnWidth: number;
  width: number;
}

export interface ChartSelection {
  selectedIndex: number;
  /** Describes the selected datum to a screen reader. */
  selectedText: string;
  onSelect(index: number): void;
}

interface ChartFrameProps extends ChartSelection {
  /** The text alternative of the whole chart. */
  summary: string;
  /** One for each datum, such as its month. Repeats and overlaps are not drawn. */
  xLabels: string[];
  yDomain: [number, number];
  formatTick(value: number): string;
  children(scales: ChartScales): ReactNode;
}

/**
 * The axes and the selection of a chart. A touch selects the nearest datum; a
 * screen reader steps through them as it does with a slider.
 */
export function ChartFrame({
  summary,
  xLabels,
  yDomain,
  formatTick,
  selectedIndex,
  selectedText,
  onSelect,
  children,
}: ChartFrameProps): ReactElement {
  const { colors } = useAppTheme();
  const { width, onLayout } = useMeasuredWidth(INITIAL_WIDTH);
  const lastIndex = xLabels.length - 1;

  const yScale = scaleLinear(yDomain, [
    HEIGHT - MARGIN.bottom,
    MARGIN.top,
  ]).nice(TICK_COUNT);
  const ticks = yScale.ticks(TICK_COUNT);
  const tickLength = Math.max(...ticks.map(tick => formatTick(tick).length));
  const left = tickLength * DIGIT_WIDTH + AXIS_GAP;
  const right = width - MARGIN.right;
  const xScale = scaleLinear([-0.5, lastIndex + 0.5], [left, right]);
  const columnWidth = (right - left) / xLabels.length;
  const axisLabels: AxisLabel[] = xLabels.map((text, index) => ({
    text,
    x: xScale(index),
  }));

  function selectIndex(index: number): void {
    onSelect(Math.max(0, Math.min(lastIndex, index)));
  }
  function selectTouchedDatum({ nativeEvent }: GestureResponderEvent): void {
    selectIndex(Math.round(xScale.invert(nativeEvent.locationX)));
  }

  return (
    <View
      accessible
      // iOS sets the adjustable trait for this name, but not for `role="slider"`.
      accessibilityRole="adjustable"
      aria-label={summary}
      aria-valuemin={0}
      aria-valuemax={lastIndex}
      aria-valuenow={selectedIndex}
      aria-valuetext={selectedText}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        selectIndex(
          selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1),
        )
      }
      onStartShouldSetResponder={() => true}
      onResponderGrant={selectTouchedDatum}
      onResponderMove={selectTouchedDatum}
      onLayout={onLayout}
      style={styles.frame}
    >
      <View aria-hidden style={styles.canvas}>
        <Svg width={width} height={HEIGHT}>
          <G
            fill={colors.onSurfaceVariant}
            fontFamily={fontFamily.medium}
            fontSize={FONT_SIZE}
          >
            {ticks.map(tick => (
              <G key={tick} transform={`translate(0 ${yScale(tick)})`}>
                <Line x1={left} x2={width} stroke={colors.outline} />
                <SvgText x={left - AXIS_GAP} y={4} textAnchor="end">
                  {formatTick(tick)}
                </SvgText>
              </G>
            ))}
            {selectAxisLabels(axisLabels, width).map(({ text, x }) => (
              <SvgText key={x} x={x} y={HEIGHT - 4} textAnchor="middle">
                {text}
              </SvgText>
            ))}
          </G>
          {children({ xScale, yScale, columnWidth, width })}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: HEIGHT },
  // The frame is then the touch target, so `locationX` is relative to it.
  canvas: { position: 'absolute', pointerEvents: 'none' },
});
