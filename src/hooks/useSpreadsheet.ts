import {
  useMutation,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { toCalendarDate } from '@/domain/calendarDate';
import type { ShareOutcome } from '@/platform/sharingServices';
import { createProgressReporter } from '@/progress';
import { importGames, undoImport } from '@/spreadsheet/importGames';
import type { ImportPreview } from '@/spreadsheet/previewImport';
import {
  readSpreadsheet,
  type Spreadsheet,
} from '@/spreadsheet/readSpreadsheet';
import type { ActivityType } from '@/storage/activityRepository';
import { countActivities } from '@/storage/spreadsheetQueries';
import type { LastImport } from '@/stores/sessionStore';

import { useAppContext, usePlatform } from './useAppContext';
import { useSelectPlayer } from './usePlayerSelection';
import {
  type ProgressMutation,
  useProgressMutation,
} from './useProgressMutation';
import { useSetting } from './useSetting';
import { useSnackbar } from './useSnackbar';
import { useStorageQuery } from './useStorage';

const FILE_NAME_STEMS = { game: 'games', practice: 'practices' };

export function useOpenSpreadsheet(): ProgressMutation<Spreadsheet | null> {
  const { documentPicker } = usePlatform();
  return useProgressMutation(async (_, setProgress) => {
    const file = await documentPicker.pickDocument('spreadsheet');
    if (!file) {
      return null;
    }
    setProgress(0);
    return readSpreadsheet(file, createProgressReporter(setProgress));
  });
}

export function useLastImport(): LastImport | null {
  return useStore(useAppContext().sessionStore, state => state.lastImport);
}

export function useImportGames(
  fileName: string,
): ProgressMutation<void, ImportPreview> {
  const { database, sessionStore } = useAppContext();
  const selectPlayer = useSelectPlayer();
  return useProgressMutation(async (preview, setProgress) => {
    const result = await importGames(
      database,
      preview,
      createProgressReporter(setProgress),
    );
    // A sync since the preview can leave nothing to add.
    const hasChanges = result.gameIds.length + result.addedLines.length > 0;
    sessionStore.setState({
      lastImport: hasChanges ? { fileName, ...result } : null,
    });
    selectPlayer(preview.playerId);
  });
}

export function useUndoImport(): UseMutationResult<void, Error, LastImport> {
  const { t } = useTranslation();
  const { database, sessionStore } = useAppContext();
  const showSnackbar = useSnackbar();
  return useMutation({
    mutationFn: (lastImport: LastImport) =>
      undoImport(database, lastImport, createProgressReporter()),
    onSuccess() {
      sessionStore.setState({ lastImport: null });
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

export function useShareCsv(
  playerId: string,
): ProgressMutation<ShareOutcome, ActivityType> {
  const { t } = useTranslation();
  const { database, platform } = useAppContext();
  const [language] = useSetting('language');
  return useProgressMutation(async (type, setProgress) => {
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
  });
}
