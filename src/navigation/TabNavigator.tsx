import type {PropsWithChildren, ReactElement, ReactNode} from 'react';

import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';

import type {TabRoutes} from './routes';
import {TabBar} from './TabBar';
import {TabPageInsets} from './TabPageInsets';
import {InboxPage} from '@sotto/pages/inbox/InboxPage';
import {SharePage} from '@sotto/pages/share/SharePage';

const Tab = createBottomTabNavigator<TabRoutes>();

function renderTabBar(props: BottomTabBarProps): ReactNode {
  return <TabBar {...props} />;
}

function renderPageLayout({children}: PropsWithChildren): ReactElement {
  return <TabPageInsets>{children}</TabPageInsets>;
}

export function TabNavigator(): ReactNode {
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenOptions={{headerShown: false}}
      screenLayout={renderPageLayout}>
      <Tab.Screen name="Inbox" component={InboxPage} />
      <Tab.Screen name="Share" component={SharePage} />
    </Tab.Navigator>
  );
}
