import { Platform } from 'react-native';
import { getBundleId } from 'react-native-device-info';
import {
  deepLinkToSubscriptions,
  fetchProducts,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  initConnection,
  type ProductSubscription,
  type Purchase,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  type RequestPurchaseProps,
  restorePurchases,
} from 'react-native-iap';

import { type Billing, BillingError, type StoreSubscription } from '../billing';
import {
  convertToBillingError,
  convertToPlan,
  convertToSubscription,
  findBasePlanOffer,
} from './billingConversions';

/** Android can drop the connection at any time, and reconnecting is idempotent. */
async function runConnected<Result>(
  task: () => Promise<Result>,
): Promise<Result> {
  try {
    if (!(await initConnection())) {
      throw new BillingError('unreachable');
    }
    return await task();
  } catch (error) {
    throw convertToBillingError(error);
  }
}

async function fetchProduct(productId: string): Promise<ProductSubscription> {
  const products = await fetchProducts({ skus: [productId], type: 'subs' });
  const product = products?.[0];
  if (product?.type !== 'subs') {
    throw new BillingError('unreachable');
  }
  return product;
}

function createPurchaseRequest(
  product: ProductSubscription,
  userId: string,
): RequestPurchaseProps {
  const sku = product.id;
  if (product.platform === 'ios') {
    return {
      type: 'subs',
      request: { apple: { sku, appAccountToken: userId } },
    };
  }
  const offerToken = findBasePlanOffer(product)?.offerTokenAndroid;
  if (!offerToken) {
    throw new BillingError('unreachable');
  }
  const subscriptionOffers = [{ sku, offerToken }];
  return {
    type: 'subs',
    request: {
      google: { skus: [sku], obfuscatedAccountId: userId, subscriptionOffers },
    },
  };
}

/** `requestPurchase` resolves without a result; the outcome arrives as an event. */
function waitForPurchase(request: RequestPurchaseProps): Promise<Purchase> {
  const listeners: { remove(): void }[] = [];
  return new Promise<Purchase>((resolve, reject) => {
    listeners.push(
      // iOS can answer with a transaction that it has reported before.
      purchaseUpdatedListener(resolve, { dedupeTransactionIOS: false }),
      purchaseErrorListener(reject),
    );
    requestPurchase(request).catch(reject);
  }).finally(() => listeners.forEach(listener => listener.remove()));
}

async function listUnacknowledgedPurchases(): Promise<Purchase[]> {
  return (await getAvailablePurchases()).filter(
    purchase =>
      !('isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid),
  );
}

/** Does not contact the store until one of its methods is called. */
export function createBilling(productId: string): Billing {
  const isIos = Platform.OS === 'ios';
  let isPurchasing = false;

  function selectSubscriptions(purchases: Purchase[]): StoreSubscription[] {
    return purchases
      .filter(purchase => purchase.productId === productId)
      .map(convertToSubscription);
  }

  return {
    store: isIos ? 'apple' : 'google',
    getPlan: () =>
      runConnected(async () => convertToPlan(await fetchProduct(productId))),
    purchase: userId =>
      runConnected(async () => {
        const product = await fetchProduct(productId);
        const request = createPurchaseRequest(product, userId);
        isPurchasing = true;
        const purchase = await waitForPurchase(request).finally(() => {
          isPurchasing = false;
        });
        if (purchase.purchaseState === 'pending') {
          throw new BillingError('pending');
        }
        return convertToSubscription(purchase);
      }),
    restore: () =>
      runConnected(async () => {
        await restorePurchases();
        return selectSubscriptions(await getAvailablePurchases());
      }),
    manage: () =>
      runConnected(() =>
        deepLinkToSubscriptions({
          skuAndroid: productId,
          packageNameAndroid: getBundleId(),
        }),
      ),
    listUnfinishedPurchases: () =>
      runConnected(async () =>
        selectSubscriptions(
          await (isIos
            ? getPendingTransactionsIOS()
            : listUnacknowledgedPurchases()),
        ),
      ),
    subscribeToStatus(listener) {
      const registration = purchaseUpdatedListener(purchase => {
        if (!isPurchasing) {
          selectSubscriptions([purchase]).forEach(update => listener(update));
        }
      });
      // The library buffers errors that have no listener, and would replay one,
      // such as a failed connection, as the outcome of the next purchase.
      const errorRegistration = purchaseErrorListener(() => undefined);
      return () => {
        registration.remove();
        errorRegistration.remove();
      };
    },
  };
}
