import type { ParseKeys, TFunction } from 'i18next';

import { ApiError } from '@/api/ApiError';
import type { ApiErrorCode } from '@/api/apiTypes';
import { BillingError } from '@/platform/billing';

const MESSAGE_KEYS_BY_CODE = {
  code_incorrect: 'account.errors.codeIncorrect',
  code_expired: 'account.errors.codeExpired',
  code_attempts_exceeded: 'account.errors.tooManyTries',
  email_delivery_failed: 'account.errors.emailNotSent',
  apple_credential_invalid: 'account.errors.apple',
  apple_unavailable: 'account.errors.apple',
  unauthenticated: 'account.errors.signedOut',
  receipt_invalid: 'account.errors.receiptInvalid',
  subscription_owned_by_another_account: 'account.errors.otherAccount',
  store_unavailable: 'subscription.failures.unreachable',
} as const satisfies Partial<Record<ApiErrorCode, ParseKeys>>;

function hasOwnMessage(
  code: ApiErrorCode | null,
): code is keyof typeof MESSAGE_KEYS_BY_CODE {
  return code !== null && code in MESSAGE_KEYS_BY_CODE;
}

/** Returns what a player reads after a failed request to the server or the store. */
export function describeAccountError(error: Error, t: TFunction): string {
  if (error instanceof BillingError) {
    return t(`subscription.failures.${error.reason}`);
  }
  if (!(error instanceof ApiError) || error.kind === 'aborted') {
    return t('account.errors.unknown');
  }
  if (error.code === 'rate_limited') {
    const count = Math.ceil((error.retryAfterSeconds || 60) / 60);
    return t('account.errors.rateLimited', { count });
  }
  if (hasOwnMessage(error.code)) {
    return t(MESSAGE_KEYS_BY_CODE[error.code]);
  }
  return t(
    `account.errors.${error.kind === 'client' ? 'unknown' : error.kind}`,
  );
}
