import type { TFunction } from 'i18next';

import type { BattingCounts } from '@/domain/battingLine';
import { OUTS_PER_INNING, type PitchingCounts } from '@/domain/pitchingLine';
import { getObp, getSlg, type RateCountName } from '@/domain/rates';

/** One expression written twice: with the names of its terms, and with their values. */
export interface Expression {
  withNames: string;
  withValues: string;
}

export interface Formula {
  numerator: Expression;
  /** Absent from a formula that is not a single fraction. */
  denominator?: Expression;
}

/** A count, or a count with the factor that it is multiplied by. */
type Term = RateCountName | [factor: number, name: RateCountName];

const BATTING_TERMS: Record<
  'avg' | 'obp' | 'slg',
  { numerator: Term[]; denominator: Term[] }
> = {
  avg: { numerator: ['h'], denominator: ['ab'] },
  obp: {
    numerator: ['h', 'bb', 'hbp'],
    denominator: ['ab', 'bb', 'hbp', 'sf'],
  },
  slg: {
    numerator: ['h', 'doubles', [2, 'triples'], [3, 'hr']],
    denominator: ['ab'],
  },
};

function formatSum(
  terms: Term[],
  getText: (name: RateCountName) => string | number,
): string {
  return terms
    .map(term =>
      typeof term === 'string'
        ? getText(term)
        : `${term[0]}×${getText(term[1])}`,
    )
    .join(' + ');
}

export function getBattingFormula(
  rateName: 'avg' | 'obp' | 'slg' | 'ops',
  line: BattingCounts,
  t: TFunction,
): Formula {
  function getLabel(name: RateCountName | 'obp' | 'slg'): string {
    return t(`statNames.batting.${name}.label`);
  }
  function buildExpression(terms: Term[]): Expression {
    return {
      withNames: formatSum(terms, getLabel),
      withValues: formatSum(terms, name => line[name]),
    };
  }

  if (rateName === 'ops') {
    // Exact fractions, because the two rounded rates need not add up to OPS.
    const fractions = [getObp(line), getSlg(line)].map(
      ({ numerator, denominator }) => `${numerator}/${denominator}`,
    );
    return {
      numerator: {
        withNames: `${getLabel('obp')} + ${getLabel('slg')}`,
        withValues: fractions.join(' + '),
      },
    };
  }
  const { numerator, denominator } = BATTING_TERMS[rateName];
  return {
    numerator: buildExpression(numerator),
    denominator: buildExpression(denominator),
  };
}

/** The formula of a pitching rate: the sum of `countNames` for every `innings`. */
export function getPitchingFormula(
  countNames: ('er' | 'bb' | 'h' | 'so')[],
  innings: number,
  line: PitchingCounts,
  t: TFunction,
): Formula {
  function formatProduct(terms: (string | number)[]): string {
    const sum = terms.length > 1 ? `(${terms.join(' + ')})` : terms[0];
    return `${sum} × ${innings * OUTS_PER_INNING}`;
  }
  return {
    numerator: {
      withNames: formatProduct(
        countNames.map(name => t(`statNames.pitching.${name}.label`)),
      ),
      withValues: formatProduct(countNames.map(name => line[name])),
    },
    denominator: {
      withNames: t('statHelp.outs'),
      withValues: String(line.outs),
    },
  };
}
