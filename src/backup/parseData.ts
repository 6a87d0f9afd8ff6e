import { z } from 'zod';

import type { RecordMetadata } from '@/domain/fields';
import type { Game } from '@/domain/game';
import {
  createProgressCounter,
  processInBatches,
  type ProgressCounter,
  type ProgressReporter,
} from '@/progress';

import { assertWithinLimit, BackupFileError } from './BackupFileError';
import {
  type BackupData,
  COLLECTION_BY_TYPE,
  COLLECTION_NAMES,
  type CollectionName,
  MAX_RECORD_COUNT,
} from './backupFormat';
import { ELEMENT_SCHEMAS } from './elementSchemas';

type Element<Name extends CollectionName> = z.output<
  (typeof ELEMENT_SCHEMAS)[Name]
>;

/** These hold no records, so a file without them loses nothing. */
const OPTIONAL_COLLECTIONS: CollectionName[] = ['settings', 'feedbackItems'];

interface DataSource {
  json: Record<string, unknown>;
  addProgress: ProgressCounter;
}

function getElements(
  json: DataSource['json'],
  name: CollectionName,
): unknown[] {
  const elements = json[name];
  if (Array.isArray(elements)) {
    assertWithinLimit(elements.length, MAX_RECORD_COUNT, 'tooManyRecords');
    return elements;
  }
  if (elements !== undefined && elements !== null) {
    throw new BackupFileError({ reason: 'invalidPart', part: name });
  }
  if (!OPTIONAL_COLLECTIONS.includes(name)) {
    throw new BackupFileError({ reason: 'missingPart', part: name });
  }
  return [];
}

function countElements(
  json: DataSource['json'],
  names: readonly CollectionName[],
): number {
  return names.reduce((sum, name) => sum + getElements(json, name).length, 0);
}

async function parseElements<Name extends CollectionName>(
  { json, addProgress }: DataSource,
  collection: Name,
  acceptElement: (element: Element<Name>, index: number) => void,
): Promise<void> {
  // Without a JIT, a compiled schema validates several times faster.
  const schema: z.ZodType = z.compile(ELEMENT_SCHEMAS[collection]);
  const elements = getElements(json, collection);
  await processInBatches(elements, addProgress, (batch, offset) => {
    batch.forEach((element, indexInBatch) => {
      const index = offset + indexInBatch;
      const { data, error } = schema.safeParse(element);
      const issue = error?.issues[0];
      if (issue) {
        const reason = 'invalidRecord';
        throw new BackupFileError({ reason, collection, index, issue });
      }
      acceptElement(data as Element<Name>, index);
    });
  });
}

/** Returns the records of `collection` by id, including the deleted ones. */
async function parseRecords<Name extends CollectionName, Result>(
  source: DataSource,
  collection: Name,
  toRecord: (element: Element<Name>) => Result & { id: string },
): Promise<Map<string, Result>> {
  const records = new Map<string, Result>();
  await parseElements(source, collection, (element, index) => {
    const record = toRecord(element);
    if (records.has(record.id)) {
      const reason = 'duplicateRecord';
      throw new BackupFileError({ reason, collection, index });
    }
    records.set(record.id, record);
  });
  return records;
}

async function parseGames(source: DataSource): Promise<Map<string, Game>> {
  const games = await parseRecords(
    source,
    'games',
    (game): Game => ({ ...game, batting: null, pitching: null }),
  );
  for (const field of ['batting', 'pitching'] as const) {
    const collection = `${field}Lines` as const;
    await parseElements(source, collection, ({ gameId, ...line }, index) => {
      const game = games.get(gameId);
      if (!game || game[field]) {
        const reason = game ? 'duplicateRecord' : 'orphanLine';
        throw new BackupFileError({ reason, collection, index });
      }
      Object.assign(game, { [field]: line });
    });
  }
  return games;
}

function listLive<Item extends RecordMetadata>(
  records: Map<string, Item>,
): Item[] {
  return [...records.values()].filter(record => record.deletedAt === null);
}

/** Validates the parsed content of `data.json`. No rule depends on the clock. */
export async function parseData(
  json: Record<string, unknown>,
  reportProgress: ProgressReporter,
): Promise<BackupData> {
  const recordCount = countElements(json, Object.values(COLLECTION_BY_TYPE));
  assertWithinLimit(recordCount, MAX_RECORD_COUNT, 'tooManyRecords');
  const addProgress = createProgressCounter(
    reportProgress,
    countElements(json, COLLECTION_NAMES),
  );
  const source = { json, addProgress };

  const data: BackupData = {
    records: {
      player: listLive(await parseRecords(source, 'players', row => row)),
      team: listLive(await parseRecords(source, 'teams', row => row)),
      schedule: listLive(await parseRecords(source, 'schedules', row => row)),
      game: listLive(await parseGames(source)),
      practice: listLive(await parseRecords(source, 'practices', row => row)),
    },
    settings: null,
    feedbackItems: [],
  };
  await parseElements(source, 'settings', settings => {
    data.settings ??= settings;
  });
  await parseElements(source, 'feedbackItems', item => {
    data.feedbackItems.push(item);
  });
  return data;
}
