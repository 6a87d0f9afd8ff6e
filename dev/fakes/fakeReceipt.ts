import type { SubscriptionStatus } from '@/api/apiTypes';

export const SUBSCRIPTION_STATUSES = [
  'none',
  'active',
  'grace',
  'expired',
] as const;

/** Fixed, because the app's clock is set in tests and the server's is not. */
export const EXPIRY_BY_STATUS: Record<SubscriptionStatus, string | null> = {
  none: null,
  active: '2040-10-15T03:00:00.000Z',
  grace: '2040-10-01T03:00:00.000Z',
  expired: '2026-08-15T03:00:00.000Z',
};

/** A receipt that the development and in-memory servers accept. */
export function createFakeReceipt(
  ownerUserId: string,
  status: SubscriptionStatus,
): string {
  const expiresAt = EXPIRY_BY_STATUS[status];
  return JSON.stringify({ ownerUserId, status, expiresAt });
}
