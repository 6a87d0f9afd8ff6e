import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BATTING_COUNT_NAMES, type BattingCounts } from '@/domain/battingLine';
import { getAvg, getObp, getOps, getSlg } from '@/domain/rates';
import { formatBattingRate } from '@/domain/statFormat';
import { useFormatters } from '@/hooks/useFormatters';

import { type Stat, StatGrid } from './StatGrid';

type BattingStatName =
  | keyof BattingCounts
  | 'gameCount'
  | 'avg'
  | 'obp'
  | 'slg'
  | 'ops';

function useBattingStat(): (name: BattingStatName, value: string) => Stat {
  const { t } = useTranslation();
  return (name, value) => ({
    label: t(`statNames.batting.${name}.label`),
    name: t(`statNames.batting.${name}.name`),
    value,
  });
}

export function BattingRates({ line }: { line: BattingCounts }): ReactElement {
  const createStat = useBattingStat();
  return (
    <StatGrid
      variant="headline"
      stats={[
        createStat('avg', formatBattingRate(getAvg(line))),
        createStat('obp', formatBattingRate(getObp(line))),
        createStat('slg', formatBattingRate(getSlg(line))),
        createStat('ops', formatBattingRate(getOps(line))),
      ]}
    />
  );
}

interface BattingCountGridProps {
  line: BattingCounts;
  /** Omitted for a single game. */
  gameCount?: number;
}

export function BattingCountGrid({
  line,
  gameCount,
}: BattingCountGridProps): ReactElement {
  const createStat = useBattingStat();
  const { formatNumber } = useFormatters();
  const stats = BATTING_COUNT_NAMES.map(name =>
    createStat(name, formatNumber(line[name])),
  );
  if (gameCount !== undefined) {
    stats.unshift(createStat('gameCount', formatNumber(gameCount)));
  }
  return <StatGrid variant="counts" stats={stats} />;
}
