import { createI18n } from '@/i18n/createI18n';
import { getBattingFormula, getPitchingFormula } from '@/i18n/explainStats';

import { buildBattingLine, buildPitchingLine } from '../support/testContext';

const { t } = createI18n('en');

const BATTING_LINE = buildBattingLine({
  ab: 82,
  h: 28,
  doubles: 7,
  triples: 1,
  hr: 4,
  bb: 10,
  hbp: 3,
  sf: 5,
});

function writeFormula({ numerator, denominator }, notation) {
  return [numerator[notation], denominator?.[notation]]
    .filter(Boolean)
    .join(' over ');
}

test.each([
  ['avg', 'H over AB', '28 over 82'],
  [
    'obp',
    'H + BB + HBP over AB + BB + HBP + SF',
    '28 + 10 + 3 over 82 + 10 + 3 + 5',
  ],
  ['slg', 'H + 2B + 2×3B + 3×HR over AB', '28 + 7 + 2×1 + 3×4 over 82'],
  ['ops', 'OBP + SLG', '41/100 + 49/82'],
])('the %s formula is %s', (rateName, withNames, withValues) => {
  const formula = getBattingFormula(rateName, BATTING_LINE, t);

  expect(writeFormula(formula, 'withNames')).toBe(withNames);
  expect(writeFormula(formula, 'withValues')).toBe(withValues);
});

test('a pitching formula puts a sum of counts in parentheses', () => {
  const line = buildPitchingLine({ outs: 19, bb: 2, h: 5 });

  expect(getPitchingFormula(['bb', 'h'], 1, line, t)).toEqual({
    numerator: { withNames: '(BB + H) × 3', withValues: '(2 + 5) × 3' },
    denominator: { withNames: 'Outs', withValues: '19' },
  });
});
