import {useEffect} from 'react';
import {AppState} from 'react-native';
import {subscribeToBanner} from '../store/adThunks';
import {backgroundChanged} from '../store/appSlice';
import {pauseClock, resumeClock} from '../store/clockThunks';
import {useAppDispatch} from '../store/hooks';
import {launchApp} from '../store/launchApp';
import {refreshDate} from '../store/learnerThunks';

/** Catches midnight, and a change of time zone, while the app stays open. */
const DATE_REFRESH_INTERVAL_MS = 30_000;

export function useAppLifecycle(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    dispatch(launchApp());
    const unsubscribeFromBanner = dispatch(subscribeToBanner());
    const intervalId = setInterval(
      () => dispatch(refreshDate()),
      DATE_REFRESH_INTERVAL_MS,
    );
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
