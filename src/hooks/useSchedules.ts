import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';

import type { Schedule } from '@/domain/schedule';
import type { ScheduleEntry } from '@/domain/scheduleEntry';
import { getHomeAgenda, type HomeAgenda } from '@/storage/homeAgenda';
import {
  getScheduleDraft,
  type ScheduleDraft,
  type ScheduleDraftSource,
} from '@/storage/scheduleDraft';
import { listMonthSchedules } from '@/storage/scheduleRepository';
import {
  saveScheduleEntry,
  setScheduleCancelled,
} from '@/storage/scheduleWrites';

import { useClockValue } from './useClock';
import { useSnackbar } from './useSnackbar';
import { useStorageMutation, useStorageQuery } from './useStorage';

/** Returns the timestamp of the start of the current minute. */
export function useCurrentMinute(): string {
  return useClockValue(time => dayjs(time).startOf('minute').toISOString());
}

export function useMonthSchedules(month: string): UseQueryResult<Schedule[]> {
  return useStorageQuery(['monthSchedules', month], connection =>
    listMonthSchedules(connection, month),
  );
}

export function useHomeAgenda(playerId: string): UseQueryResult<HomeAgenda> {
  const now = useCurrentMinute();
  return useStorageQuery(['homeAgenda', playerId, now], connection =>
    getHomeAgenda(connection, playerId, now),
  );
}

export function useScheduleDraft(
  source: ScheduleDraftSource,
): UseQueryResult<ScheduleDraft | null> {
  return useStorageQuery(['scheduleDraft', source], connection =>
    getScheduleDraft(connection, source),
  );
}

export function useSaveSchedule(): UseMutationResult<
  void,
  Error,
  { id: string; entry: ScheduleEntry }
> {
  return useStorageMutation(saveScheduleEntry);
}

/** Returns a function that cancels or un-cancels a schedule and offers Undo. */
export function useSetScheduleCancelled(): (
  id: string,
  cancelled: boolean,
) => void {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const { mutate, mutateAsync } = useStorageMutation(setScheduleCancelled);

  function offerUndo(id: string, cancelled: boolean): void {
    showSnackbar({
      text: t(
        cancelled ? 'schedule.markedCancelled' : 'schedule.markedPlanned',
      ),
      action: {
        label: t('common.undo'),
        onPress: () => mutate({ id, cancelled: !cancelled }),
      },
    });
  }

  // The calling sheet has closed by then, so `mutate` would skip its callbacks.
  // The mutation itself reports a failure.
  return (id, cancelled) => {
    mutateAsync({ id, cancelled }).then(
      () => offerUndo(id, cancelled),
      () => undefined,
    );
  };
}
