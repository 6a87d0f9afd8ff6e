import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { LineChart, type LinePoint } from '@/components/charts/LineChart';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { getRatioValue } from '@/domain/rates';
import { TREND_RATES, type TrendRateName } from '@/domain/trendRates';
import { useFormatters } from '@/hooks/useFormatters';
import { joinParts } from '@/i18n/describeLines';
import type { StatsOverview } from '@/storage/statsOverview';
import { spacing } from '@/theme/tokens';

import { listTrendPoints, type TrendPoint } from './trendPoints';

/** One point is no trend, so the chart is hidden below this count. */
const MIN_POINT_COUNT = 2;
const MIN_SPANS: Record<TrendRateName, number> = { avg: 0.1, ops: 0.2, era: 2 };

type ChartPoint = TrendPoint & LinePoint;

function describeTrend(
  points: ChartPoint[],
  rateName: TrendRateName,
  t: TFunction,
): string {
  const sortedPoints = [...points].sort(
    (left, right) => left.value - right.value,
  );
  function describePoint(point: ChartPoint | undefined): string {
    return point ? `${point.valueText} (${point.period})` : '';
  }
  return t('insights.trendSummary', {
    rate: t(`insights.rates.${rateName}`),
    first: describePoint(points[0]),
    last: describePoint(points.at(-1)),
    low: describePoint(sortedPoints[0]),
    high: describePoint(sortedPoints.at(-1)),
  });
}

interface TrendChartProps {
  overview: StatsOverview;
  rateName: TrendRateName;
  onSelectSeason(season: number): void;
  /** A control beside the selected point's description. */
  children?: ReactNode;
}

/** A rate by game or by season. The selected point, at first the latest, can be opened. */
export function TrendChart({
  overview,
  rateName,
  onSelectSeason,
  children,
}: TrendChartProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatters = useFormatters();
  const { decimalCount, formatRatio } = TREND_RATES[rateName];
  const points = useMemo(
    () =>
      listTrendPoints(overview, rateName, t, formatters).map(point => ({
        ...point,
        value: getRatioValue(point.ratio),
        valueText: formatRatio(point.ratio),
      })),
    [overview, rateName, t, formatters, formatRatio],
  );
  // An index is meaningful only in the data that it was selected in.
  const [selection, setSelection] = useState({ overview, index: Infinity });
  const lastIndex = points.length - 1;
  const selectedIndex =
    selection.overview === overview
      ? Math.min(selection.index, lastIndex)
      : lastIndex;
  const selectedPoint = points[selectedIndex];
  if (!selectedPoint || points.length < MIN_POINT_COUNT) {
    return null;
  }

  const { title, subtitle, valueText, target } = selectedPoint;
  const denominator = 10 ** decimalCount;
  return (
    <View>
      <View style={styles.header}>
        <Touchable
          onPress={() =>
            'gameId' in target
              ? navigation.navigate('GameDetail', target)
              : onSelectSeason(target.season)
          }
          style={styles.description}
        >
          <View style={styles.titleRow}>
            <AppText
              variant="captionStrong"
              numberOfLines={1}
              style={styles.title}
            >
              {title}
            </AppText>
            <Icon icon={ChevronRight} color="onSurfaceVariant" size={14} />
          </View>
          <AppText variant="micro" color="onSurfaceVariant">
            {subtitle}
          </AppText>
        </Touchable>
        {children}
      </View>
      <LineChart
        points={points}
        summary={describeTrend(points, rateName, t)}
        minSpan={MIN_SPANS[rateName]}
        formatTick={value =>
          formatRatio({
            numerator: Math.round(value * denominator),
            denominator,
          })
        }
        selectedIndex={selectedIndex}
        selectedText={joinParts([valueText, title, subtitle])}
        onSelect={index => setSelection({ overview, index })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  description: { flex: 1, justifyContent: 'center' },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  title: { flexShrink: 1 },
});
