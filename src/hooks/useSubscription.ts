import {
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useStore } from 'zustand';

import { hasActiveSubscription } from '@/account/accountSession';
import type { AppContext } from '@/appContext';
import type { Plan } from '@/platform/billing';

import { useAccount, useAccountAction } from './useAccount';
import { useAppContext, usePlatform } from './useAppContext';

export type SubscriptionAction = 'purchase' | 'restore' | 'manage' | 'refresh';

/** Stays pending while signed out: without an account the store is not contacted. */
export function usePlan(): UseQueryResult<Plan> {
  const { billing } = usePlatform();
  return useQuery({
    queryKey: ['plan'],
    queryFn: () => billing.getPlan(),
    enabled: useAccount() !== null,
    staleTime: 0,
  });
}

export function useHasUnsentReceipt(): boolean {
  const { receiptStore } = useAppContext().subscriptionService;
  return useStore(receiptStore, state => state.hasUnsentReceipt);
}

async function runSubscriptionAction(
  { platform, subscriptionService, sessionStore }: AppContext,
  action: SubscriptionAction,
): Promise<boolean> {
  await {
    purchase: () => subscriptionService.purchasePlan(),
    restore: () => subscriptionService.restorePurchases(),
    manage: () => platform.billing.manage(),
    refresh: () => subscriptionService.refreshStatus(),
  }[action]();
  return hasActiveSubscription(sessionStore.getState().account);
}

/**
 * One mutation for all actions, so that only the latest failure is shown. Resolves
 * to whether the account may sync.
 */
export function useSubscriptionAction(): UseMutationResult<
  boolean,
  Error,
  SubscriptionAction
> {
  return useAccountAction(runSubscriptionAction);
}
