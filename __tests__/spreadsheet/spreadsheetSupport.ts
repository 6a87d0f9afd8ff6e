import { createI18n } from '@/i18n/createI18n';
import { createProgressReporter } from '@/progress';
import { analyzeTable } from '@/spreadsheet/analyzeTable';
import { convertRows } from '@/spreadsheet/convertRows';
import { exportCsv } from '@/spreadsheet/exportCsv';
import { importGames } from '@/spreadsheet/importGames';
import { matchColumns } from '@/spreadsheet/matchColumns';
import { previewImport } from '@/spreadsheet/previewImport';
import { readSpreadsheet } from '@/spreadsheet/readSpreadsheet';
import { NEWEST_GAME_FIRST } from '@/storage/gameRepository';
import { listLiveRecords } from '@/storage/recordReads';

import { PLAYER_ID } from '../../dev/fakes/recordFactories';

const DEFAULT_CHOICES = {
  playerId: PLAYER_ID,
  teamId: null,
  year: null,
  dateOrder: null,
  combinedWalks: null,
  playerName: null,
};

/** `content` is a list of lines or the file's bytes. */
export function createFile(content) {
  const bytes = new Uint8Array(
    Array.isArray(content) ? Buffer.from(content.join('\n')) : content,
  );
  return {
    name: 'games.csv',
    byteCount: bytes.length,
    readBytes: async () => bytes,
  };
}

export async function readTables(content) {
  return (await readSpreadsheet(createFile(content), createProgressReporter()))
    .tables;
}

async function prepareInput(
  content,
  { owner = null, includeSimilar = false, ...choices } = {},
) {
  const [table] = await readTables(content);
  return {
    table,
    analysis: analyzeTable(table, matchColumns(table, owner)),
    choices: { ...DEFAULT_CHOICES, ...choices },
    includeSimilar,
    today: '2026-09-15',
  };
}

export async function analyzeFile(content) {
  return (await prepareInput(content)).analysis;
}

export async function convertFile(content, answers = {}) {
  const input = await prepareInput(content, answers);
  return convertRows({ ...input, teams: [] }, createProgressReporter());
}

/** Converts one game with the given extra columns. */
export async function convertRow(headers, cells, answers = {}) {
  const { games, refusedRows } = await convertFile(
    [`Date,Opp,${headers}`, `2026-04-05,Owls,${cells}`],
    answers,
  );
  return { game: games[0], problem: refusedRows[0]?.problem };
}

export async function importFile({ database }, content, answers = {}) {
  const input = await prepareInput(content, answers);
  const preview = await previewImport(
    database,
    input,
    createProgressReporter(),
  );
  return importGames(database, preview, createProgressReporter());
}

export function exportFile({ database }, type, language = 'en') {
  const request = {
    type,
    playerId: PLAYER_ID,
    language,
    t: createI18n(language).t,
  };
  return exportCsv(database, request, createProgressReporter());
}

/** Oldest first. */
export async function listGames({ database }) {
  const games = await database.read(connection =>
    listLiveRecords(connection, 'game', { orderBy: NEWEST_GAME_FIRST }),
  );
  return games.reverse();
}
