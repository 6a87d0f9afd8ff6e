export const PRODUCT_ID = 'sync.monthly';

export const IOS_PRODUCT = {
  id: PRODUCT_ID,
  type: 'subs',
  platform: 'ios',
  displayPrice: '$1.99',
  subscriptionPeriodUnitIOS: 'month',
  subscriptionPeriodNumberIOS: '1',
};

const PAID_PHASE = { billingPeriod: 'P3M', formattedPrice: '₩5,500' };
const TRIAL_PHASE = { billingPeriod: 'P1W', formattedPrice: 'Free' };

export const ANDROID_PRODUCT = {
  id: PRODUCT_ID,
  type: 'subs',
  platform: 'android',
  displayPrice: 'Free',
  subscriptionOffers: [
    {
      offerTokenAndroid: 'trial',
      pricingPhasesAndroid: { pricingPhaseList: [TRIAL_PHASE, PAID_PHASE] },
    },
    {
      offerTokenAndroid: 'base',
      pricingPhasesAndroid: { pricingPhaseList: [PAID_PHASE] },
    },
  ],
};

export function buildPurchase(changes = {}) {
  return {
    id: '1',
    productId: PRODUCT_ID,
    purchaseState: 'purchased',
    purchaseToken: 'token',
    ...changes,
  };
}

export const updateListeners = new Set();
export const errorListeners = new Set();

const bufferedErrors = [];

/** Like the native module, keeps `error` for the first listener if there is none. */
export function emitError(error) {
  if (errorListeners.size === 0) {
    bufferedErrors.push(error);
  }
  errorListeners.forEach(listener => listener(error));
}

function addListener(listeners, listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

/** Like the library, reports the outcome of `requestPurchase` only as an event. */
export const fakeIap = {
  ErrorCode: jest.requireActual(
    '../../../node_modules/react-native-iap/src/types',
  ).ErrorCode,
  parseErrorStringToJsonObj: jest.requireActual(
    '../../../node_modules/react-native-iap/src/utils/error',
  ).parseErrorStringToJsonObj,
  initConnection: jest.fn(),
  fetchProducts: jest.fn(),
  requestPurchase: jest.fn(),
  finishTransaction: jest.fn(),
  restorePurchases: jest.fn(),
  getAvailablePurchases: jest.fn(),
  getPendingTransactionsIOS: jest.fn(),
  deepLinkToSubscriptions: jest.fn(),
  purchaseUpdatedListener: listener => addListener(updateListeners, listener),
  purchaseErrorListener(listener) {
    bufferedErrors.splice(0).forEach(error => listener(error));
    return addListener(errorListeners, listener);
  },
};

export function answerPurchase(listeners, event) {
  fakeIap.requestPurchase.mockImplementation(async () => {
    setTimeout(() => listeners.forEach(listener => listener(event)));
    return [];
  });
}
