export const REMOVE_ADS_PRODUCT_ID = 'remove_ads';

export interface Product {
  /** Formatted by the store, in the buyer's currency. */
  displayPrice: string;
}

export interface Purchase {
  purchaseToken: string;
  /** A 'paid' purchase becomes 'acknowledged' when our server has verified it. */
  state: 'pending' | 'paid' | 'acknowledged';
}

export type PurchaseFailure = 'canceled' | 'refused';

/** The store's one product, which removes ads. Each method rejects when the store is unavailable. */
export interface Billing {
  getProduct(): Promise<Product>;
  /** Opens the store's payment sheet. */
  purchase(): Promise<Purchase | PurchaseFailure>;
  /** Reads the store account's purchase, and shows no interface. */
  restore(): Promise<Purchase | null>;
}
