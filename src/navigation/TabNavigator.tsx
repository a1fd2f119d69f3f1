import type {PropsWithChildren, ReactElement, ReactNode} from 'react';

import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';

import {InboxPage} from '@sotto/pages/inbox/InboxPage';
import {PromptsPage} from '@sotto/pages/prompts/PromptsPage';
import {SettingsPage} from '@sotto/pages/settings/SettingsPage';
import {SharePage} from '@sotto/pages/share/SharePage';
import {StudioPage} from '@sotto/pages/stickers/StudioPage';

import type {TabRoutes} from './routes';
import {TabBar} from './TabBar';
import {TabPageInsets} from './TabPageInsets';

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
      <Tab.Screen name="Prompts" component={PromptsPage} />
      <Tab.Screen name="Share" component={SharePage} />
      <Tab.Screen name="Studio" component={StudioPage} />
      <Tab.Screen name="Settings" component={SettingsPage} />
    </Tab.Navigator>
  );
}
