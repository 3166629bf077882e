import {useEffect} from 'react';
import {AppState} from 'react-native';
import {subscribeToBanner} from '../store/adThunks';
import {backgroundChanged} from '../store/appSlice';
import {pauseClock, resumeClock} from '../store/clockThunks';
import {useAppDispatch} from '../store/hooks';
import {launchApp} from '../store/launchApp';
import {refreshDate} from '../store/learnerThunks';
import {saveDrafts} from '../store/runPersistence';

/** While the app stays open, catches midnight and bounds what a crash can lose. */
const REFRESH_INTERVAL_MS = 30_000;

export function useAppLifecycle(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    dispatch(launchApp());
    const unsubscribeFromBanner = dispatch(subscribeToBanner());
    const intervalId = setInterval(() => {
      dispatch(refreshDate());
      dispatch(saveDrafts());
    }, REFRESH_INTERVAL_MS);
    // iOS reports `inactive` for Notification Center, which must restart nothing.
    const subscription = AppState.addEventListener('change', status => {
      if (status === 'background') {
        dispatch(backgroundChanged(true));
        dispatch(pauseClock());
      } else if (status === 'active') {
        dispatch(backgroundChanged(false));
        dispatch(refreshDate());
        dispatch(resumeClock());
      }
    });
    return () => {
      unsubscribeFromBanner();
      clearInterval(intervalId);
      subscription.remove();
    };
  }, [dispatch]);
}
