import type { GameFields } from '@/domain/game';
import type {
  GameSummary,
  StoredGameSummary,
} from '@/storage/spreadsheetQueries';

import type { LineSide } from './fields';

/** A row that holds only the line that the stored game `gameId` lacks. */
interface LineAddition {
  gameId: string;
  side: LineSide;
  game: GameFields;
}

export interface ComparedGames {
  /** The games to add, in their original order. */
  newGames: GameFields[];
  lineAdditions: LineAddition[];
  /** Games with the date and opponent of a stored game, but other numbers. */
  similarCount: number;
}

type RowSummary = GameSummary & { game: GameFields };

function getMatchupKey({ date, opponent }: GameSummary): string {
  return `${date} ${opponent.toLowerCase()}`;
}

function getLineKey(game: GameSummary): string {
  const { teamScore, oppScore, pa, ab, h, outs } = game;
  const batting = `${pa ?? 0} ${ab ?? 0} ${h ?? 0}`;
  return `${getMatchupKey(game)} ${teamScore} ${oppScore} ${batting} ${outs}`;
}

function summarizeGame(game: GameFields): RowSummary {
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
    game,
  };
}

/** Returns the elements of `items` left after each of `others` removes one with its key. */
function subtractByKey<Item extends GameSummary>(
  items: readonly Item[],
  others: readonly GameSummary[],
  getKey: (game: GameSummary) => string,
): readonly Item[] {
  if (items.length === 0 || others.length === 0) {
    return items;
  }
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

/** Returns null if `game` has both lines or neither. */
function findOnlySide({ pa, outs }: GameSummary): LineSide | null {
  if ((pa === null) === (outs === null)) {
    return null;
  }
  return pa === null ? 'pitching' : 'batting';
}

function hasCompatibleScore(left: GameSummary, right: GameSummary): boolean {
  return (['teamScore', 'oppScore'] as const).every(
    name =>
      left[name] === null || right[name] === null || left[name] === right[name],
  );
}

/** Returns a function that lists the elements of `items` that can be a given game. */
function createCandidateFinder<Item extends GameSummary>(
  items: readonly Item[],
): (game: GameSummary) => Item[] {
  const itemsByMatchup = new Map<string, Item[]>();
  for (const item of items) {
    const key = getMatchupKey(item);
    const group = itemsByMatchup.get(key) ?? [];
    group.push(item);
    itemsByMatchup.set(key, group);
  }
  return game =>
    itemsByMatchup
      .get(getMatchupKey(game))
      ?.filter(item => hasCompatibleScore(item, game)) ?? [];
}

/** Pairs a row with a stored game only if each is the other's sole candidate. */
function listLineAdditions(
  rows: readonly RowSummary[],
  storedGames: readonly StoredGameSummary[],
): LineAddition[] {
  const findStoredGames = createCandidateFinder(storedGames);
  const findRows = createCandidateFinder(rows);
  return rows.flatMap(row => {
    const side = findOnlySide(row);
    const [storedGame, otherStoredGame] = findStoredGames(row);
    if (!side || !storedGame || otherStoredGame) {
      return [];
    }
    const lacksLine = storedGame[side === 'batting' ? 'pa' : 'outs'] === null;
    return lacksLine && findRows(storedGame).length === 1
      ? [{ gameId: storedGame.id, side, game: row.game }]
      : [];
  });
}

/**
 * Each stored game accounts for at most one of `games`, so a doubleheader stays two
 * games. A similar game is an edited copy or the other line of a stored game, unless
 * `includeSimilar` says that it is new.
 */
export function compareGames(
  games: readonly GameFields[],
  storedGames: readonly StoredGameSummary[],
  includeSimilar: boolean,
): ComparedGames {
  const summaries = games.map(summarizeGame);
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
  const similarCount = differentGames.length - unrelatedGames.length;
  return {
    newGames: (includeSimilar ? differentGames : unrelatedGames).map(
      ({ game }) => game,
    ),
    lineAdditions:
      includeSimilar || similarCount === 0
        ? []
        : listLineAdditions(differentGames, unmatchedStoredGames),
    similarCount,
  };
}

/** Returns the rows that an import writes: the new games, then the added lines. */
export function listImportedRows({
  newGames,
  lineAdditions,
}: ComparedGames): GameFields[] {
  return [...newGames, ...lineAdditions.map(({ game }) => game)];
}
