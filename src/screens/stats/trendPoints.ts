import type { TFunction } from 'i18next';

import { getAvg, getEra, getOps, type Ratio } from '@/domain/rates';
import type { SeasonTotals } from '@/domain/totals';
import { TREND_RATES, type TrendRateName } from '@/domain/trendRates';
import {
  describeHits,
  describePitching,
  joinParts,
} from '@/i18n/describeLines';
import type { Formatters } from '@/i18n/formatters';
import type { GameReference } from '@/storage/gameReference';
import type { StatsOverview } from '@/storage/statsOverview';

/** A game of a season's chart, or a season of a career's chart. */
export interface TrendPoint {
  ratio: Ratio;
  xLabel: string;
  /** The day or the season. */
  period: string;
  title: string;
  subtitle: string;
  target: { gameId: string } | { season: number };
}

function toSeasonPoint(
  totals: SeasonTotals,
  rateName: TrendRateName,
  t: TFunction,
): TrendPoint {
  const { season, batting, pitching } = totals;
  return {
    ratio: TREND_RATES[rateName].getRatio(totals),
    xLabel: String(season),
    period: String(season),
    title: t('game.seasonOf', { season }),
    subtitle:
      rateName === 'era'
        ? describePitching(pitching, t)
        : describeHits(batting, t),
    target: { season },
  };
}

/** Returns the points that have a defined rate, oldest first. */
export function listTrendPoints(
  { seasons, seasonDetail }: StatsOverview,
  rateName: TrendRateName,
  t: TFunction,
  { formatDate }: Formatters,
): TrendPoint[] {
  function toGamePoint(
    { id, date, opponent }: GameReference,
    ratio: Ratio,
    lineText: string,
  ): TrendPoint {
    const period = formatDate(date, 'monthDay');
    return {
      ratio,
      xLabel: formatDate(date, 'shortMonth'),
      period,
      title: t('game.versus', { opponent }),
      subtitle: joinParts([period, lineText]),
      target: { gameId: id },
    };
  }

  if (!seasonDetail) {
    return seasons
      .map(totals => toSeasonPoint(totals, rateName, t))
      .filter(point => point.ratio.denominator > 0)
      .reverse();
  }
  const { batting, pitching } = seasonDetail.trends;
  if (rateName === 'era') {
    return pitching.map(({ game, line, runningTotals }) =>
      toGamePoint(game, getEra(runningTotals), describePitching(line, t)),
    );
  }
  const getRate = rateName === 'avg' ? getAvg : getOps;
  return batting.map(({ game, line, runningTotals }) =>
    toGamePoint(game, getRate(runningTotals), describeHits(line, t)),
  );
}
