import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PitchingCounts } from '@/domain/pitchingLine';
import { getEra, getStrikeoutsPerNine, getWhip } from '@/domain/rates';
import {
  formatEra,
  formatInnings,
  formatOptionalTotal,
  formatPitchingRate,
} from '@/domain/statFormat';
import { STANDARD_INNINGS_PER_GAME } from '@/domain/team';
import type { PitchingTotals } from '@/domain/totals';
import { useFormatters } from '@/hooks/useFormatters';
import { getPitchingFormula } from '@/i18n/explainStats';

import type { ExplainableProps, Stat } from './stat';
import { StatGrid } from './StatGrid';

type PitchingCountName = Exclude<keyof PitchingTotals, 'outs'>;
type PitchingRateName = 'innings' | 'era' | 'whip' | 'strikeoutsPerNine';

/** In display order. A single game has only some of them. */
const COUNT_NAMES: PitchingCountName[] = [
  'gameCount',
  'wins',
  'losses',
  'saves',
  'holds',
  'h',
  'r',
  'er',
  'bb',
  'hbp',
  'so',
  'hr',
  'pitches',
];

function usePitchingStat(): (
  name: PitchingCountName | PitchingRateName,
  value: string,
) => Stat {
  const { t } = useTranslation();
  return (name, value) => ({
    label: t(`statNames.pitching.${name}.label`),
    name: t(`statNames.pitching.${name}.name`),
    definition: t(`statHelp.pitching.${name}`),
    value,
  });
}

interface PitchingRatesProps extends ExplainableProps {
  line: PitchingCounts;
  /** A game length other than nine adds an ERA scaled to it. */
  inningsPerGame: number | null | undefined;
}

export function PitchingRates({
  line,
  inningsPerGame,
  isExplainable,
}: PitchingRatesProps): ReactElement {
  const { t } = useTranslation();
  const createStat = usePitchingStat();
  const innings = inningsPerGame ?? STANDARD_INNINGS_PER_GAME;
  const runStats = [
    createStat('innings', formatInnings(line.outs)),
    {
      ...createStat('era', formatEra(getEra(line))),
      formula: getPitchingFormula(['er'], STANDARD_INNINGS_PER_GAME, line, t),
    },
  ];
  const otherStats = [
    {
      ...createStat('whip', formatPitchingRate(getWhip(line))),
      formula: getPitchingFormula(['bb', 'h'], 1, line, t),
    },
    {
      ...createStat(
        'strikeoutsPerNine',
        formatPitchingRate(getStrikeoutsPerNine(line)),
      ),
      formula: getPitchingFormula(['so'], STANDARD_INNINGS_PER_GAME, line, t),
    },
  ];
  const scaledEra: Stat = {
    label: t('statNames.pitching.scaledEra.label', { innings }),
    name: t('statNames.pitching.scaledEra.name', { innings }),
    value: formatEra(getEra(line, innings)),
    definition: t('statHelp.pitching.scaledEra', { innings }),
    formula: getPitchingFormula(['er'], innings, line, t),
  };
  const stats =
    innings === STANDARD_INNINGS_PER_GAME
      ? [...runStats, ...otherStats]
      : [...runStats, scaledEra, ...otherStats];
  return (
    <StatGrid variant="headline" stats={stats} isExplainable={isExplainable} />
  );
}

export function PitchingCountGrid({
  counts,
  isExplainable,
}: ExplainableProps & {
  counts: Partial<Record<PitchingCountName, number | null>>;
}): ReactElement {
  const createStat = usePitchingStat();
  const { formatNumber } = useFormatters();
  const stats = COUNT_NAMES.flatMap(name => {
    const count = counts[name];
    if (typeof count !== 'number') {
      return [];
    }
    const value =
      name === 'pitches'
        ? formatOptionalTotal(count, formatNumber)
        : formatNumber(count);
    return [createStat(name, value)];
  });
  return (
    <StatGrid variant="counts" stats={stats} isExplainable={isExplainable} />
  );
}
