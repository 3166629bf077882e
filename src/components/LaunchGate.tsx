import type {PropsWithChildren, ReactElement} from 'react';
import {View} from 'react-native';
import {useAppLifecycle} from '../context/useAppLifecycle';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {launchApp} from '../store/launchApp';
import {createStylesHook} from '../theme/styles';
import {ErrorScreen} from './ErrorScreen';
import {LoadingIndicator} from './LoadingIndicator';

/** Shows its children once the stored state has been read. */
export function LaunchGate({children}: PropsWithChildren): ReactElement {
  useAppLifecycle();
  const dispatch = useAppDispatch();
  const status = useAppSelector(state => state.app.launchStatus);
  return (
    <View style={useStyles().page}>
      {status === 'loading' && <LoadingIndicator />}
      {status === 'failed' && (
        <ErrorScreen cause="storage" onRetry={() => dispatch(launchApp())} />
      )}
      {status === 'ready' && children}
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  page: {flex: 1, backgroundColor: palette.background},
}));
