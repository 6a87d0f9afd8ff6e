import type { z } from 'zod';

import { getYear } from '@/domain/calendarDate';
import { type GameFields, getGameResult } from '@/domain/game';

import {
  parseCount,
  parseGameType,
  parseHomeAway,
  parseOpponent,
  parseResult,
  parseSeason,
} from './cellValues';
import { type DateOrder, formatDateParts, parseDateCell } from './dateCells';
import { FIELDS } from './fields';
import {
  type CombinedWalksMode,
  readBattingLine,
  readPitchingLine,
} from './readLines';
import { RowError, type RowReader } from './RowReader';

export interface GameOptions {
  playerId: string;
  /** Returns the team of a row whose team cell is `name`. */
  findTeamId(name: string): string | null;
  dateOrder: DateOrder;
  combinedWalks: CombinedWalksMode | null;
  dateSchema: z.ZodType<string>;
  gameSchema: z.ZodType<GameFields>;
}

type Score = Pick<GameFields, 'teamScore' | 'oppScore'>;

function readScore(row: RowReader): Score {
  const resultCell = row.readValue('result', parseResult);
  const scoreCell = row.readValue('score', parseResult);
  const result =
    [resultCell, scoreCell].find(cell => cell && cell.result !== 'none')
      ?.result ?? 'none';
  const [first = null, second = null] =
    scoreCell?.scores ?? resultCell?.scores ?? [];
  // "L 4-1" puts the winner's score first, and "L 1-4" the player's team.
  const isReversed =
    result !== 'none' &&
    getGameResult({ teamScore: second, oppScore: first }) === result;
  const score = {
    teamScore:
      row.readValue('teamScore', parseCount) ?? (isReversed ? second : first),
    oppScore:
      row.readValue('oppScore', parseCount) ?? (isReversed ? first : second),
  };
  if (result !== 'none' && ![result, 'none'].includes(getGameResult(score))) {
    throw new RowError({ reason: 'resultMismatch' });
  }
  return score;
}

function readDate(
  row: RowReader,
  year: number | null,
  order: DateOrder,
): string | null {
  return row.readValue('date', cell => {
    const parts = parseDateCell(cell)?.[order];
    const fullYear = parts?.year ?? year;
    return parts && fullYear !== null ? formatDateParts(parts, fullYear) : null;
  });
}

function validateValue<Value>(
  schema: z.ZodType<Value>,
  value: unknown,
  pathPrefix: string[] = [],
): Value {
  const { data, error } = schema.safeParse(value);
  if (!error) {
    return data;
  }
  const issue = error.issues[0]!;
  const path = [...pathPrefix, ...issue.path].join('.');
  const field = FIELDS.find(candidate => candidate === path) ?? null;
  throw new RowError({ reason: 'invalid', field, issue });
}

/**
 * `year` completes a date that has none. Throws `RowError` for a row that the game
 * editor would not save.
 */
export function readGame(
  row: RowReader,
  year: number | null,
  options: GameOptions,
): GameFields {
  const season = parseSeason(row.getCell('season'));
  const date = validateValue(
    options.dateSchema,
    readDate(row, year, options.dateOrder),
    ['date'],
  );
  const { opponent, homeAway } = parseOpponent(row.readText('opponent'));
  return validateValue(options.gameSchema, {
    playerId: options.playerId,
    teamId: options.findTeamId(row.readText('team')),
    scheduleId: null,
    date,
    season: season ?? getYear(date),
    opponent,
    venue: row.readText('venue'),
    homeAway: row.readValue('homeAway', parseHomeAway) ?? homeAway ?? 'home',
    gameType: row.readValue('gameType', parseGameType) ?? 'league',
    ...readScore(row),
    memo: row.readText('memo'),
    batting: readBattingLine(row, options.combinedWalks),
    pitching: readPitchingLine(row, options.combinedWalks),
  });
}
