import type { TFunction } from 'i18next';

import type { BattingCountName, BattingCounts } from '@/domain/battingLine';
import { OUTS_PER_INNING, type PitchingCounts } from '@/domain/pitchingLine';
import { getObp, getSlg } from '@/domain/rates';

/** One formula written twice: with the names of its terms, and with their values. */
export interface Formula {
  withNames: string;
  withValues: string;
}

type GetTerm<Name> = (name: Name) => string | number;

export function getBattingFormula(
  rateName: 'avg' | 'obp' | 'slg' | 'ops',
  line: BattingCounts,
  t: TFunction,
): Formula {
  const getLabel: GetTerm<BattingCountName | 'obp' | 'slg'> = name =>
    t(`statNames.batting.${name}.label`);
  if (rateName === 'ops') {
    // Exact fractions, because the two rounded rates need not add up to OPS.
    const fractions = [getObp(line), getSlg(line)].map(
      ({ numerator, denominator }) => `(${numerator} ÷ ${denominator})`,
    );
    return {
      withNames: `${getLabel('obp')} + ${getLabel('slg')}`,
      withValues: fractions.join(' + '),
    };
  }

  function writeFormula(getTerm: GetTerm<BattingCountName>): string {
    const [h, ab, bb, hbp, sf, doubles, triples, hr] = (
      ['h', 'ab', 'bb', 'hbp', 'sf', 'doubles', 'triples', 'hr'] as const
    ).map(getTerm);
    switch (rateName) {
      case 'obp':
        return `(${h} + ${bb} + ${hbp}) ÷ (${ab} + ${bb} + ${hbp} + ${sf})`;
      case 'slg':
        return `(${h} + ${doubles} + 2 × ${triples} + 3 × ${hr}) ÷ ${ab}`;
      default:
        return `${h} ÷ ${ab}`;
    }
  }
  return {
    withNames: writeFormula(getLabel),
    withValues: writeFormula(name => line[name]),
  };
}

/** The formula of a pitching rate: the sum of `countNames` for every `innings`. */
export function getPitchingFormula(
  countNames: ('er' | 'bb' | 'h' | 'so')[],
  innings: number,
  line: PitchingCounts,
  t: TFunction,
): Formula {
  function writeFormula(
    terms: (string | number)[],
    outs: string | number,
  ): string {
    const sum = terms.length > 1 ? `(${terms.join(' + ')})` : terms[0];
    return `${sum} × ${innings * OUTS_PER_INNING} ÷ ${outs}`;
  }
  return {
    withNames: writeFormula(
      countNames.map(name => t(`statNames.pitching.${name}.label`)),
      t('statHelp.outs'),
    ),
    withValues: writeFormula(
      countNames.map(name => line[name]),
      line.outs,
    ),
  };
}
