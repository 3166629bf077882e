import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';

const SESSION_ROUTE_NAMES = ['ModeSetup', 'Drill', 'Feedback', 'Summary'];

/**
 * Returns a function that closes every screen of the current session and then
 * opens `routeName`, if given. Going back then leads to where the session began.
 */
export function useSessionNavigation(): (
  routeName?: 'Drill' | 'Summary',
) => void {
  const navigation = useNavigation();
  return useCallback(
    routeName => {
      const stack = navigation.getParent() ?? navigation;
      stack.dispatch(state => {
        const sessionIndex = state.routes.findIndex(({name}) =>
          SESSION_ROUTE_NAMES.includes(name),
        );
        const routes = [
          ...state.routes.slice(
            0,
            sessionIndex === -1 ? undefined : sessionIndex,
          ),
          ...(routeName ? [{name: routeName}] : []),
        ];
        return {
          type: 'RESET',
          payload: {index: routes.length - 1, routes},
        };
      });
    },
    [navigation],
  );
}
