import { v4 as createUuid } from 'uuid';

import {
  createProgressCounter,
  processInBatches,
  type ProgressReporter,
} from '@/progress';
import type { Database } from '@/storage/database';
import { deleteRecords, saveRecords } from '@/storage/recordWrites';
import { listGameSummaries } from '@/storage/spreadsheetQueries';

import { compareGames } from './duplicateGames';
import type { ImportPreview } from './previewImport';

/** Adds the games that are not stored yet, in one transaction, and returns their ids. */
export function importGames(
  database: Database,
  { games, playerId, includeSimilar }: ImportPreview,
  reportProgress: ProgressReporter,
): Promise<string[]> {
  return database.write(async transaction => {
    // Compared again, because a sync can have added games since the preview.
    const storedGames = await listGameSummaries(
      transaction.connection,
      playerId,
    );
    const { newGames } = compareGames(games, storedGames, includeSimilar);
    // Games on one day are ordered by `createdAt`, so each gets its own millisecond.
    const firstTime = Date.parse(transaction.now) - newGames.length + 1;
    const gameIds: string[] = [];
    const addProgress = createProgressCounter(reportProgress, newGames.length);
    await processInBatches(newGames, addProgress, (batch, offset) => {
      const inputs = batch.map((game, index) => ({
        ...game,
        id: createUuid(),
        createdAt: new Date(firstTime + offset + index).toISOString(),
      }));
      gameIds.push(...inputs.map(input => input.id));
      return saveRecords(transaction, 'game', inputs);
    });
    return gameIds;
  });
}

/** Deletes the games of an import in one transaction. */
export function undoImport(
  database: Database,
  gameIds: readonly string[],
  reportProgress: ProgressReporter,
): Promise<void> {
  const addProgress = createProgressCounter(reportProgress, gameIds.length);
  return database.write(transaction =>
    processInBatches(gameIds, addProgress, async batch => {
      await deleteRecords(transaction, 'game', batch);
    }),
  );
}
