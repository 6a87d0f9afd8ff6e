import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { startApp } from '@/appContext';

import { useAppContext } from './useAppContext';

/** Runs `startApp` once. `refetch` retries it after a failure. */
export function useStartup(): UseQueryResult<true> {
  const context = useAppContext();
  return useQuery({
    queryKey: ['startup'],
    queryFn: () => startApp(context).then(() => true as const),
    gcTime: Infinity,
  });
}
