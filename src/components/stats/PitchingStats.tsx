import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PitchingCounts } from '@/domain/pitchingLine';
import { getEra, getStrikeoutsPerNine, getWhip } from '@/domain/rates';
import {
  formatEra,
  formatInnings,
  formatPitchingRate,
} from '@/domain/statFormat';
import { STANDARD_INNINGS_PER_GAME } from '@/domain/team';
import type { PitchingTotals } from '@/domain/totals';
import { useFormatters } from '@/hooks/useFormatters';

import { type Stat, StatGrid } from './StatGrid';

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
    value,
  });
}

interface PitchingRatesProps {
  line: PitchingCounts;
  /** A game length other than nine adds an ERA scaled to it. */
  inningsPerGame: number | null | undefined;
}

export function PitchingRates({
  line,
  inningsPerGame,
}: PitchingRatesProps): ReactElement {
  const { t } = useTranslation();
  const createStat = usePitchingStat();
  const innings = inningsPerGame ?? STANDARD_INNINGS_PER_GAME;
  const runStats = [
    createStat('innings', formatInnings(line.outs)),
    createStat('era', formatEra(getEra(line))),
  ];
  const otherStats = [
    createStat('whip', formatPitchingRate(getWhip(line))),
    createStat(
      'strikeoutsPerNine',
      formatPitchingRate(getStrikeoutsPerNine(line)),
    ),
  ];
  const scaledEra: Stat = {
    label: t('statNames.pitching.scaledEra.label', { innings }),
    name: t('statNames.pitching.scaledEra.name', { innings }),
    value: formatEra(getEra(line, innings)),
  };
  const stats =
    innings === STANDARD_INNINGS_PER_GAME
      ? [...runStats, ...otherStats]
      : [...runStats, scaledEra, ...otherStats];
  return <StatGrid variant="headline" stats={stats} />;
}

export function PitchingCountGrid({
  counts,
}: {
  counts: Partial<Record<PitchingCountName, number | null>>;
}): ReactElement {
  const createStat = usePitchingStat();
  const { formatNumber } = useFormatters();
  const stats = COUNT_NAMES.flatMap(name => {
    const count = counts[name];
    return typeof count === 'number'
      ? [createStat(name, formatNumber(count))]
      : [];
  });
  return <StatGrid variant="counts" stats={stats} />;
}
