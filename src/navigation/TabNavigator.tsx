import type {ReactNode} from 'react';

import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import {InboxPage} from '@sotto/pages/inbox/InboxPage';
import {SharePage} from '@sotto/pages/share/SharePage';

import type {TabRoutes} from './routes';
import {TabBar} from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

function renderTabBar(props: BottomTabBarProps): ReactNode {
  return <TabBar {...props} />;
}

export function TabNavigator(): ReactNode {
  // The tab bar covers the bottom inset, so the pages above it have none.
  const pageInsets = {...useSafeAreaInsets(), bottom: 0};

  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenOptions={{headerShown: false}}
      screenLayout={({children}) => (
        <SafeAreaInsetsContext value={pageInsets}>
          {children}
        </SafeAreaInsetsContext>
      )}>
      <Tab.Screen name="Inbox" component={InboxPage} />
      <Tab.Screen name="Share" component={SharePage} />
    </Tab.Navigator>
  );
}
