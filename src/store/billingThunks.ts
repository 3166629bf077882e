import {AD_REMOVAL_PRODUCT_ID} from '../domain/adState';
import type {PurchaseResult} from '../services/types';
import {withTimeout} from '../utils/withTimeout';
import {adStateStored} from './adsSlice';
import {noticeShown} from './appSlice';
import type {AppThunk} from './createAppStore';
import {runWrite} from './runWrite';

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
    return dispatch(runWrite(write, handleWritten, 'purchaseNotSaved'));
  };
}

/** A success grants the entitlement even after the timeout: a payment sheet can stay open longer. */
function settlePurchase(
  request: Promise<PurchaseResult>,
): AppThunk<Promise<PurchaseResult>> {
  return async dispatch => {
    const settlement = request.then(
      async result => {
        if (result === 'success') {
          await dispatch(grantEntitlement());
        }
        return result;
      },
      (): PurchaseResult => 'unavailable',
    );
    const result = await withTimeout(
      settlement,
      STORE_TIMEOUT_MS,
      'unavailable',
    );
    if (result === 'unavailable') {
      dispatch(noticeShown({messageKey: 'storeUnavailable', isError: true}));
    }
    return result;
  };
}

export function buyAdRemoval(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {billing}) => {
    await dispatch(settlePurchase(billing.buy(AD_REMOVAL_PRODUCT_ID)));
  };
}

export function restorePurchase(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {billing}) => {
    if ((await dispatch(settlePurchase(billing.restore()))) === 'cancelled') {
      dispatch(noticeShown({messageKey: 'nothingRestored', isError: false}));
    }
  };
}

/** Resolves with null when the store fails or does not answer in time. */
export function fetchPrice(): AppThunk<Promise<string | null>> {
  return (_dispatch, _getState, {billing}) =>
    withTimeout(billing.getPrice(), STORE_TIMEOUT_MS, null).catch(() => null);
}
