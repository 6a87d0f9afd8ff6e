const MILESTONE_KINDS = [
  'games',
  'hits',
  'homeRuns',
  'wins',
  'strikeouts',
] as const;
type MilestoneKind = (typeof MILESTONE_KINDS)[number];

const THRESHOLDS = [
  1, 10, 50, 100, 200, 300, 400, 500, 1000, 2000, 3000, 4000, 5000, 10_000,
];

export interface Milestone {
  kind: MilestoneKind;
  threshold: number;
}

interface CareerMilestone extends Milestone {
  gameIndex: number;
}

function findMilestonesOfKind(
  kind: MilestoneKind,
  increments: readonly number[],
): CareerMilestone[] {
  const milestones: CareerMilestone[] = [];
  let total = 0;
  let gameCount = 0;
  for (const threshold of THRESHOLDS) {
    while (total < threshold && gameCount < increments.length) {
      total += increments[gameCount++]!;
    }
    if (total >= threshold) {
      milestones.push({ kind, threshold, gameIndex: gameCount - 1 });
    }
  }
  return milestones;
}

/**
 * `increments` holds what each game of a career added to each count, oldest
 * first. Returns the milestones, newest first.
 */
export function findMilestones(
  increments: Record<MilestoneKind, readonly number[]>,
): CareerMilestone[] {
  return MILESTONE_KINDS.flatMap(kind =>
    findMilestonesOfKind(kind, increments[kind]),
  ).sort((left, right) => right.gameIndex - left.gameIndex);
}
