import type { GameFields } from '@/domain/game';
import type { GameSummary } from '@/storage/spreadsheetQueries';

export interface ComparedGames {
  /** The games to add, in their original order. */
  newGames: GameFields[];
  identicalCount: number;
  /** Games with the date and opponent of a stored game, but other numbers. */
  similarCount: number;
}

function getMatchupKey({ date, opponent }: GameSummary): string {
  return `${date} ${opponent.toLowerCase()}`;
}

function getLineKey(game: GameSummary): string {
  const { teamScore, oppScore, pa, ab, h, outs } = game;
  return [
    getMatchupKey(game),
    teamScore,
    oppScore,
    pa ?? 0,
    ab ?? 0,
    h ?? 0,
    outs,
  ].join();
}

function summarizeGame(game: GameFields): GameSummary {
  const { date, opponent, teamScore, oppScore, batting, pitching } = game;
  const { pa = null, ab = null, h = null } = batting ?? {};
  return {
    date,
    opponent,
    teamScore,
    oppScore,
    pa,
    ab,
    h,
    outs: pitching?.outs ?? null,
  };
}

/** Returns the elements of `items` left after each of `others` removes one with its key. */
function subtractByKey<Item extends GameSummary>(
  items: readonly Item[],
  others: readonly GameSummary[],
  getKey: (game: GameSummary) => string,
): Item[] {
  const counts = new Map<string, number>();
  for (const key of others.map(getKey)) {
    counts.set(key, (counts.get(key) ?? 0) + 1);
  }
  return items.filter(item => {
    const key = getKey(item);
    const count = counts.get(key) ?? 0;
    counts.set(key, count - 1);
    return count <= 0;
  });
}

/**
 * Each stored game accounts for at most one of `games`, so a doubleheader stays two
 * games. A similar game is an edited copy, unless `includeSimilar` says that it is new.
 */
export function compareGames(
  games: readonly GameFields[],
  storedGames: readonly GameSummary[],
  includeSimilar: boolean,
): ComparedGames {
  const summaries = games.map(game => ({ ...summarizeGame(game), game }));
  const differentGames = subtractByKey(summaries, storedGames, getLineKey);
  const unmatchedStoredGames = subtractByKey(
    storedGames,
    summaries,
    getLineKey,
  );
  const unrelatedGames = subtractByKey(
    differentGames,
    unmatchedStoredGames,
    getMatchupKey,
  );
  return {
    newGames: (includeSimilar ? differentGames : unrelatedGames).map(
      ({ game }) => game,
    ),
    identicalCount: games.length - differentGames.length,
    similarCount: differentGames.length - unrelatedGames.length,
  };
}
