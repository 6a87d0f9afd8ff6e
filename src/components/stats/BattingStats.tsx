import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BATTING_COUNT_NAMES, type BattingCounts } from '@/domain/battingLine';
import { getAvg, getObp, getOps, getSlg } from '@/domain/rates';
import { formatBattingRate } from '@/domain/statFormat';
import { useFormatters } from '@/hooks/useFormatters';
import { getBattingFormula } from '@/i18n/explainStats';

import type { ExplainableProps, Stat } from './stat';
import { StatGrid } from './StatGrid';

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
    definition: t(`statHelp.batting.${name}`),
    value,
  });
}

const RATE_NAMES = ['avg', 'obp', 'slg', 'ops'] as const;
const RATE_GETTERS = { avg: getAvg, obp: getObp, slg: getSlg, ops: getOps };

interface BattingRatesProps extends ExplainableProps {
  line: BattingCounts;
}

export function BattingRates({
  line,
  isExplainable,
}: BattingRatesProps): ReactElement {
  const { t } = useTranslation();
  const createStat = useBattingStat();
  const stats = RATE_NAMES.map(name => ({
    ...createStat(name, formatBattingRate(RATE_GETTERS[name](line))),
    formula: getBattingFormula(name, line, t),
  }));
  return (
    <StatGrid variant="headline" stats={stats} isExplainable={isExplainable} />
  );
}

interface BattingCountGridProps extends BattingRatesProps {
  /** Omitted for a single game. */
  gameCount?: number;
}

export function BattingCountGrid({
  line,
  gameCount,
  isExplainable,
}: BattingCountGridProps): ReactElement {
  const createStat = useBattingStat();
  const { formatNumber } = useFormatters();
  const stats = BATTING_COUNT_NAMES.map(name =>
    createStat(name, formatNumber(line[name])),
  );
  if (gameCount !== undefined) {
    stats.unshift(createStat('gameCount', formatNumber(gameCount)));
  }
  return (
    <StatGrid variant="counts" stats={stats} isExplainable={isExplainable} />
  );
}
