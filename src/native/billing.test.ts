import * as iap from 'react-native-iap';

import {createPlayBilling} from './billing';

jest.mock('react-native-iap', () => ({
  ErrorCode: jest.requireActual('react-native-iap').ErrorCode,
  initConnection: jest.fn(),
  fetchProducts: jest.fn(),
  getAvailablePurchases: jest.fn(),
  requestPurchase: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
  purchaseErrorListener: jest.fn(),
}));
jest.mock('react-native-nitro-modules', () => ({}));

const PLAY_PURCHASE = {
  productId: 'remove_ads',
  purchaseToken: 'token',
  purchaseState: 'purchased',
  isAcknowledgedAndroid: false,
};

/** The library reports a payment's result to a listener, and resolves the request with an empty list. */
function mockPaymentEvent(addListener, event) {
  iap.requestPurchase.mockImplementation(async () => {
    const [listener] = addListener.mock.lastCall;
    listener(event);
    return [];
  });
}

beforeEach(() => {
  jest.resetAllMocks();
});

describe('getProduct', () => {
  it('returns the price as the store formats it', async () => {
    iap.fetchProducts.mockResolvedValue([{displayPrice: '2,99 €'}]);

    const product = await createPlayBilling().getProduct();

    expect(product).toEqual({displayPrice: '2,99 €'});
  });

  it.each([[null], [[]], [[{displayPrice: ''}]]])(
    'rejects when the store lists %j',
    async products => {
      iap.fetchProducts.mockResolvedValue(products);

      await expect(createPlayBilling().getProduct()).rejects.toThrow(
        'no price for productId "remove_ads"',
      );
    },
  );
});

describe('purchase', () => {
  it('requests the one-time product', async () => {
    mockPaymentEvent(iap.purchaseUpdatedListener, PLAY_PURCHASE);

    await createPlayBilling().purchase();

    expect(iap.requestPurchase).toHaveBeenCalledWith({
      type: 'in-app',
      request: {google: {skus: ['remove_ads']}},
    });
  });

  it.each([
    ['purchased', 'paid'],
    ['pending', 'pending'],
  ])('converts the state %s to %s', async (purchaseState, expectedState) => {
    mockPaymentEvent(iap.purchaseUpdatedListener, {
      ...PLAY_PURCHASE,
      purchaseState,
    });

    const purchase = await createPlayBilling().purchase();

    expect(purchase).toEqual({purchaseToken: 'token', state: expectedState});
  });

  it.each([
    ['user-cancelled', 'canceled'],
    ['billing-unavailable', 'refused'],
    [undefined, 'refused'],
  ])('converts the error %s to %s', async (code, expectedFailure) => {
    mockPaymentEvent(iap.purchaseErrorListener, {code});

    expect(await createPlayBilling().purchase()).toBe(expectedFailure);
  });

  it('returns the earlier purchase when the product is already owned', async () => {
    mockPaymentEvent(iap.purchaseErrorListener, {code: 'already-owned'});
    iap.getAvailablePurchases.mockResolvedValue([PLAY_PURCHASE]);

    const purchase = await createPlayBilling().purchase();

    expect(purchase).toEqual({purchaseToken: 'token', state: 'paid'});
  });

  it('rejects when the request fails without an event', async () => {
    iap.requestPurchase.mockRejectedValue(new Error('invalid request'));

    await expect(createPlayBilling().purchase()).rejects.toThrow(
      'invalid request',
    );
  });

  it('completes a payment that follows a canceled one', async () => {
    const billing = createPlayBilling();
    mockPaymentEvent(iap.purchaseErrorListener, {code: 'user-cancelled'});
    await billing.purchase();
    mockPaymentEvent(iap.purchaseUpdatedListener, PLAY_PURCHASE);

    expect(await billing.purchase()).toMatchObject({state: 'paid'});
  });
});

describe('restore', () => {
  it('reports that the server has acknowledged a purchase', async () => {
    iap.getAvailablePurchases.mockResolvedValue([
      {...PLAY_PURCHASE, isAcknowledgedAndroid: true},
    ]);

    const purchase = await createPlayBilling().restore();

    expect(purchase).toEqual({purchaseToken: 'token', state: 'acknowledged'});
  });

  it.each([{productId: 'other_product'}, {purchaseToken: null}])(
    'ignores a purchase with %j',
    async overrides => {
      iap.getAvailablePurchases.mockResolvedValue([
        {...PLAY_PURCHASE, ...overrides},
      ]);

      expect(await createPlayBilling().restore()).toBeNull();
    },
  );
});

it.each(['getProduct', 'purchase', 'restore'])(
  '%s rejects when it cannot connect to Google Play',
  async method => {
    iap.initConnection.mockRejectedValue(new Error('init-connection'));

    await expect(createPlayBilling()[method]()).rejects.toThrow(
      'init-connection',
    );
  },
);
