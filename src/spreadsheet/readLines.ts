import {
  BATTING_COUNT_NAMES,
  type BattingLine,
  EMPTY_BATTING_LINE,
} from '@/domain/battingLine';
import { PITCHING_COUNT_NAMES, type PitchingLine } from '@/domain/pitchingLine';

import {
  parseCount,
  parseCountPair,
  parseInnings,
  parsePlateAppearances,
} from './cellValues';
import { readDecision } from './decisionColumns';
import type { LineSide } from './fields';
import { RowError, type RowReader } from './RowReader';

/** What to do with a column that adds BB and HBP up, when neither has its own. */
export const COMBINED_WALKS_MODES = ['walks', 'omit'] as const;
export type CombinedWalksMode = (typeof COMBINED_WALKS_MODES)[number];

const BATTING_COUNT_FIELDS = BATTING_COUNT_NAMES.map(
  name => [name, `batting.${name}`] as const,
);

/** `total` is BB + HBP, including any that `mode` omits. */
function readWalks(
  row: RowReader,
  side: LineSide,
  mode: CombinedWalksMode | null,
): { bb: number; hbp: number; total: number } {
  const bb = row.readValue(`${side}.bb`, parseCount) ?? 0;
  const hbp = row.readValue(`${side}.hbp`, parseCount) ?? 0;
  const total = row.readValue(`${side}.bbHbp`, parseCount) ?? bb + hbp;
  const hasHbpColumn = row.hasColumn(`${side}.hbp`);
  if (row.hasColumn(`${side}.bb`)) {
    return { bb, hbp: hasHbpColumn ? hbp : total - bb, total };
  }
  return { bb: hasHbpColumn || mode === 'walks' ? total - hbp : 0, hbp, total };
}

/** Returns H and AB from a column such as "H/AB", unless each has its own. */
function readHitsAndAtBats(row: RowReader): Partial<BattingLine> {
  if (row.hasColumn('batting.h') && row.hasColumn('batting.ab')) {
    return {};
  }
  const pair =
    row.readValue('batting.hitsAtBats', parseCountPair) ??
    row.readValue('batting.atBatsHits', parseCountPair)?.reverse();
  return pair ? { h: pair[0], ab: pair[1] } : {};
}

/** Returns the batting counts whose cells are filled. Without H, the kinds of hit add up to it. */
function readBattingCounts(row: RowReader): Partial<BattingLine> {
  const counts = readHitsAndAtBats(row);
  for (const [name, field] of BATTING_COUNT_FIELDS) {
    const count = row.readValue(field, parseCount);
    if (count !== null) {
      counts[name] = count;
    }
  }
  if (counts.h === undefined && row.hasColumn('batting.singles')) {
    const singles = row.readValue('batting.singles', parseCount) ?? 0;
    const { doubles = 0, triples = 0, hr = 0 } = counts;
    const h = singles + doubles + triples + hr;
    return h > 0 ? { ...counts, h } : counts;
  }
  return counts;
}

/** Returns null if every batting cell is empty. PA and AB each follow from the other. */
export function readBattingLine(
  row: RowReader,
  mode: CombinedWalksMode | null,
): BattingLine | null {
  const counts = readBattingCounts(row);
  const { bb, hbp, total: walkCount } = readWalks(row, 'batting', mode);
  if (Object.keys(counts).length === 0 && walkCount === 0) {
    return null;
  }
  const nonAtBatCount = walkCount + (counts.sf ?? 0) + (counts.sh ?? 0);
  const ab = counts.ab ?? Math.max(0, (counts.pa ?? 0) - nonAtBatCount);
  return {
    ...EMPTY_BATTING_LINE,
    ...counts,
    pa: counts.pa ?? ab + nonAtBatCount,
    ab,
    bb,
    hbp,
    plateAppearanceResults:
      row.readValue('batting.plateAppearanceResults', parsePlateAppearances) ??
      [],
  };
}

/**
 * Returns null if every cell is empty or 0, which is how a sheet marks a game without
 * pitching, unless it has 0 innings and "ND". An absent R or ER column copies the other.
 */
export function readPitchingLine(
  row: RowReader,
  mode: CombinedWalksMode | null,
): PitchingLine | null {
  const outs = row.readValue('pitching.outs', parseInnings);
  const runs = row.readValue('pitching.r', parseCount);
  const earnedRuns = row.readValue('pitching.er', parseCount);
  const decision = readDecision(row);
  const { bb, hbp } = readWalks(row, 'pitching', mode);
  const line = {
    outs: outs ?? 0,
    h: row.readValue('pitching.h', parseCount) ?? 0,
    r: (row.hasColumn('pitching.r') ? runs : earnedRuns) ?? 0,
    er: (row.hasColumn('pitching.er') ? earnedRuns : runs) ?? 0,
    bb,
    hbp,
    so: row.readValue('pitching.so', parseCount) ?? 0,
    hr: row.readValue('pitching.hr', parseCount) ?? 0,
    pitches: row.readValue('pitching.pitches', parseCount),
    decision: decision ?? 'none',
  };
  const hasStats =
    line.decision !== 'none' ||
    Boolean(line.pitches) ||
    PITCHING_COUNT_NAMES.some(name => line[name] !== 0);
  if (hasStats && outs === null) {
    throw new RowError({ reason: 'missingInnings' });
  }
  return hasStats || (outs === 0 && decision === 'none') ? line : null;
}
