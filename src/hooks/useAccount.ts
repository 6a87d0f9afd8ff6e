import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { startAccountServices } from '@/account/startAccountServices';
import type { Account } from '@/api/apiTypes';
import type { AppContext } from '@/appContext';

import { useAppContext } from './useAppContext';

/** Null when signed out. */
export function useAccount(): Account | null {
  return useStore(useAppContext().sessionStore, state => state.account);
}

export function useIsSessionExpired(): boolean {
  const { sessionStore } = useAppContext();
  return useStore(sessionStore, state => state.isSessionExpired);
}

/** Runs an action of `src/account`. `callbacks` also run after the caller has unmounted. */
export function useAccountAction<Result, Variables = void>(
  runAction: (context: AppContext, variables: Variables) => Promise<Result>,
  callbacks?: Pick<
    UseMutationOptions<Result, Error, Variables>,
    'onSuccess' | 'onError'
  >,
): UseMutationResult<Result, Error, Variables> {
  const context = useAppContext();
  return useMutation({
    ...callbacks,
    mutationFn: (variables: Variables) => runAction(context, variables),
  });
}

/** Mount once, after startup. */
export function useAccountServices(): void {
  const context = useAppContext();
  useEffect(() => startAccountServices(context), [context]);
}
