import { v4 as createUuid } from 'uuid';

import type { Game } from '@/domain/game';
import {
  createProgressCounter,
  processInBatches,
  type ProgressReporter,
} from '@/progress';
import type { Database, Transaction } from '@/storage/database';
import { listLiveRecords } from '@/storage/recordReads';
import { isOneOf } from '@/storage/recordTables';
import { deleteRecords, saveRecords } from '@/storage/recordWrites';
import { games as gamesTable } from '@/storage/schema';
import { listGameSummaries } from '@/storage/spreadsheetQueries';

import { compareGames } from './duplicateGames';
import type { LineSide } from './fields';
import type { ImportPreview } from './previewImport';

/** What an import wrote, and so what its undo removes. */
export interface ImportResult {
  gameIds: string[];
  addedLines: { gameId: string; side: LineSide }[];
}

/** Applies each change, keyed by game id, to its game if that is live. */
async function updateGames(
  transaction: Transaction,
  changes: readonly [string, Partial<Game>][],
): Promise<void> {
  const changesById = new Map(changes);
  const storedGames = await listLiveRecords(transaction.connection, 'game', {
    where: isOneOf(gamesTable.id, [...changesById.keys()]),
  });
  await saveRecords(
    transaction,
    'game',
    storedGames.map(game => ({ ...game, ...changesById.get(game.id) })),
  );
}

/** Adds the games and lines that are not stored yet, in one transaction. */
export function importGames(
  database: Database,
  { games, playerId, includeSimilar }: ImportPreview,
  reportProgress: ProgressReporter,
): Promise<ImportResult> {
  return database.write(async transaction => {
    // Compared again, because a sync can have added games since the preview.
    const storedGames = await listGameSummaries(
      transaction.connection,
      playerId,
    );
    const { newGames, lineAdditions } = compareGames(
      games,
      storedGames,
      includeSimilar,
    );
    // Games on one day are ordered by `createdAt`, so each gets its own millisecond.
    const firstTime = Date.parse(transaction.now) - newGames.length + 1;
    const gameIds: string[] = [];
    const addProgress = createProgressCounter(
      reportProgress,
      newGames.length + lineAdditions.length,
    );
    await processInBatches(newGames, addProgress, (batch, offset) => {
      const inputs = batch.map((game, index) => ({
        ...game,
        id: createUuid(),
        createdAt: new Date(firstTime + offset + index).toISOString(),
      }));
      gameIds.push(...inputs.map(input => input.id));
      return saveRecords(transaction, 'game', inputs);
    });
    await processInBatches(lineAdditions, addProgress, batch =>
      updateGames(
        transaction,
        batch.map(({ gameId, side, game }) => [gameId, { [side]: game[side] }]),
      ),
    );
    return {
      gameIds,
      addedLines: lineAdditions.map(({ gameId, side }) => ({ gameId, side })),
    };
  });
}

/** Removes the games and lines of an import in one transaction. */
export function undoImport(
  database: Database,
  { gameIds, addedLines }: ImportResult,
  reportProgress: ProgressReporter,
): Promise<void> {
  const addProgress = createProgressCounter(
    reportProgress,
    gameIds.length + addedLines.length,
  );
  return database.write(async transaction => {
    await processInBatches(gameIds, addProgress, async batch => {
      await deleteRecords(transaction, 'game', batch);
    });
    await processInBatches(addedLines, addProgress, batch =>
      updateGames(
        transaction,
        batch.map(({ gameId, side }) => [gameId, { [side]: null }]),
      ),
    );
  });
}
