import {withTimeout} from '../utils/withTimeout';
import {adStateStored, bannerStatusChanged} from './adsSlice';
import type {AppThunk} from './createAppStore';
import {awaitWrite} from './awaitWrite';
import {selectAreAdsRemoved} from './selectors';

const AD_LOAD_TIMEOUT_MS = 10_000;

/** Returns the function that ends the subscription. */
export function subscribeToBanner(): AppThunk<() => void> {
  return (dispatch, _getState, {adBanner}) =>
    adBanner.addListener(event =>
      dispatch(bannerStatusChanged(event === 'loaded' ? 'loaded' : 'empty')),
    );
}

function requestConsent(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {adBanner, adStateRepository}) => {
    const trackingStatus = await adBanner.requestConsent();
    if (trackingStatus !== 'notAsked') {
      await dispatch(
        awaitWrite(adStateRepository.saveTrackingStatus(trackingStatus), () =>
          dispatch(adStateStored({trackingStatus})),
        ),
      );
    }
  };
}

/** Resolves with whether the provider emitted an event before the timeout. */
function loadBanner(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, {adBanner}) => {
    if (getState().ads.trackingStatus === 'notAsked') {
      await dispatch(requestConsent());
    }
    // A purchase may have completed while the prompt was open.
    if (selectAreAdsRemoved(getState())) {
      return false;
    }
    const isTrackingAllowed = getState().ads.trackingStatus === 'granted';
    let removeListener: (() => void) | undefined;
    const firstEvent = new Promise<boolean>(resolve => {
      removeListener = adBanner.addListener(() => resolve(true));
      adBanner.load({isTrackingAllowed});
    });
    return withTimeout(firstEvent, AD_LOAD_TIMEOUT_MS, false).finally(
      removeListener,
    );
  };
}

/** Only the tab screens call this, so the consent prompt never interrupts a drill. */
export function requestBanner(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const {bannerStatus} = getState().ads;
    if (selectAreAdsRemoved(getState()) || bannerStatus !== 'empty') {
      return;
    }
    dispatch(bannerStatusChanged('loading'));
    const hasResponse = await dispatch(loadBanner()).catch(() => false);
    if (!hasResponse) {
      dispatch(bannerStatusChanged('empty'));
    }
  };
}
