import type { components } from './schema.generated';

/** The request and response bodies of the server's OpenAPI file, by name. */
export type ApiSchemas = components['schemas'];

export type Account = ApiSchemas['Account'];
export type ApiErrorCode = ApiSchemas['ErrorCode'];
export type SubscriptionStatus = ApiSchemas['SubscriptionStatus'];
