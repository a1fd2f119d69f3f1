import type {ReactNode} from 'react';

import {useNavigation} from '@react-navigation/native';

import {Stack} from './Stack';
import {TabNavigator} from './TabNavigator';
import {useNotifications} from '@sotto/lib/notifications/useNotifications';
import {useLiveInbox} from '@sotto/lib/queries/useLiveInbox';
import {MessagePage} from '@sotto/pages/inbox/message/MessagePage';
import {SearchPage} from '@sotto/pages/inbox/search/SearchPage';
import {NotificationsPage} from '@sotto/pages/settings/NotificationsPage';
import {HeadlinePage} from '@sotto/pages/share/HeadlinePage';

/** The screens of an owner who has a handle. */
export function OwnerNavigator(): ReactNode {
  const navigation = useNavigation();
  useLiveInbox();
  useNotifications({
    onOpenMessage: messageId => navigation.navigate('Message', {messageId}),
  });

  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Message" component={MessagePage} />
      <Stack.Screen name="Search" component={SearchPage} />
      <Stack.Screen name="Headline" component={HeadlinePage} />
      <Stack.Screen name="Notifications" component={NotificationsPage} />
    </Stack.Navigator>
  );
}
