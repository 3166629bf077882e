import {adStateStored, bannerStatusChanged} from './adsSlice';
import type {AppThunk} from './createAppStore';
import {runWrite} from './runWrite';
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
        runWrite(adStateRepository.saveTrackingStatus(trackingStatus), () =>
          dispatch(adStateStored({trackingStatus})),
        ),
      );
    }
  };
}

/** Only the tab screens call this, so the consent prompt never interrupts a drill. */
export function requestBanner(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {adBanner}) => {
    const {bannerStatus, trackingStatus} = getState().ads;
    if (selectAreAdsRemoved(getState()) || bannerStatus !== 'empty') {
      return;
    }
    const cancelRequest = (): void => {
      if (getState().ads.bannerStatus === 'loading') {
        dispatch(bannerStatusChanged('empty'));
      }
    };
    dispatch(bannerStatusChanged('loading'));
    try {
      if (trackingStatus === 'notAsked') {
        await dispatch(requestConsent());
      }
      // A purchase may have completed while the prompt was open.
      if (!selectAreAdsRemoved(getState())) {
        const isTrackingAllowed = getState().ads.trackingStatus === 'granted';
        adBanner.load({isTrackingAllowed});
        setTimeout(cancelRequest, AD_LOAD_TIMEOUT_MS);
      }
    } catch {
      cancelRequest();
    }
  };
}
