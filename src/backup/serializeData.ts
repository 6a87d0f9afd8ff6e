import { utf8fromString } from '@exodus/bytes/utf8.js';
import { asc, gt } from 'drizzle-orm';

import { concatenateChunks } from '@/bytes';
import { type Game, getGameResult } from '@/domain/game';
import { RECORD_TYPES, type RecordType } from '@/domain/records';
import type { Settings } from '@/domain/settings';
import { createProgressCounter, type ProgressReporter } from '@/progress';
import { countRecordsByType, sumRecordCounts } from '@/storage/backupQueries';
import type { Connection } from '@/storage/database';
import { listLiveRecords, type RecordQuery } from '@/storage/recordReads';
import { RECORD_TABLES } from '@/storage/recordTables';
import { listSchedules } from '@/storage/scheduleRepository';
import { feedbackItems } from '@/storage/schema';

import { assertWithinLimit } from './BackupFileError';
import {
  COLLECTION_BY_TYPE,
  COLLECTION_NAMES,
  type CollectionName,
  MAX_RECORD_COUNT,
} from './backupFormat';

const PAGE_SIZE = 100;

/** Encodes `data.json` a page at a time, with one element on each line. */
class DataEncoder {
  readonly counts: Partial<Record<CollectionName, number>> = {};
  private readonly chunks: Partial<Record<CollectionName, Uint8Array[]>> = {};

  appendElements(name: CollectionName, elements: readonly object[]): void {
    const count = this.counts[name] ?? 0;
    const lines = elements.map(
      (element, index) =>
        (count + index === 0 ? '\n' : ',\n') + JSON.stringify(element),
    );
    (this.chunks[name] ??= []).push(utf8fromString(lines.join('')));
    this.counts[name] = count + elements.length;
  }

  getBytes(): Uint8Array {
    const chunks = COLLECTION_NAMES.flatMap((name, index) => [
      utf8fromString(`${index === 0 ? '{' : '],'}\n"${name}":[`),
      ...(this.chunks[name] ?? []),
    ]);
    return concatenateChunks([...chunks, utf8fromString(']}\n')]);
  }
}

/** A stored line has no id of its own, so it is written with the id of its game. */
function appendGames(encoder: DataEncoder, games: readonly Game[]): void {
  const gameElements = [];
  const battingLines = [];
  const pitchingLines = [];
  for (const { batting, pitching, ...game } of games) {
    gameElements.push({ ...game, result: getGameResult(game) });
    if (batting) {
      battingLines.push({ id: game.id, gameId: game.id, ...batting });
    }
    if (pitching) {
      pitchingLines.push({ id: game.id, gameId: game.id, ...pitching });
    }
  }
  encoder.appendElements('games', gameElements);
  encoder.appendElements('battingLines', battingLines);
  encoder.appendElements('pitchingLines', pitchingLines);
}

/** Appends the records of `type` that follow `previousId`, and returns them. */
async function appendPage(
  connection: Connection,
  encoder: DataEncoder,
  type: RecordType,
  previousId: string,
): Promise<{ id: string }[]> {
  const { id } = RECORD_TABLES[type];
  const query: RecordQuery = {
    where: gt(id, previousId),
    orderBy: [asc(id)],
    limit: PAGE_SIZE,
  };
  if (type === 'game') {
    const games = await listLiveRecords(connection, type, query);
    appendGames(encoder, games);
    return games;
  }
  const records =
    type === 'schedule'
      ? await listSchedules(connection, query)
      : await listLiveRecords(connection, type, query);
  encoder.appendElements(COLLECTION_BY_TYPE[type], records);
  return records;
}

/** Returns the content of `data.json` and the length of each of its arrays. */
export async function serializeData(
  connection: Connection,
  { language, theme, lastBackupAt }: Settings,
  reportProgress: ProgressReporter,
): Promise<{ bytes: Uint8Array; counts: DataEncoder['counts'] }> {
  const recordCount = sumRecordCounts(await countRecordsByType(connection));
  assertWithinLimit(recordCount, MAX_RECORD_COUNT, 'tooManyRecords');
  const addProgress = createProgressCounter(reportProgress, recordCount);
  const encoder = new DataEncoder();
  for (const type of RECORD_TYPES) {
    let previousId: string | undefined = '';
    while (previousId !== undefined) {
      const page = await appendPage(connection, encoder, type, previousId);
      previousId = page.at(-1)?.id;
      await addProgress(page.length);
    }
  }
  encoder.appendElements('settings', [{ language, theme, lastBackupAt }]);
  encoder.appendElements(
    'feedbackItems',
    await connection.select().from(feedbackItems),
  );
  return { bytes: encoder.getBytes(), counts: encoder.counts };
}
