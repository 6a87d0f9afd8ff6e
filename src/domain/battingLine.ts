import { z } from 'zod';

import { countSchema } from './fields';
import { describeRule } from './validationRules';

export const PLATE_APPEARANCE_RESULTS = [
  'single',
  'double',
  'triple',
  'homeRun',
  'walk',
  'hitByPitch',
  'strikeout',
  'out',
  'error',
  'fieldersChoice',
  'sacrificeFly',
  'sacrificeBunt',
] as const;
export type PlateAppearanceResult = (typeof PLATE_APPEARANCE_RESULTS)[number];

export const MAX_PLATE_APPEARANCE_RESULTS = 99;

const battingCountsSchema = z.object({
  pa: countSchema,
  ab: countSchema,
  h: countSchema,
  doubles: countSchema,
  triples: countSchema,
  hr: countSchema,
  rbi: countSchema,
  r: countSchema,
  bb: countSchema,
  hbp: countSchema,
  so: countSchema,
  sf: countSchema,
  sh: countSchema,
  sb: countSchema,
  cs: countSchema,
});
export type BattingCounts = z.infer<typeof battingCountsSchema>;
export type BattingCountName = keyof BattingCounts;

export const BATTING_COUNT_NAMES = battingCountsSchema.keyof().options;

export const battingLineSchema = battingCountsSchema
  .extend({
    plateAppearanceResults: z
      .array(z.enum(PLATE_APPEARANCE_RESULTS))
      .max(MAX_PLATE_APPEARANCE_RESULTS),
  })
  .refine(line => line.h <= line.ab, describeRule('hitsExceedAtBats', 'h'))
  .refine(
    line => line.doubles + line.triples + line.hr <= line.h,
    describeRule('extraBaseHitsExceedHits', 'h'),
  )
  .refine(
    line => line.ab + line.bb + line.hbp + line.sf + line.sh <= line.pa,
    describeRule('outcomesExceedPlateAppearances', 'pa'),
  );
export type BattingLine = z.infer<typeof battingLineSchema>;

export const EMPTY_BATTING_LINE: BattingLine = {
  pa: 0,
  ab: 0,
  h: 0,
  doubles: 0,
  triples: 0,
  hr: 0,
  rbi: 0,
  r: 0,
  bb: 0,
  hbp: 0,
  so: 0,
  sf: 0,
  sh: 0,
  sb: 0,
  cs: 0,
  plateAppearanceResults: [],
};

export function hasBattingCounts(counts: BattingCounts): boolean {
  return BATTING_COUNT_NAMES.some(name => counts[name] > 0);
}
