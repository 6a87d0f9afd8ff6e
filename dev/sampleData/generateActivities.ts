import {
  type BattingLine,
  EMPTY_BATTING_LINE,
  type PlateAppearanceResult,
} from '@/domain/battingLine';
import { getYear } from '@/domain/calendarDate';
import { getGameResult } from '@/domain/game';
import type { PitchingLine } from '@/domain/pitchingLine';
import { addPlateAppearance } from '@/domain/plateAppearances';
import type { RecordInput } from '@/domain/records';

import type { SampleText } from './sampleText';
import type { SeededRandom } from './SeededRandom';

const RESULT_WEIGHTS: Record<PlateAppearanceResult, number> = {
  single: 20,
  double: 6,
  triple: 1,
  homeRun: 2,
  walk: 11,
  hitByPitch: 2,
  strikeout: 14,
  out: 36,
  error: 3,
  fieldersChoice: 2,
  sacrificeFly: 2,
  sacrificeBunt: 1,
};
const WEIGHTED_RESULTS = Object.entries(RESULT_WEIGHTS).flatMap(
  ([result, weight]) => Array(weight).fill(result) as PlateAppearanceResult[],
);

export interface ActivitySource {
  random: SeededRandom;
  text: SampleText;
  playerId: string;
  date: string;
}

function generateBattingLine(random: SeededRandom): BattingLine {
  const results = Array.from({ length: random.getInteger(3, 5) }, () =>
    random.pickElement(WEIGHTED_RESULTS),
  );
  const line = results.reduce(addPlateAppearance, EMPTY_BATTING_LINE);
  const timesOnBase = line.h - line.hr + line.bb + line.hbp;
  return {
    ...line,
    rbi: line.rbi + random.getInteger(0, line.h),
    r: line.r + random.getInteger(0, timesOnBase),
    sb: random.getInteger(0, Math.min(1, timesOnBase)),
  };
}

function generatePitchingLine(
  random: SeededRandom,
  scores: { teamScore: number; oppScore: number },
): PitchingLine {
  const outs = random.getInteger(7, 19);
  const r = Math.min(random.getInteger(1, 4), scores.oppScore);
  const result = getGameResult(scores);
  return {
    outs,
    h: r + random.getInteger(1, 3),
    r,
    er: Math.max(0, r - random.getInteger(0, 1)),
    bb: random.getInteger(0, 3),
    hbp: random.getInteger(0, 1),
    so: random.getInteger(1, Math.floor(outs / 2)),
    hr: r > 2 ? 1 : 0,
    pitches: outs * 5 + random.getInteger(0, 12),
    decision: outs >= 12 && result !== 'T' ? result : 'none',
  };
}

export function generateGame(
  { random, text, playerId, date }: ActivitySource,
  teamId: string,
): RecordInput<'game'> {
  const batting = generateBattingLine(random);
  const scores = {
    teamScore: batting.r + batting.rbi + random.getInteger(1, 8),
    oppScore: random.getInteger(1, 10),
  };
  return {
    ...scores,
    id: random.createId(),
    playerId,
    teamId,
    scheduleId: null,
    date,
    season: getYear(date),
    opponent: random.pickElement(text.opponents),
    venue: random.pickElement(text.venues),
    homeAway: random.pickElement(['home', 'away'] as const),
    gameType: random.getFraction() < 0.85 ? 'league' : 'friendly',
    memo: random.getFraction() < 0.3 ? random.pickElement(text.memos) : null,
    batting,
    pitching:
      random.getFraction() < 0.35 ? generatePitchingLine(random, scores) : null,
  };
}

export function generatePractice({
  random,
  text,
  playerId,
  date,
}: ActivitySource): RecordInput<'practice'> {
  const focus = random.pickElement([
    'batting',
    'pitching',
    'fielding',
  ] as const);
  return {
    id: random.createId(),
    playerId,
    scheduleId: null,
    date,
    title: text.practiceTitles[focus],
    minutes: random.pickElement([60, 90, 120]),
    focus: focus === 'fielding' ? [focus, 'running'] : [focus],
    swings: focus === 'batting' ? 10 * random.getInteger(8, 20) : null,
    pitches: focus === 'pitching' ? 5 * random.getInteger(6, 12) : null,
    notes: focus === 'batting' ? text.practiceNotes : null,
  };
}
