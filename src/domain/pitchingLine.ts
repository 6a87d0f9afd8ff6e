import { z } from 'zod';

import { countSchema } from './fields';
import { describeRule } from './validationRules';

export const PITCHING_DECISIONS = ['W', 'L', 'S', 'H', 'none'] as const;
export type PitchingDecision = (typeof PITCHING_DECISIONS)[number];

export const OUTS_PER_INNING = 3;

const pitchingCountsSchema = z.object({
  outs: countSchema,
  h: countSchema,
  r: countSchema,
  er: countSchema,
  bb: countSchema,
  hbp: countSchema,
  so: countSchema,
  hr: countSchema,
});
export type PitchingCounts = z.infer<typeof pitchingCountsSchema>;

export const PITCHING_COUNT_NAMES = pitchingCountsSchema.keyof().options;

const pitchingFieldsSchema = pitchingCountsSchema.extend({
  pitches: countSchema.nullable(),
  decision: z.enum(PITCHING_DECISIONS),
});

function areEarnedRunsWithinRuns(line: { er: number; r: number }): boolean {
  return line.er <= line.r;
}
const earnedRunsRule = describeRule('earnedRunsExceedRuns', 'er');

export const pitchingLineSchema = pitchingFieldsSchema.refine(
  areEarnedRunsWithinRuns,
  earnedRunsRule,
);
export type PitchingLine = z.infer<typeof pitchingLineSchema>;

/** A pitching line as it is entered: whole innings plus 0 to 2 outs. */
export const pitchingEntrySchema = pitchingFieldsSchema
  .omit({ outs: true })
  .extend({
    innings: z.int().min(0).max(999),
    partialOuts: z.int().min(0).max(2),
  })
  .refine(areEarnedRunsWithinRuns, earnedRunsRule);
export type PitchingEntry = z.infer<typeof pitchingEntrySchema>;

export const EMPTY_PITCHING_LINE: PitchingLine = {
  outs: 0,
  h: 0,
  r: 0,
  er: 0,
  bb: 0,
  hbp: 0,
  so: 0,
  hr: 0,
  pitches: null,
  decision: 'none',
};

export function toPitchingEntry({
  outs,
  ...fields
}: PitchingLine): PitchingEntry {
  return {
    ...fields,
    innings: Math.floor(outs / OUTS_PER_INNING),
    partialOuts: outs % OUTS_PER_INNING,
  };
}

export function toPitchingLine({
  innings,
  partialOuts,
  ...fields
}: PitchingEntry): PitchingLine {
  return { ...fields, outs: innings * OUTS_PER_INNING + partialOuts };
}
