import {
  ErrorCode,
  finishTransaction,
  parseErrorStringToJsonObj,
  type ProductSubscription,
  type ProductSubscriptionAndroid,
  type Purchase,
  type SubscriptionOffer,
} from 'react-native-iap';

import {
  BillingError,
  type BillingFailure,
  type Plan,
  type StoreSubscription,
} from '../billing';

const FAILURES_BY_ERROR_CODE = new Map<string, BillingFailure>([
  [ErrorCode.UserCancelled, 'cancelled'],
  [ErrorCode.DeferredPayment, 'pending'],
  [ErrorCode.Pending, 'pending'],
  [ErrorCode.AlreadyOwned, 'alreadyOwned'],
  [ErrorCode.DuplicatePurchase, 'alreadyOwned'],
  [ErrorCode.ConnectionClosed, 'unreachable'],
  [ErrorCode.InitConnection, 'unreachable'],
  [ErrorCode.NetworkError, 'unreachable'],
  [ErrorCode.NotPrepared, 'unreachable'],
  [ErrorCode.QueryProduct, 'unreachable'],
  [ErrorCode.RemoteError, 'unreachable'],
  [ErrorCode.ServiceDisconnected, 'unreachable'],
  [ErrorCode.ServiceError, 'unreachable'],
  [ErrorCode.ServiceTimeout, 'unreachable'],
  [ErrorCode.SyncError, 'unreachable'],
]);

const UNITS_BY_ISO_DESIGNATOR: Record<string, Plan['period']['unit']> = {
  D: 'day',
  W: 'week',
  M: 'month',
  Y: 'year',
};

export function convertToBillingError(error: unknown): BillingError {
  if (error instanceof BillingError) {
    return error;
  }
  // `getAvailablePurchases` and `deepLinkToSubscriptions` reject with the native
  // error, which has no `code`: its message is JSON that contains the code.
  const { code } = parseErrorStringToJsonObj(error);
  return new BillingError(FAILURES_BY_ERROR_CODE.get(code) ?? 'refused');
}

/** The base plan has one pricing phase; a trial or discount offer has more. */
export function findBasePlanOffer(
  product: ProductSubscriptionAndroid,
): SubscriptionOffer | undefined {
  return product.subscriptionOffers.find(
    offer => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
}

export function convertToPlan(product: ProductSubscription): Plan {
  if (product.platform === 'ios') {
    const unit = product.subscriptionPeriodUnitIOS;
    if (!unit || unit === 'empty') {
      throw new BillingError('unreachable');
    }
    const count = Number(product.subscriptionPeriodNumberIOS);
    return { price: product.displayPrice, period: { unit, count } };
  }
  const phase =
    findBasePlanOffer(product)?.pricingPhasesAndroid?.pricingPhaseList[0];
  // `billingPeriod` is an ISO 8601 duration, such as P1M.
  const unit = UNITS_BY_ISO_DESIGNATOR[phase?.billingPeriod.slice(-1) ?? ''];
  if (!phase || !unit) {
    throw new BillingError('unreachable');
  }
  const count = Number(phase.billingPeriod.slice(1, -1));
  return { price: phase.formattedPrice, period: { unit, count } };
}

function getState(
  purchase: Purchase,
): Pick<StoreSubscription, 'status' | 'expiresAt'> {
  if (purchase.purchaseState === 'pending') {
    return { status: 'none', expiresAt: null };
  }
  if (!('expirationDateIOS' in purchase) || !purchase.expirationDateIOS) {
    // Google Play gives the app current subscriptions only, without dates.
    return { status: 'active', expiresAt: null };
  }
  const graceEndTime = purchase.renewalInfoIOS?.gracePeriodExpirationDate;
  const endTime = graceEndTime || purchase.expirationDateIOS;
  const expiresAt = new Date(endTime).toISOString();
  if (purchase.revocationDateIOS || endTime <= Date.now()) {
    return { status: 'expired', expiresAt };
  }
  return { status: graceEndTime ? 'grace' : 'active', expiresAt };
}

export function convertToSubscription(purchase: Purchase): StoreSubscription {
  return {
    ...getState(purchase),
    // The signed transaction on iOS, and the Play token on Android.
    receipt: purchase.purchaseToken ?? '',
    finishTransaction: () => finishTransaction({ purchase }),
  };
}
