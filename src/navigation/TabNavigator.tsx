import {
  BottomTabBar,
  createBottomTabNavigator,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type {ComponentType, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AdBannerSlot} from '../components/AdBannerSlot';
import {Icon, type IconName} from '../components/Icon';
import {HistoryScreen} from '../screens/history/HistoryScreen';
import {HomeScreen} from '../screens/home/HomeScreen';
import {QuestionsScreen} from '../screens/questions/QuestionsScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import {requestBanner} from '../store/adThunks';
import {useAppDispatch} from '../store/hooks';
import {refreshDate} from '../store/learnerThunks';
import {usePalette} from '../theme/styles';
import type {TabParamList} from './types';

const TAB_BAR_HEIGHT = 58;

const Tab = createBottomTabNavigator<TabParamList>();

interface TabDefinition {
  readonly name: keyof TabParamList;
  readonly component: ComponentType;
  readonly options: BottomTabNavigationOptions;
}

function defineTab(
  name: keyof TabParamList,
  component: ComponentType,
  icon: IconName,
): TabDefinition {
  return {
    name,
    component,
    options: {
      tabBarButtonTestID: `tab-${name.toLowerCase()}`,
      tabBarIcon: ({focused}) => (
        <Icon name={icon} color={focused ? 'primary' : 'secondary'} />
      ),
    },
  };
}

const TABS = [
  defineTab('Home', HomeScreen, 'home'),
  defineTab('History', HistoryScreen, 'chart-line'),
  defineTab('Questions', QuestionsScreen, 'format-list-bulleted'),
  defineTab('Settings', SettingsScreen, 'cog'),
];

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return (
    <>
      <AdBannerSlot />
      <BottomTabBar {...props} />
    </>
  );
}

export function TabNavigator(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const palette = usePalette();
  const {bottom} = useSafeAreaInsets();
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenListeners={{
        focus: () => {
          dispatch(refreshDate());
          dispatch(requestBanner());
        },
      }}
      screenOptions={{
        headerShown: false,
        // A larger label would not fit `TAB_BAR_HEIGHT`.
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: palette.secondaryText,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: {height: TAB_BAR_HEIGHT + bottom},
      }}>
      {TABS.map(({name, component, options}) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{...options, title: t(`common.tabs.${name}`)}}
        />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({label: {fontSize: 12, lineHeight: 17}});
