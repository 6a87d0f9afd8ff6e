import fc from 'fast-check';

import {
  battingLineSchema,
  EMPTY_BATTING_LINE,
  PLATE_APPEARANCE_RESULTS,
} from '@/domain/battingLine';
import { getBattingHints } from '@/domain/lineHints';
import {
  addPlateAppearance,
  getConsistentResults,
  removeLastPlateAppearance,
} from '@/domain/plateAppearances';

import { buildBattingLine } from '../support/testContext';

const anyResult = fc.constantFrom(...PLATE_APPEARANCE_RESULTS);
const anyTappedLine = fc
  .array(anyResult)
  .map(results => results.reduce(addPlateAppearance, EMPTY_BATTING_LINE));

test.each([
  ['single', { ab: 1, h: 1 }],
  ['double', { ab: 1, h: 1, doubles: 1 }],
  ['triple', { ab: 1, h: 1, triples: 1 }],
  ['homeRun', { ab: 1, h: 1, hr: 1, r: 1, rbi: 1 }],
  ['walk', { bb: 1 }],
  ['hitByPitch', { hbp: 1 }],
  ['strikeout', { ab: 1, so: 1 }],
  ['out', { ab: 1 }],
  ['error', { ab: 1 }],
  ['fieldersChoice', { ab: 1 }],
  ['sacrificeFly', { sf: 1, rbi: 1 }],
  ['sacrificeBunt', { sh: 1 }],
])('%s adds a plate appearance and %j', (result, counts) => {
  expect(addPlateAppearance(EMPTY_BATTING_LINE, result)).toEqual(
    buildBattingLine({ pa: 1, ...counts, plateAppearanceResults: [result] }),
  );
});

test('tapped results always give a valid line with no hint', () => {
  fc.assert(
    fc.property(anyTappedLine, line => {
      expect(battingLineSchema.safeParse(line).success).toBe(true);
      expect(getBattingHints(line)).toEqual([]);
    }),
    { seed: 1 },
  );
});

test('removing the last result reverses adding it', () => {
  fc.assert(
    fc.property(anyTappedLine, anyResult, (line, result) => {
      expect(
        removeLastPlateAppearance(addPlateAppearance(line, result)),
      ).toEqual(line);
    }),
    { seed: 2 },
  );
});

test('removing a result never makes a count negative', () => {
  const line = { ...addPlateAppearance(EMPTY_BATTING_LINE, 'homeRun'), rbi: 0 };

  expect(removeLastPlateAppearance(line)).toEqual(EMPTY_BATTING_LINE);
});

test('the results stay consistent when runs, RBI or steals are added', () => {
  const line = {
    ...addPlateAppearance(EMPTY_BATTING_LINE, 'single'),
    r: 1,
    rbi: 2,
    sb: 1,
  };

  expect(getConsistentResults(line)).toEqual(['single']);
});
