import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import type { TFunction } from 'i18next';
import Papa from 'papaparse';

import { concatenateChunks } from '@/bytes';
import type { RecordsByType } from '@/domain/records';
import type { Language } from '@/domain/settings';
import {
  createProgressCounter,
  processInBatches,
  type ProgressReporter,
} from '@/progress';
import type { ActivityType } from '@/storage/activityRepository';
import type { Connection, Database } from '@/storage/database';
import {
  listActivitiesById,
  listActivityIds,
} from '@/storage/spreadsheetQueries';
import { listTeams } from '@/storage/teamRepository';

import { FORMULA_PATTERN } from './cellValues';
import {
  type Cell,
  createGameColumns,
  createPracticeColumns,
  type ExportColumn,
} from './exportRows';

interface ExportRequest {
  type: ActivityType;
  playerId: string;
  language: Language;
  t: TFunction;
}

function encodeRows(rows: Cell[][]): Uint8Array {
  // Papa Parse's own pattern misses text that spans several lines.
  const csv = Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN });
  return utf8fromStringLoose(`${csv}\r\n`);
}

async function writeCsv<Type extends ActivityType>(
  connection: Connection,
  { type, playerId }: { type: Type; playerId: string },
  columns: ExportColumn<RecordsByType[Type]>[],
  reportProgress: ProgressReporter,
): Promise<Uint8Array> {
  // Without the byte order mark, Korean Excel reads the file as CP949.
  const chunks = [
    utf8fromStringLoose(Papa.BYTE_ORDER_MARK),
    encodeRows([columns.map(column => column.header)]),
  ];
  const ids = await listActivityIds(connection, type, playerId);
  await processInBatches(
    ids,
    createProgressCounter(reportProgress, ids.length),
    async batch => {
      const records = await listActivitiesById(connection, type, batch);
      chunks.push(
        encodeRows(
          records.map(record => columns.map(column => column.getCell(record))),
        ),
      );
    },
  );
  return concatenateChunks(chunks);
}

/** Returns one player's games or practices as CSV, oldest first. */
export function exportCsv(
  database: Database,
  { type, playerId, language, t }: ExportRequest,
  reportProgress: ProgressReporter,
): Promise<Uint8Array> {
  return database.read(async connection => {
    if (type === 'practice') {
      return writeCsv(
        connection,
        { type, playerId },
        createPracticeColumns(t),
        reportProgress,
      );
    }
    const columns = createGameColumns(await listTeams(connection), language, t);
    return writeCsv(connection, { type, playerId }, columns, reportProgress);
  });
}
