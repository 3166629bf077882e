import {
  NavigationContainer,
  type NavigationState,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useTheme} from '@rneui/themed';
import type {PropsWithChildren, ReactElement} from 'react';
import {DoubleTapGuard} from '../components/DoubleTapGuard';
import {AccountDetailScreen} from '../screens/accountDetail/AccountDetailScreen';
import {AttemptDetailScreen} from '../screens/attemptDetail/AttemptDetailScreen';
import {DrillScreen} from '../screens/drill/DrillScreen';
import {FeedbackScreen} from '../screens/feedback/FeedbackScreen';
import {LicensesScreen} from '../screens/licenses/LicensesScreen';
import {ModeSetupScreen} from '../screens/modeSetup/ModeSetupScreen';
import {QuestionDetailScreen} from '../screens/questionDetail/QuestionDetailScreen';
import {SessionDetailScreen} from '../screens/sessionDetail/SessionDetailScreen';
import {SummaryScreen} from '../screens/summary/SummaryScreen';
import {useAppSelector} from '../store/hooks';
import {THEMES} from '../theme/themes';
import {renderFocusTarget} from './FocusTarget';
import {TabNavigator} from './TabNavigator';
import type {RootStackParamList} from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

interface StackLayoutProps extends PropsWithChildren {
  readonly state: NavigationState;
}

function StackLayout({state, children}: StackLayoutProps): ReactElement {
  // A mock's next question and the keypad replace controls without changing the route.
  const boardKey = useAppSelector(
    ({board}) => `${board.position}:${board.keypad === null}`,
  );
  return (
    <DoubleTapGuard screenKey={`${state.routes[state.index]?.key}:${boardKey}`}>
      {children}
    </DoubleTapGuard>
  );
}

function renderStackLayout(props: StackLayoutProps): ReactElement {
  return <StackLayout {...props} />;
}

export function RootNavigator(): ReactElement {
  const {mode} = useTheme().theme;
  return (
    <NavigationContainer
      theme={THEMES[mode].navigation}
      documentTitle={{enabled: false}}>
      <Stack.Navigator
        layout={renderStackLayout}
        screenLayout={renderFocusTarget}
        screenOptions={{headerShown: false}}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="ModeSetup" component={ModeSetupScreen} />
        {/* A transition here would run against the Time Attack clock. */}
        <Stack.Group screenOptions={{animation: 'none'}}>
          <Stack.Screen
            name="Drill"
            component={DrillScreen}
            // On iOS 26 the back swipe starts anywhere, and would compete with a card drag.
            options={{fullScreenGestureEnabled: false}}
          />
          <Stack.Screen name="Feedback" component={FeedbackScreen} />
        </Stack.Group>
        <Stack.Screen name="Summary" component={SummaryScreen} />
        <Stack.Screen name="SessionDetail" component={SessionDetailScreen} />
        <Stack.Screen name="AttemptDetail" component={AttemptDetailScreen} />
        <Stack.Screen name="QuestionDetail" component={QuestionDetailScreen} />
        <Stack.Screen name="AccountDetail" component={AccountDetailScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
