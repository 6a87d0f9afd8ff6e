import {
  skipToken,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { toCalendarDate } from '@/domain/calendarDate';
import type { ShareOutcome } from '@/platform/sharingServices';
import { createProgressReporter } from '@/progress';
import {
  importGames,
  type ImportResult,
  undoImport,
} from '@/spreadsheet/importGames';
import type { ImportPreview } from '@/spreadsheet/previewImport';
import {
  readSpreadsheet,
  type Spreadsheet,
} from '@/spreadsheet/readSpreadsheet';
import type { ActivityType } from '@/storage/activityRepository';
import { countActivities } from '@/storage/spreadsheetQueries';

import { useAppContext } from './useAppContext';
import { useSelectPlayer } from './usePlayerSelection';
import { useSetting } from './useSetting';
import { useSnackbar } from './useSnackbar';
import { useStorageQuery } from './useStorage';

const LAST_IMPORT_KEY = ['lastImport'];
const FILE_NAME_STEMS = { game: 'games', practice: 'practices' };

export interface LastImport extends ImportResult {
  fileName: string;
}

/** `progress` is null until the user has picked a file. */
export function useOpenSpreadsheet(): {
  opening: UseMutationResult<Spreadsheet | null, Error, void>;
  progress: number | null;
} {
  const { documentPicker } = useAppContext().platform;
  const [progress, setProgress] = useState<number | null>(null);
  const opening = useMutation({
    // The whole file is held in memory, so it is released with its screen.
    gcTime: 0,
    onMutate: () => setProgress(null),
    async mutationFn() {
      const file = await documentPicker.pickDocument('spreadsheet');
      if (!file) {
        return null;
      }
      setProgress(0);
      return readSpreadsheet(file, createProgressReporter(setProgress));
    },
  });
  return { opening, progress };
}

/** Returns the import that can be undone. It is kept until the app is closed. */
export function useLastImport(): LastImport | null {
  const query = useQuery<LastImport | null>({
    queryKey: LAST_IMPORT_KEY,
    queryFn: skipToken,
    gcTime: Infinity,
  });
  return query.data ?? null;
}

export function useImportGames(fileName: string): {
  importing: UseMutationResult<ImportResult, Error, ImportPreview>;
  progress: number;
} {
  const { database, queryClient } = useAppContext();
  const selectPlayer = useSelectPlayer();
  const [progress, setProgress] = useState(0);
  const importing = useMutation({
    gcTime: 0,
    onMutate: () => setProgress(0),
    mutationFn: (preview: ImportPreview) =>
      importGames(database, preview, createProgressReporter(setProgress)),
    onSuccess(result, { playerId }) {
      queryClient.setQueryData<LastImport>(LAST_IMPORT_KEY, {
        fileName,
        ...result,
      });
      selectPlayer(playerId);
    },
  });
  return { importing, progress };
}

export function useUndoImport(): UseMutationResult<void, Error, LastImport> {
  const { t } = useTranslation();
  const { database, queryClient } = useAppContext();
  const showSnackbar = useSnackbar();
  return useMutation({
    mutationFn: (lastImport: LastImport) =>
      undoImport(database, lastImport, createProgressReporter()),
    onSuccess() {
      queryClient.setQueryData(LAST_IMPORT_KEY, null);
      showSnackbar({ text: t('spreadsheet.undone') });
    },
    onError: () => showSnackbar({ text: t('common.saveFailed') }),
  });
}

export function useActivityCounts(
  playerId: string,
): UseQueryResult<Record<ActivityType, number>> {
  return useStorageQuery(['activityCounts', playerId], async connection => ({
    game: await countActivities(connection, 'game', playerId),
    practice: await countActivities(connection, 'practice', playerId),
  }));
}

export function useShareCsv(playerId: string): {
  sharing: UseMutationResult<ShareOutcome, Error, ActivityType>;
  progress: number;
} {
  const { t } = useTranslation();
  const { database, platform } = useAppContext();
  const [language] = useSetting('language');
  const [progress, setProgress] = useState(0);
  const sharing = useMutation({
    onMutate: () => setProgress(0),
    async mutationFn(type: ActivityType) {
      const { exportCsv } = await import('@/spreadsheet/exportCsv');
      const request = { type, playerId, language, t };
      const bytes = await exportCsv(
        database,
        request,
        createProgressReporter(setProgress),
      );
      setProgress(1);
      const today = toCalendarDate(platform.clock.getTime());
      return platform.shareSheet.shareFile({
        fileName: `dugout-notes-${FILE_NAME_STEMS[type]}-${today}.csv`,
        mimeType: 'text/csv',
        bytes,
      });
    },
  });
  return { sharing, progress };
}
