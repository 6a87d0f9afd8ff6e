export const MILESTONE_KINDS = [
  'games',
  'hits',
  'homeRuns',
  'wins',
  'strikeouts',
] as const;
export type MilestoneKind = (typeof MILESTONE_KINDS)[number];
export type MilestoneCounts = Record<MilestoneKind, number>;

export const MILESTONE_THRESHOLDS = [
  1, 10, 50, 100, 200, 300, 400, 500, 1000, 2000, 3000, 4000, 5000, 10_000,
];

export interface Milestone {
  kind: MilestoneKind;
  threshold: number;
}

/** Returns the thresholds that a game crossed, given the career counts around it. */
export function listCrossedMilestones(
  countsBefore: MilestoneCounts,
  countsAfter: MilestoneCounts,
): Milestone[] {
  return MILESTONE_KINDS.flatMap(kind =>
    MILESTONE_THRESHOLDS.filter(
      threshold =>
        countsBefore[kind] < threshold && threshold <= countsAfter[kind],
    ).map(threshold => ({ kind, threshold })),
  );
}
