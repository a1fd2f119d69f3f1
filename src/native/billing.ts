import {
  ErrorCode,
  fetchProducts,
  getAvailablePurchases,
  initConnection,
  type Purchase as PlayPurchase,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
} from 'react-native-iap';

import {
  type Billing,
  type Product,
  type Purchase,
  REMOVE_ADS_PRODUCT_ID,
} from '@sotto/lib/services/billing';

type PaymentResult = PlayPurchase | ErrorCode;

const skus = [REMOVE_ADS_PRODUCT_ID];

function convertPurchase(playPurchase: PlayPurchase): Purchase | null {
  const {purchaseToken, purchaseState} = playPurchase;
  if (!purchaseToken) {
    return null;
  }
  if (purchaseState === 'pending') {
    return {purchaseToken, state: 'pending'};
  }
  const isAcknowledged =
    'isAcknowledgedAndroid' in playPurchase &&
    playPurchase.isAcknowledgedAndroid;
  return {purchaseToken, state: isAcknowledged ? 'acknowledged' : 'paid'};
}

async function getProduct(): Promise<Product> {
  await initConnection();
  const products = await fetchProducts({skus, type: 'in-app'});
  const displayPrice = products?.[0]?.displayPrice;
  if (!displayPrice) {
    throw new Error(
      `Google Play has no price for productId "${REMOVE_ADS_PRODUCT_ID}"`,
    );
  }
  return {displayPrice};
}

async function findOwnedPurchase(): Promise<Purchase | null> {
  await initConnection();
  const playPurchases = await getAvailablePurchases();
  const playPurchase = playPurchases.find(
    ({productId}) => productId === REMOVE_ADS_PRODUCT_ID,
  );
  return playPurchase ? convertPurchase(playPurchase) : null;
}

/**
 * Each method connects first, because Play can disconnect without notifying JavaScript.
 * `finishTransaction` is never called: the server acknowledges a purchase after verifying it.
 */
export function createPlayBilling(): Billing {
  let resolvePayment: ((result: PaymentResult) => void) | undefined;

  // The listeners stay attached. Otherwise the library would queue events and replay them to a later payment.
  purchaseUpdatedListener(playPurchase => resolvePayment?.(playPurchase));
  purchaseErrorListener(({code}) =>
    resolvePayment?.(code ?? ErrorCode.Unknown),
  );

  async function requestPayment(): Promise<PaymentResult> {
    await initConnection();
    return new Promise((resolve, reject) => {
      resolvePayment = resolve;
      requestPurchase({type: 'in-app', request: {google: {skus}}}).catch(
        reject,
      );
    });
  }

  return {
    getProduct,
    restore: findOwnedPurchase,
    async purchase() {
      const result = await requestPayment();
      if (typeof result === 'object') {
        return convertPurchase(result) ?? 'refused';
      }
      if (result === ErrorCode.AlreadyOwned) {
        return (await findOwnedPurchase()) ?? 'refused';
      }
      return result === ErrorCode.UserCancelled ? 'canceled' : 'refused';
    },
  };
}
