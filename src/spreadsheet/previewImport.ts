import { EMPTY_BATTING_LINE } from '@/domain/battingLine';
import { type GameFields, getGameResult } from '@/domain/game';
import { EMPTY_PITCHING_LINE } from '@/domain/pitchingLine';
import { sumTotals, type Totals } from '@/domain/totals';
import {
  createProgressCounter,
  processInBatches,
  type ProgressReporter,
  scaleProgress,
} from '@/progress';
import type { Database } from '@/storage/database';
import { listGameSummaries } from '@/storage/spreadsheetQueries';
import { listTeams } from '@/storage/teamRepository';

import {
  type ConversionInput,
  type ConvertedRows,
  convertRows,
} from './convertRows';
import {
  type ComparedGames,
  compareGames,
  listImportedRows,
} from './duplicateGames';

interface PreviewInput extends Omit<ConversionInput, 'teams'> {
  includeSimilar: boolean;
}

export interface ImportPreview extends ConvertedRows, ComparedGames {
  playerId: string;
  includeSimilar: boolean;
  /** Of `listImportedRows`. */
  totals: Totals;
}

function getGameTotals(game: GameFields): Totals {
  const result = getGameResult(game);
  const line = game.pitching ?? EMPTY_PITCHING_LINE;
  return {
    gameCount: 1,
    teamRecord: {
      wins: Number(result === 'W'),
      losses: Number(result === 'L'),
      ties: Number(result === 'T'),
    },
    batting: game.batting ?? EMPTY_BATTING_LINE,
    pitching: {
      ...line,
      gameCount: Number(game.pitching !== null),
      wins: Number(line.decision === 'W'),
      losses: Number(line.decision === 'L'),
      saves: Number(line.decision === 'S'),
      holds: Number(line.decision === 'H'),
      pitches: line.pitches ?? 0,
    },
    inningsPerGame: null,
  };
}

/** Returns what an import would do. It writes nothing. */
export async function previewImport(
  database: Database,
  input: PreviewInput,
  reportProgress: ProgressReporter,
): Promise<ImportPreview> {
  const { includeSimilar } = input;
  const { playerId } = input.choices;
  const teams = await database.read(listTeams);
  const converted = await convertRows(
    { ...input, teams },
    scaleProgress(reportProgress, 0, 0.9),
  );
  const storedGames = await database.read(connection =>
    listGameSummaries(connection, playerId),
  );
  const compared = compareGames(converted.games, storedGames, includeSimilar);

  const importedRows = listImportedRows(compared);
  const subtotals: Totals[] = [];
  await processInBatches(
    importedRows,
    createProgressCounter(
      scaleProgress(reportProgress, 0.9, 1),
      importedRows.length,
    ),
    batch => {
      subtotals.push(sumTotals(batch.map(getGameTotals)));
    },
  );
  return {
    ...converted,
    ...compared,
    playerId,
    includeSimilar,
    totals: sumTotals(subtotals),
  };
}
