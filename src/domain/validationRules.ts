/** Cross-field rules. Each name is also the key of its localized message. */
export type ValidationRule =
  | 'hitsExceedAtBats'
  | 'extraBaseHitsExceedHits'
  | 'outcomesExceedPlateAppearances'
  | 'earnedRunsExceedRuns'
  | 'repeatOutOfRange'
  | 'dateTooFarAhead';

/** Options for zod's `refine` that report `rule` under `field`. */
export function describeRule(
  rule: ValidationRule,
  field?: string,
): { path: string[]; params: { rule: ValidationRule } } {
  return { path: field ? [field] : [], params: { rule } };
}
