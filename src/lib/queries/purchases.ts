import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import type {Schemas} from '@sotto/lib/api/types';
import {
  type Billing,
  type Product,
  type Purchase,
  type PurchaseFailure,
  REMOVE_ADS_PRODUCT_ID,
} from '@sotto/lib/services/billing';
import {usePhoneServices} from '@sotto/lib/services/context';
import {useForegroundEffect} from '@sotto/lib/useForegroundEffect';

import {useAccount, useCacheAccount} from './account';
import {useExclusiveMutation} from './useExclusiveMutation';

type VerifiedState = Schemas['PurchaseResult']['state'];
export type PurchaseOutcome = VerifiedState | PurchaseFailure | 'notFound';

const ownedPurchaseKey = ['billing', 'ownedPurchase'];

// Closing the payment sheet also returns the app to the foreground. One scope serializes the two mutations.
const PURCHASE_SCOPE = {id: 'purchase'};

function useBilling(): Billing {
  const {billing} = usePhoneServices();
  if (billing === null) {
    throw new Error('useBilling was called while services.billing is null');
  }
  return billing;
}

/** Returns a function that has the server verify a purchase with the store. */
function useVerifyPurchase(): (purchase: Purchase) => Promise<VerifiedState> {
  const {api} = usePhoneServices();
  const cacheAccount = useCacheAccount();
  return async ({purchaseToken}) => {
    const {state, account} = await api.post('/purchases', {
      body: {productId: REMOVE_ADS_PRODUCT_ID, purchaseToken},
    });
    await cacheAccount(account);
    return state;
  };
}

export function useProductQuery(): UseQueryResult<Product> {
  const billing = useBilling();
  const {adsRemoved} = useAccount();
  return useQuery({
    queryKey: ['billing', 'product'],
    queryFn: () => billing.getProduct(),
    enabled: !adsRemoved,
  });
}

export function useIsPaymentPending(): boolean {
  const billing = useBilling();
  const {data: purchase} = useQuery({
    queryKey: ownedPurchaseKey,
    queryFn: () => billing.restore(),
  });
  return purchase?.state === 'pending';
}

export function useRemoveAds(): UseMutationResult<
  PurchaseOutcome,
  Error,
  'purchase' | 'restore'
> {
  const billing = useBilling();
  const queryClient = useQueryClient();
  const verifyPurchase = useVerifyPurchase();
  return useExclusiveMutation({
    async mutationFn(method) {
      const result = (await billing[method]()) ?? 'notFound';
      return typeof result === 'string' ? result : verifyPurchase(result);
    },
    onSettled: () =>
      queryClient.invalidateQueries({queryKey: ownedPurchaseKey}),
    scope: PURCHASE_SCOPE,
    meta: {isErrorToastDisabled: true},
  });
}

/** Completes a purchase that was paid while the app was closed or the server was down. */
export function usePurchaseCompletion(): void {
  const {billing} = usePhoneServices();
  const {adsRemoved} = useAccount();
  const verifyPurchase = useVerifyPurchase();
  const completePurchase = useMutation({
    async mutationFn() {
      const purchase = await billing?.restore();
      if (purchase && purchase.state !== 'acknowledged') {
        await verifyPurchase(purchase);
      }
    },
    scope: PURCHASE_SCOPE,
    meta: {isErrorToastDisabled: true},
  });

  useForegroundEffect(() => {
    if (!adsRemoved) {
      completePurchase.mutate();
    }
  });
}
