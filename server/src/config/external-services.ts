import type { AppleIdClient } from '../apple/apple-id.client.js';
import type { StoreVerifiers } from '../subscription/store-verifier.js';

/** The clients of Apple and Google. Each entry point passes its own. */
export interface ExternalServices {
  appleIdClient: AppleIdClient;
  storeVerifiers: StoreVerifiers;
}

export const EXTERNAL_SERVICES = Symbol('ExternalServices');

/** Two consecutive calls fit in the app's request timeout of 10 s. */
export const EXTERNAL_REQUEST_TIMEOUT_MS = 4000;
