import type {ReactNode} from 'react';

import {useTranslation} from 'react-i18next';

import {Button} from '@sotto/components/common/Button';
import {OfflineHint} from '@sotto/components/common/OfflineHint';
import {ApiError} from '@sotto/lib/api/ApiError';
import {useIsOnline} from '@sotto/lib/network/useIsOnline';
import {
  useIsPaymentPending,
  useProductQuery,
  useRemoveAds,
} from '@sotto/lib/queries/purchases';

import {PurchaseNotice, type PurchaseStatus} from './PurchaseNotice';

function getErrorStatus(error: Error): PurchaseStatus {
  if (!(error instanceof ApiError)) {
    return 'storeUnavailable';
  }
  return error.isServerUnavailable ? 'unverified' : 'rejected';
}

export function PurchaseControls(): ReactNode {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const isPaymentPending = useIsPaymentPending();
  const product = useProductQuery();
  const removeAds = useRemoveAds();
  const activeMethod = removeAds.isPending ? removeAds.variables : null;
  const isDisabled = !isOnline || removeAds.isPending;

  function getStatus(): PurchaseStatus | undefined {
    if (isPaymentPending) {
      return 'pending';
    }
    if (removeAds.isError) {
      return getErrorStatus(removeAds.error);
    }
    if (isOnline && removeAds.isIdle && product.isLoadingError) {
      return 'storeUnavailable';
    }
    return removeAds.data === 'completed' ? undefined : removeAds.data;
  }

  const status = getStatus();

  return (
    <>
      {status && <PurchaseNotice status={status} error={removeAds.error} />}
      {!status && <OfflineHint text={t('removeAds.offline')} />}
      {product.data ? (
        <Button
          label={t('removeAds.purchase', {price: product.data.displayPrice})}
          isDisabled={isDisabled || isPaymentPending || status === 'unverified'}
          isLoading={activeMethod === 'purchase'}
          onPress={() => removeAds.mutate('purchase')}
        />
      ) : (
        <Button
          label={t(
            product.isFetching ? 'removeAds.loadingPrice' : 'common.retry',
          )}
          icon="refresh"
          isDisabled={isDisabled}
          isLoading={product.isFetching}
          onPress={product.refetch}
        />
      )}
      <Button
        label={t('removeAds.restore')}
        variant="secondary"
        isDisabled={isDisabled}
        isLoading={activeMethod === 'restore'}
        onPress={() => removeAds.mutate('restore')}
      />
    </>
  );
}
