import {
  APIError,
  APIException,
  AppStoreServerAPIClient,
  Environment,
  type LastTransactionsItem,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import fetch, { type Response } from 'node-fetch';

import { EXTERNAL_REQUEST_TIMEOUT_MS } from '../config/external-services.js';
import {
  InvalidReceiptError,
  type StoreSubscription,
  type StoreVerifier,
  type SubscriptionState,
} from './store-verifier.js';

/** App Review buys in the sandbox. The SDK's other environments skip the signature check. */
const ENVIRONMENTS = [Environment.PRODUCTION, Environment.SANDBOX] as const;
type SignedEnvironment = (typeof ENVIRONMENTS)[number];

export const APP_STORE_BASE_URLS = {
  [Environment.PRODUCTION]: 'https://api.storekit.apple.com',
  [Environment.SANDBOX]: 'https://api.storekit-sandbox.apple.com',
};

interface AppStoreOptions {
  baseUrls: Record<SignedEnvironment, string>;
  bundleId: string;
  productId: string;
  appAppleId: number;
  issuerId: string;
  keyId: string;
  privateKeyPem: string;
  rootCertificates: Buffer[];
  /** Checks the signing certificates for revocation with OCSP. */
  enableOnlineChecks: boolean;
}

/** Overrides the SDK's request method, which has no timeout. */
class AppStoreClient extends AppStoreServerAPIClient {
  private readonly baseUrl: string;

  constructor(options: AppStoreOptions, environment: SignedEnvironment) {
    super(
      options.privateKeyPem,
      options.keyId,
      options.issuerId,
      options.bundleId,
      environment,
    );
    this.baseUrl = options.baseUrls[environment];
  }

  protected override makeFetchRequest(
    path: string,
    query: URLSearchParams,
    method: string,
    body: string | Buffer | undefined,
    headers: Record<string, string>,
  ): Promise<Response> {
    return fetch(`${this.baseUrl}${path}?${query.toString()}`, {
      method,
      body,
      headers,
      timeout: EXTERNAL_REQUEST_TIMEOUT_MS,
    });
  }
}

function toDate(time: number | undefined): Date | null {
  return time === undefined ? null : new Date(time);
}

export class AppStoreVerifier implements StoreVerifier {
  private readonly environments;

  constructor(private readonly options: AppStoreOptions) {
    this.environments = ENVIRONMENTS.map(name => ({
      name,
      client: new AppStoreClient(options, name),
      verifier: new SignedDataVerifier(
        options.rootCertificates,
        options.enableOnlineChecks,
        name,
        options.bundleId,
        options.appAppleId,
      ),
    }));
  }

  /** The receipt only identifies the subscription: it may be expired or refunded by now. */
  async verifyReceipt(receipt: string): Promise<StoreSubscription> {
    for (const { name, verifier } of this.environments) {
      try {
        const transaction = await verifier.verifyAndDecodeTransaction(receipt);
        // Not awaited: the catch is for the receipt, not for the store's response.
        return this.getSubscription(
          `${name}:${transaction.originalTransactionId}`,
        );
      } catch (error) {
        if (
          !(error instanceof VerificationException) ||
          error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE
        ) {
          throw error;
        }
      }
    }
    throw new InvalidReceiptError(
      'receipt is not a transaction that the App Store signed for this app.',
    );
  }

  /** `id` is `<environment>:<originalTransactionId>`. */
  async getSubscription(id: string): Promise<StoreSubscription> {
    const [environmentName, transactionId = ''] = id.split(':');
    const environment = this.environments.find(
      ({ name }) => String(name) === environmentName,
    );
    const item =
      environment &&
      (await this.findLastTransaction(environment.client, transactionId));
    if (!environment || !item?.signedTransactionInfo) {
      throw new InvalidReceiptError(
        'The App Store has no subscription for the transaction.',
      );
    }
    const { productId, appAccountToken, expiresDate } =
      await environment.verifier.verifyAndDecodeTransaction(
        item.signedTransactionInfo,
      );
    if (productId !== this.options.productId) {
      throw new InvalidReceiptError(
        `productId is ${productId}; expected ${this.options.productId}.`,
      );
    }
    const state = await this.getState(environment.verifier, item, expiresDate);
    return { id, ownerUserId: appAccountToken ?? null, ...state };
  }

  private async findLastTransaction(
    client: AppStoreClient,
    originalTransactionId: string,
  ): Promise<LastTransactionsItem | undefined> {
    try {
      const { data = [] } = await client.getAllSubscriptionStatuses(
        originalTransactionId,
      );
      return data
        .flatMap(group => group.lastTransactions ?? [])
        .find(item => item.originalTransactionId === originalTransactionId);
    } catch (error) {
      if (
        error instanceof APIException &&
        error.apiError === APIError.TRANSACTION_ID_NOT_FOUND
      ) {
        return undefined;
      }
      throw error;
    }
  }

  private async getState(
    verifier: SignedDataVerifier,
    { status, signedRenewalInfo = '' }: LastTransactionsItem,
    expiresDate: number | undefined,
  ): Promise<SubscriptionState> {
    if (status === Status.BILLING_GRACE_PERIOD) {
      const renewal = await verifier.verifyAndDecodeRenewalInfo(
        signedRenewalInfo,
      );
      return {
        status: 'grace',
        expiresAt: toDate(renewal.gracePeriodExpiresDate),
      };
    }
    return {
      status: status === Status.ACTIVE ? 'active' : 'expired',
      expiresAt: toDate(expiresDate),
    };
  }
}
