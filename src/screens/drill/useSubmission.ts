import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {useSessionNavigation} from '../../components/session/useSessionNavigation';
import type {AppThunk} from '../../store/createAppStore';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectModeRules} from '../../store/selectors';

/** Returns a function that dispatches `createThunk()` and shows the result once it is stored. */
export function useSubmission(
  createThunk: () => AppThunk<Promise<boolean>>,
): () => Promise<void> {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const replaceSessionScreens = useSessionNavigation();
  const {feedback} = useAppSelector(selectModeRules);
  return useCallback(async () => {
    if (!(await dispatch(createThunk()))) {
      return;
    }
    if (feedback === 'atEnd') {
      replaceSessionScreens('Summary');
    } else {
      navigation.navigate('Feedback');
    }
  }, [createThunk, dispatch, feedback, navigation, replaceSessionScreens]);
}
