import {
  type BattingCountName,
  type BattingLine,
  EMPTY_BATTING_LINE,
  type PlateAppearanceResult,
} from './battingLine';

const COUNTS_BY_RESULT: Record<PlateAppearanceResult, BattingCountName[]> = {
  single: ['pa', 'ab', 'h'],
  double: ['pa', 'ab', 'h', 'doubles'],
  triple: ['pa', 'ab', 'h', 'triples'],
  homeRun: ['pa', 'ab', 'h', 'hr', 'r', 'rbi'],
  walk: ['pa', 'bb'],
  hitByPitch: ['pa', 'hbp'],
  strikeout: ['pa', 'ab', 'so'],
  out: ['pa', 'ab'],
  error: ['pa', 'ab'],
  fieldersChoice: ['pa', 'ab'],
  sacrificeFly: ['pa', 'sf', 'rbi'],
  sacrificeBunt: ['pa', 'sh'],
};

/** Runs, RBI and steals also depend on events outside the plate appearance. */
const COUNTS_FIXED_BY_RESULTS: BattingCountName[] = [
  'pa',
  'ab',
  'h',
  'doubles',
  'triples',
  'hr',
  'bb',
  'hbp',
  'so',
  'sf',
  'sh',
];

function adjustCounts(
  line: BattingLine,
  result: PlateAppearanceResult,
  delta: 1 | -1,
): BattingLine {
  const adjustedLine = { ...line };
  for (const name of COUNTS_BY_RESULT[result]) {
    adjustedLine[name] = Math.max(0, line[name] + delta);
  }
  return adjustedLine;
}

export function addPlateAppearance(
  line: BattingLine,
  result: PlateAppearanceResult,
): BattingLine {
  return {
    ...adjustCounts(line, result, 1),
    plateAppearanceResults: [...line.plateAppearanceResults, result],
  };
}

export function removeLastPlateAppearance(line: BattingLine): BattingLine {
  const lastResult = line.plateAppearanceResults.at(-1);
  if (!lastResult) {
    return line;
  }
  return {
    ...adjustCounts(line, lastResult, -1),
    plateAppearanceResults: line.plateAppearanceResults.slice(0, -1),
  };
}

/** The counts are authoritative: returns no results if the two disagree. */
export function getConsistentResults(
  line: BattingLine,
): PlateAppearanceResult[] {
  const replayedLine = line.plateAppearanceResults.reduce(
    addPlateAppearance,
    EMPTY_BATTING_LINE,
  );
  const isConsistent = COUNTS_FIXED_BY_RESULTS.every(
    name => replayedLine[name] === line[name],
  );
  return isConsistent ? line.plateAppearanceResults : [];
}

export function isHit(result: PlateAppearanceResult): boolean {
  return COUNTS_BY_RESULT[result].includes('h');
}
