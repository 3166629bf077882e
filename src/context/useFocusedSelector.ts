import {useIsFocused} from '@react-navigation/native';
import type {RootState} from '../store/createAppStore';
import {useAppSelector} from '../store/hooks';

/**
 * Keeps its last value while the screen is covered or in another tab, so an
 * answer re-renders no screen that the learner cannot see.
 */
export function useFocusedSelector<Value>(
  selector: (state: RootState) => Value,
): Value {
  const isFocused = useIsFocused();
  return useAppSelector(
    selector,
    (previous, next) => !isFocused || previous === next,
  );
}
