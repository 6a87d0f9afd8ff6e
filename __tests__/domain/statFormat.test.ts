import {
  getAvg,
  getEra,
  getObp,
  getOps,
  getSlg,
  getStrikeoutsPerNine,
  getWhip,
} from '@/domain/rates';
import {
  formatBattingRate,
  formatEra,
  formatInnings,
  formatPitchingRate,
} from '@/domain/statFormat';

import { buildBattingLine, buildPitchingLine } from '../support/testContext';

function formatBatting(counts) {
  const line = buildBattingLine(counts);
  return {
    avg: formatBattingRate(getAvg(line)),
    obp: formatBattingRate(getObp(line)),
    slg: formatBattingRate(getSlg(line)),
    ops: formatBattingRate(getOps(line)),
  };
}

test.each([
  ['a tie rounds up', { h: 23, ab: 80 }, { avg: '.288' }],
  ['a perfect average keeps its 1', { h: 2, ab: 2 }, { avg: '1.000' }],
  ['OPS rounds the exact sum', { h: 3, ab: 9 }, { ops: '.667' }],
  [
    'a double counts two bases',
    { h: 2, doubles: 1, ab: 4 },
    { avg: '.500', slg: '.750' },
  ],
  [
    'a triple and a home run count seven bases',
    { h: 2, triples: 1, hr: 1, ab: 4 },
    { slg: '1.750' },
  ],
  ['a hit by pitch counts in OBP', { ab: 3, h: 1, hbp: 1 }, { obp: '.500' }],
  [
    'a sacrifice fly lowers OBP and a bunt does not',
    { ab: 1, h: 1, sf: 1, sh: 1 },
    { obp: '.500' },
  ],
  [
    'a lone walk has only an OBP',
    { bb: 1 },
    { avg: '—', obp: '1.000', ops: '—' },
  ],
  ['no hits is .000', { ab: 4 }, { avg: '.000' }],
])('batting: %s', (_title, counts, expected) => {
  expect(formatBatting(counts)).toMatchObject(expected);
});

test.each([
  [3, 40, '13.1', '2.03'],
  [3, 2, '0.2', '40.50'],
  [1, 6, '2.0', '4.50'],
  [0, 9, '3.0', '0.00'],
  [5, 0, '0.0', '—'],
  [2, 21, '7.0', '2.57'],
  [2, 19, '6.1', '2.84'],
])('%i ER in %i outs is IP %s and ERA %s', (er, outs, innings, era) => {
  expect([formatInnings(outs), formatEra(getEra({ er, outs }))]).toEqual([
    innings,
    era,
  ]);
});

test('ERA/7 scales to 21 outs', () => {
  expect(formatEra(getEra({ er: 2, outs: 21 }, 7))).toBe('2.00');
});

test('WHIP counts walks and hits but not hit batters', () => {
  const line = buildPitchingLine({ outs: 19, h: 5, bb: 2, hbp: 3 });

  expect(formatPitchingRate(getWhip(line))).toBe('1.105');
});

test('K/9 has three decimals', () => {
  const line = buildPitchingLine({ outs: 19, so: 7 });

  expect(formatPitchingRate(getStrikeoutsPerNine(line))).toBe('9.947');
});
