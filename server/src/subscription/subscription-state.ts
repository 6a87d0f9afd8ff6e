import { isEntitled, type SubscriptionState } from './store-verifier.js';

const REFRESH_INTERVAL_MS = 24 * 60 * 60 * 1000;
const RETRY_INTERVAL_MS = 5 * 60 * 1000;
/** Both stores retry a failed renewal payment for up to 60 days. */
const RECOVERY_PERIOD_MS = 60 * 24 * 60 * 60 * 1000;

const STATUS_PRECEDENCE = ['active', 'grace', 'expired', 'none'];

export interface ScheduledState extends SubscriptionState {
  refreshAt: Date;
}

export function getRetryTime(): Date {
  return new Date(Date.now() + RETRY_INTERVAL_MS);
}

/** Checks a state from the store against the clock and sets when to read it again. */
export function scheduleRefresh(state: SubscriptionState): ScheduledState {
  const { status, expiresAt } = state;
  const dailyRefreshAt = new Date(Date.now() + REFRESH_INTERVAL_MS);
  if (isEntitled(state) && expiresAt !== null && expiresAt > new Date()) {
    return {
      status,
      expiresAt,
      refreshAt: expiresAt < dailyRefreshAt ? expiresAt : dailyRefreshAt,
    };
  }
  // A late renewal keeps its Google Play token, so the app has no new receipt to submit.
  const canRecover =
    expiresAt !== null && Date.now() - expiresAt.getTime() < RECOVERY_PERIOD_MS;
  return {
    status: status === 'none' ? 'none' : 'expired',
    expiresAt,
    refreshAt: canRecover ? getRetryTime() : dailyRefreshAt,
  };
}

/** An account can hold several subscriptions, such as one from each store. */
export function selectBestState(
  states: SubscriptionState[],
): SubscriptionState {
  const [bestState] = states.toSorted(
    (left, right) =>
      STATUS_PRECEDENCE.indexOf(left.status) -
        STATUS_PRECEDENCE.indexOf(right.status) ||
      Number(right.expiresAt) - Number(left.expiresAt),
  );
  return bestState ?? { status: 'none', expiresAt: null };
}
