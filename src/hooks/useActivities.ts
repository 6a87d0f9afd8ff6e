import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { STORAGE_QUERY_SCOPE } from '@/appContext';
import {
  type ActivityCursor,
  type ActivityFilter,
  type ActivityPage,
  getActivityPage,
  listActivitySeasons,
} from '@/storage/activityQueries';

import { useAppContext } from './useAppContext';
import { useStorageQuery } from './useStorage';

export function useActivityPages(
  filter: ActivityFilter,
): UseInfiniteQueryResult<InfiniteData<ActivityPage>> {
  const { database } = useAppContext();
  return useInfiniteQuery({
    queryKey: [STORAGE_QUERY_SCOPE, 'activityPages', filter],
    queryFn: ({ pageParam }) =>
      database.read(connection =>
        getActivityPage(connection, filter, pageParam),
      ),
    initialPageParam: null as ActivityCursor | null,
    getNextPageParam: page => page.nextCursor,
    placeholderData: keepPreviousData,
  });
}

export function useActivitySeasons(playerId: string): number[] {
  const query = useStorageQuery(['activitySeasons', playerId], connection =>
    listActivitySeasons(connection, playerId),
  );
  return query.data ?? [];
}
