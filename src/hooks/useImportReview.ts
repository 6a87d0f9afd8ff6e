import {
  skipToken,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useId, useMemo, useState } from 'react';

import { createProgressReporter } from '@/progress';
import { analyzeTable, type TableAnalysis } from '@/spreadsheet/analyzeTable';
import {
  areChoicesComplete,
  type ImportChoices,
} from '@/spreadsheet/convertRows';
import type { Field } from '@/spreadsheet/fields';
import {
  type ColumnCorrection,
  correctColumns,
  listAmbiguousHeaders,
  matchColumns,
  type SharedStatOwner,
} from '@/spreadsheet/matchColumns';
import { type ImportPreview, previewImport } from '@/spreadsheet/previewImport';
import type { Table } from '@/spreadsheet/table';

import { useAppContext } from './useAppContext';
import { useToday } from './useClock';
import { useSelectedPlayer } from './usePlayers';
import { useLikelyTeamIds } from './useTeams';

interface ReviewAnswers extends ImportChoices {
  owner: SharedStatOwner | null;
  includeSimilar: boolean;
}

export interface ImportReview {
  table: Table;
  analysis: TableAnalysis;
  ambiguousHeaders: string[];
  answers: ReviewAnswers;
  updateAnswers(changes: Partial<ReviewAnswers>): void;
  matchColumn(columnIndex: number, field: Field | null): void;
  isComplete: boolean;
  /** Has no data until `isComplete`. */
  previewQuery: UseQueryResult<ImportPreview>;
  progress: number;
}

/** Holds the answers for `table`, which must not change while the caller is mounted. */
export function useImportReview(table: Table): ImportReview {
  const { database } = useAppContext();
  const reviewId = useId();
  const today = useToday();
  const selectedPlayer = useSelectedPlayer();
  const likelyTeamIds = useLikelyTeamIds();
  const [progress, setProgress] = useState(0);
  const [givenAnswers, setGivenAnswers] = useState<Partial<ReviewAnswers>>({});
  const [corrections, setCorrections] = useState<ColumnCorrection[]>([]);
  const { owner = null, playerId = selectedPlayer.id } = givenAnswers;

  const ambiguousHeaders = useMemo(() => listAmbiguousHeaders(table), [table]);
  const analysis = useMemo(
    () =>
      analyzeTable(
        table,
        correctColumns(matchColumns(table, owner), corrections),
      ),
    [table, owner, corrections],
  );
  const answers: ReviewAnswers = {
    playerId,
    teamId: analysis.fields.includes('team')
      ? null
      : likelyTeamIds[playerId] ?? null,
    year: null,
    dateOrder: null,
    combinedWalks: null,
    playerName: null,
    owner,
    includeSimilar: false,
    ...givenAnswers,
  };
  const isComplete =
    areChoicesComplete(analysis, answers) &&
    (ambiguousHeaders.length === 0 || owner !== null);

  const { includeSimilar } = answers;
  const previewQuery = useQuery({
    queryKey: ['importPreview', reviewId, answers, corrections, today],
    gcTime: 0,
    structuralSharing: false,
    queryFn: isComplete
      ? ({ signal }) => {
          setProgress(0);
          const input = {
            table,
            analysis,
            choices: answers,
            includeSimilar,
            today,
          };
          const reportProgress = createProgressReporter(fraction => {
            if (signal.aborted) {
              throw new Error('The answers changed during the preview.');
            }
            setProgress(fraction);
          });
          return previewImport(database, input, reportProgress);
        }
      : skipToken,
  });

  return {
    table,
    analysis,
    ambiguousHeaders,
    answers,
    updateAnswers: changes =>
      setGivenAnswers(current => ({ ...current, ...changes })),
    matchColumn: (columnIndex, field) =>
      setCorrections([...corrections, { columnIndex, field }]),
    isComplete,
    previewQuery,
    progress,
  };
}
