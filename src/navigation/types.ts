import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {Attempt, Mode, Session} from '../domain/session';

export type TabParamList = {
  Home: undefined;
  History: undefined;
  Questions: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  ModeSetup: {mode: Exclude<Mode, 'single'>};
  Drill: undefined;
  Feedback: undefined;
  Summary: undefined;
  SessionDetail: {session: Session};
  AttemptDetail: {attempt: Attempt};
  QuestionDetail: {questionId: string};
  AccountDetail: {accountName: string};
  Licenses: undefined;
};

export type RootScreenProps<RouteName extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, RouteName>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
