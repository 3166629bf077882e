import {AD_REMOVAL_PRODUCT_ID} from '../domain/adState';
import type {PurchaseResult} from '../services/types';
import {withTimeout} from '../utils/withTimeout';
import {
  adStateStored,
  billingRequestEnded,
  billingRequestStarted,
  type BillingRequest,
} from './adsSlice';
import {noticeShown} from './appSlice';
import type {AppThunk} from './createAppStore';
import {awaitWrite} from './awaitWrite';

const STORE_TIMEOUT_MS = 10_000;

function grantEntitlement(): AppThunk<Promise<boolean>> {
  return (dispatch, getState, {adStateRepository, clock}) => {
    const now = clock.getCurrentDate().toISOString();
    const entitlement = {
      adsRemoved: true,
      productId: AD_REMOVAL_PRODUCT_ID,
      purchasedAt: getState().ads.entitlement?.purchasedAt ?? now,
      lastVerifiedAt: now,
    };
    const handleWritten = (): void => {
      dispatch(adStateStored({entitlement}));
      dispatch(noticeShown({messageKey: 'adsRemoved', isError: false}));
    };
    const write = adStateRepository.saveEntitlement(entitlement);
    return dispatch(awaitWrite(write, handleWritten, 'purchaseNotSaved'));
  };
}

function sendBillingRequest(
  request: BillingRequest,
): AppThunk<Promise<PurchaseResult>> {
  return async (dispatch, _getState, {billing}) => {
    const result = await (request === 'buy'
      ? billing.buy(AD_REMOVAL_PRODUCT_ID)
      : billing.restore());
    if (result === 'success') {
      await dispatch(grantEntitlement());
    }
    return result;
  };
}

/** The timeout does not cancel `request`: a payment sheet can stay open longer and still succeed. */
function runBillingRequest(request: BillingRequest): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (getState().ads.pendingBillingRequest !== null) {
      return;
    }
    dispatch(billingRequestStarted(request));
    const result = await withTimeout(
      dispatch(sendBillingRequest(request)),
      STORE_TIMEOUT_MS,
      'unavailable',
    ).catch((): PurchaseResult => 'unavailable');
    dispatch(billingRequestEnded());
    if (result === 'unavailable') {
      dispatch(noticeShown({messageKey: 'storeUnavailable', isError: true}));
    } else if (result === 'cancelled' && request === 'restore') {
      dispatch(noticeShown({messageKey: 'nothingRestored', isError: false}));
    }
  };
}

export function buyAdRemoval(): AppThunk<Promise<void>> {
  return runBillingRequest('buy');
}

export function restorePurchase(): AppThunk<Promise<void>> {
  return runBillingRequest('restore');
}

/** Resolves with null when the store fails or does not answer in time. */
export function fetchPrice(): AppThunk<Promise<string | null>> {
  return (_dispatch, _getState, {billing}) =>
    withTimeout(billing.getPrice(), STORE_TIMEOUT_MS, null).catch(() => null);
}
