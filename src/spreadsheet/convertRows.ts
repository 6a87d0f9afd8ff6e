import { z } from 'zod';

import { createEntryDateSchema } from '@/domain/calendarDate';
import { type GameFields, gameFieldsSchema } from '@/domain/game';
import type { Team } from '@/domain/team';
import {
  createProgressCounter,
  processInBatches,
  type ProgressReporter,
} from '@/progress';

import type { TableAnalysis } from './analyzeTable';
import type { DateOrder } from './dateCells';
import { type GameOptions, readGame } from './readGame';
import type { CombinedWalksMode } from './readLines';
import {
  getColumnIndexes,
  RowError,
  type RowProblem,
  RowReader,
} from './RowReader';
import type { Table } from './table';

/** The user's answers. Null is an unanswered question, or one that was not asked. */
export interface ImportChoices {
  playerId: string;
  /** For the rows that do not name one of the user's teams. */
  teamId: string | null;
  year: number | null;
  dateOrder: DateOrder | null;
  combinedWalks: CombinedWalksMode | null;
  playerName: string | null;
}

export interface RefusedRow {
  rowNumber: number;
  problem: RowProblem;
}

export interface ConvertedRows {
  /** Oldest first if the file is in date order, in either direction. */
  games: GameFields[];
  refusedRows: RefusedRow[];
}

export interface ConversionInput {
  table: Table;
  analysis: TableAnalysis;
  choices: ImportChoices;
  teams: readonly Team[];
  today: string;
}

export const yearSchema = gameFieldsSchema.shape.season;

export function areChoicesComplete(
  analysis: TableAnalysis,
  choices: ImportChoices,
): boolean {
  const { missingFields, needsYear, dateOrders, playerNames } = analysis;
  return (
    missingFields.length === 0 &&
    (!needsYear || yearSchema.safeParse(choices.year).success) &&
    (dateOrders.length === 1 ||
      dateOrders.some(order => order === choices.dateOrder)) &&
    (analysis.combinedWalksHeader === null || choices.combinedWalks !== null) &&
    (playerNames.length <= 1 ||
      playerNames.some(name => name === choices.playerName))
  );
}

function createGameOptions({
  analysis,
  choices,
  teams,
  today,
}: ConversionInput): GameOptions {
  const { dateOrders } = analysis;
  // A later entry replaces an earlier one, so a full name wins over a short name.
  const teamIds = new Map([
    ...teams.map(team => [team.shortName?.toLowerCase(), team.id] as const),
    ...teams.map(team => [team.name.toLowerCase(), team.id] as const),
  ]);
  return {
    ...choices,
    findTeamId: name => teamIds.get(name.toLowerCase()) ?? choices.teamId,
    dateOrder:
      dateOrders.find(order => order === choices.dateOrder) ?? dateOrders[0]!,
    // Without a JIT, a compiled schema validates several times faster.
    dateSchema: z.compile(createEntryDateSchema(today)),
    gameSchema: z.compile(gameFieldsSchema),
  };
}

/** Requires `areChoicesComplete`. */
export async function convertRows(
  input: ConversionInput,
  reportProgress: ProgressReporter,
): Promise<ConvertedRows> {
  const { table, analysis, choices } = input;
  const { gameRows, otherTableRows, playerNames } = analysis;
  const options = createGameOptions(input);
  const columnIndexes = getColumnIndexes(analysis.fields);
  const otherNames = new Set(
    playerNames.length > 1
      ? playerNames.filter(name => name !== choices.playerName)
      : [],
  );
  const games: GameFields[] = [];
  const refusedRows: RefusedRow[] = otherTableRows.map(row => ({
    rowNumber: row.number,
    problem: { reason: 'otherTable' },
  }));

  const addProgress = createProgressCounter(reportProgress, gameRows.length);
  await processInBatches(gameRows, addProgress, batch => {
    for (const { number, cells, year, playerName } of batch) {
      const row = new RowReader(cells, columnIndexes);
      try {
        // An unquoted delimiter inside a cell shifts every cell after it.
        if (cells.slice(table.headers.length).some(Boolean)) {
          throw new RowError({ reason: 'extraCells' });
        }
        if (!otherNames.has(playerName)) {
          games.push(readGame(row, year ?? choices.year, options));
        }
      } catch (error) {
        if (!(error instanceof RowError)) {
          throw error;
        }
        refusedRows.push({ rowNumber: number, problem: error.problem });
      }
    }
  });

  const isNewestFirst = (games[0]?.date ?? '') > (games.at(-1)?.date ?? '');
  return {
    games: isNewestFirst ? games.reverse() : games,
    refusedRows: refusedRows.sort(
      (left, right) => left.rowNumber - right.rowNumber,
    ),
  };
}
